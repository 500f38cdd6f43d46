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

export function causeOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function showFailure(error: unknown): void {
  showNotice(i18n.t('common.failed', { cause: causeOf(error) }), 'error');
}

export function showSaveFailure(error: unknown): void {
  showNotice(i18n.t('common.saveFailed', { cause: causeOf(error) }), 'error');
}
