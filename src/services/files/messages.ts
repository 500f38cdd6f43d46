import type { TFunction } from 'i18next';
import type { Change, FeatureFault, FileFault, Place } from '@/core/formats/types';
import { LIMITS } from '@/core/limits';

export const MAX_IMPORT_MB = LIMITS.maxImportBytes / 2 ** 20;

export function describePlace(t: TFunction, { unit, number }: Place): string {
  return t(`import.place.${unit}`, { n: number });
}

export function describeReason(t: TFunction, reason: FileFault | FeatureFault | Change, detail = ''): string {
  return t([`file.${reason}`, `shape.${reason}`], { detail, mb: MAX_IMPORT_MB, features: LIMITS.maxImportFeatures });
}
