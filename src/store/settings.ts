import type { ThemeChoice, UnitSettings } from '@/core/settings';
import { DEFAULT_BIGHA_M2, DEFAULT_MARLA_M2 } from '@/core/units/units';
import { applyLanguage } from '@/i18n';
import type { LanguageCode } from '@/i18n/languages';
import { deviceLanguage } from '@/services/device/language';
import { createStored } from './stored';

export interface Settings extends UnitSettings {
  onboarded: boolean;
  language: LanguageCode;
  theme: ThemeChoice;
  currencySymbol: string;
}

export const useSettings = createStored<Settings>('settings', () => ({
  onboarded: false,
  language: deviceLanguage(),
  theme: 'system',
  areaUnit: 'acre',
  distanceUnit: 'm',
  bighaState: 'up',
  bighaM2: DEFAULT_BIGHA_M2,
  marlaM2: DEFAULT_MARLA_M2,
  currencySymbol: '₹',
}));

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}

applyLanguage(useSettings.getState().language);
useSettings.subscribe(({ language }, before) => {
  if (language !== before.language) applyLanguage(language);
});
