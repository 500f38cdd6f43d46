import { create } from 'zustand';
import { i18n } from '@/i18n';

interface Notice {
  text: string;
  tone: 'info' | 'error';
}

/** The one passing message at the top of the screen. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(text: string, tone: Notice['tone'] = 'info'): void {
  useNotice.setState({ notice: { text, tone } });
}

/** In a browser, expo-sqlite reports every failed write with these words, in place of its cause. */
const HIDDEN_CAUSE = 'Error finalizing statement';

export function causeOf(error: unknown): string {
  const cause = error instanceof Error ? error.message : String(error);
  return cause.endsWith(HIDDEN_CAUSE) ? i18n.t('app.openFailed.unreadable') : cause;
}

export function showFailure(error: unknown): void {
  showNotice(i18n.t('common.failed', { cause: causeOf(error) }), 'error');
}

export function showSaveFailure(error: unknown): void {
  showNotice(i18n.t('common.saveFailed', { cause: causeOf(error) }), 'error');
}
