import type { UseMutationResult } from '@tanstack/react-query';
import type { Shape } from '@/core/geometry/types';
import { withDb } from '@/db/connection';
import { updateFieldShape } from '@/db/fields';
import { useDbMutation } from './queries';

/** Replaces the shape of a field that has no parts. */
export function useReshape(fieldId: string): UseMutationResult<void, Error, Shape> {
  return useDbMutation((shape) => withDb((db) => updateFieldShape(db, fieldId, shape)));
}
