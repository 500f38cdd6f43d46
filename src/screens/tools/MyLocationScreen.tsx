import type { ReactNode } from 'react';

export function MyLocationScreen(): ReactNode {
  return null;
}
