import type { UseMutationResult } from '@tanstack/react-query';
import type { Shape } from '@/core/geometry/types';
import { inTransaction } from '@/db/connection';
import { updateFieldShape } from '@/db/fields';
import { useDbMutation } from './queries';

export function useReshapeField(): UseMutationResult<void, Error, { fieldId: string; shape: Shape }> {
  return useDbMutation(({ fieldId, shape }) => inTransaction((db) => updateFieldShape(db, fieldId, shape)));
}
