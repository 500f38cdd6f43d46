import type { ReactNode } from 'react';

export function SplitScreen(): ReactNode {
  return null;
}
