import type { ReactNode } from 'react';

export function EditGeometryScreen(): ReactNode {
  return null;
}
