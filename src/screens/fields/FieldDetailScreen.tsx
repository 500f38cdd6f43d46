import type { ReactNode } from 'react';

export function FieldDetailScreen(): ReactNode {
  return null;
}
