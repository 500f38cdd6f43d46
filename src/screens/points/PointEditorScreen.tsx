import type { ReactNode } from 'react';

export function PointEditorScreen(): ReactNode {
  return null;
}
