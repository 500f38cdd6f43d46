import type { TFunction } from 'i18next';
import type { Change, FeatureFault, FileFault, Place } from '@/core/formats/types';
import { LIMITS } from '@/core/limits';
import type { TextKey } from '@/i18n';

export const MAX_IMPORT_MB = LIMITS.maxImportBytes / 2 ** 20;

export function describePlace(t: TFunction, { unit, number }: Place): string {
  return t(`import.place.${unit}`, { n: number });
}

export function describeReason(t: TFunction, reason: FileFault | FeatureFault | Change, detail = ''): string {
  const keys = [`file.${reason}`, `shape.${reason}`] as Extract<TextKey, `file.${string}`>[];
  return t(keys, { detail, mb: MAX_IMPORT_MB, features: LIMITS.maxImportFeatures });
}
