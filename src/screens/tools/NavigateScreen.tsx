import type { ReactNode } from 'react';

export function NavigateScreen(): ReactNode {
  return null;
}
