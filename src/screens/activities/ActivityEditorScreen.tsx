import type { ReactNode } from 'react';

export function ActivityEditorScreen(): ReactNode {
  return null;
}
