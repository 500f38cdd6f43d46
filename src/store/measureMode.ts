import type { Mode } from '@/core/modes/modes';
import { createStored } from './stored';

/** The Measure tab's mode. Each mode keeps its own draft, so a switch discards nothing. */
export const useMeasureMode = createStored<{ mode: Mode }>('mode', () => ({ mode: 'circle' }));

export function chooseMode(mode: Mode): void {
  useMeasureMode.setState({ mode });
}
