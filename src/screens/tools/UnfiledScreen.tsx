import type { ReactNode } from 'react';

export function UnfiledScreen(): ReactNode {
  return null;
}
