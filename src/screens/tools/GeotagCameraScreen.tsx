import type { ReactNode } from 'react';

export function GeotagCameraScreen(): ReactNode {
  return null;
}
