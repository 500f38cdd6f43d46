/** `unasked`: the system will still show its prompt. `denied`: only its settings can help. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'approximate' | 'off';
