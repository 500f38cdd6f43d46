export function useReminderAlerts(): void {}
