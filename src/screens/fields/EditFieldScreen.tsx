import type { ReactNode } from 'react';

export function EditFieldScreen(): ReactNode {
  return null;
}
