import type { ReactNode } from 'react';

export function MeasureScreen(): ReactNode {
  return null;
}
