import type { Measurements, Shape } from './geometry/types';

export type FieldSource = 'walk' | 'tap' | 'import';

/** What is needed to store a field. Its measurements are worked out from its shape. */
export interface NewField {
  name: string;
  notes: string;
  shape: Shape;
  source: FieldSource;
  groupId?: string | null;
  parentId?: string | null;
}

export interface Field extends Required<NewField>, Measurements {
  id: string;
  createdAt: string;
  updatedAt: string;
}
