import type { ReactNode } from 'react';

export function SaveFieldScreen(): ReactNode {
  return null;
}
