/** `unasked`: the system will still show its prompt. `denied`: only its settings can help. */
export type Access = 'granted' | 'unasked' | 'denied';

export type LocationAccess = Access | 'approximate' | 'off';

/** Reads the answer that every Expo module gives about its permission. */
export function toAccess({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): Access {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}
