import type { UseQueryResult } from '@tanstack/react-query';
import type { Field } from '@/core/records';
import { getField } from '@/db/fields';
import { useDbQuery } from './queries';

/** Null for a field that has been deleted. */
export function useField(id: string): UseQueryResult<Field | null> {
  return useDbQuery(['field', id], (db) => getField(db, id));
}
