import type { ReactNode } from 'react';

export function ConverterScreen(): ReactNode {
  return null;
}
