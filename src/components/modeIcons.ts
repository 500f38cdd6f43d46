import type { Mode } from '@/core/modes/modes';
import type { IconName } from './Icon';

export const MODE_ICONS: Record<Mode, IconName> = {
  circle: 'dot-circle',
  walk: 'walking',
  tap: 'draw-polygon',
  distance: 'ruler',
};
