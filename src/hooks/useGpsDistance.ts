import { useTranslation } from 'react-i18next';
import { gpsDistance } from '@/core/units/convert';
import { useFigures } from './useFigures';

/** Writes a distance, altitude or accuracy that comes from GPS. */
export function useGpsDistance(): (metres: number) => string {
  const { t } = useTranslation();
  const figures = useFigures();
  return (metres) => {
    const { value, decimals, unit } = gpsDistance(metres, figures.distanceUnit);
    return `${figures.fixed(value, decimals)} ${t(`unit.${unit}`)}`;
  };
}
