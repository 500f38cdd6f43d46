import type { FieldOrder } from '@/core/records';
import { createStored } from './stored';

export const useFieldOrder = createStored<{ order: FieldOrder }>('fieldOrder', () => ({ order: 'date' }));
