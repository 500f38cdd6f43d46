import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDecimal } from '@/core/geometry/coordinates';
import { measureShape } from '@/core/geometry/shape';
import type { Shape } from '@/core/geometry/types';
import { useFigures } from '@/hooks/useFigures';
import { Card } from './Card';
import { Disclaimer } from './Disclaimer';
import { AreaFigure, BigFigure, SquareMetres } from './Readout';
import { Fact } from './Row';

/** A finished shape's figures, with the disclaimer. `testID` goes on the area in square metres. */
export function ShapeFacts({ shape, testID = 'shape-area-m2' }: { shape: Shape; testID?: string }): ReactNode {
  const { t } = useTranslation();
  const figures = useFigures();
  const { areaM2, perimeterM, lengthM } = useMemo(() => measureShape(shape), [shape]);
  const circle = shape.type === 'circle' ? shape : undefined;
  return (
    <Card>
      {lengthM === undefined ? (
        <>
          <AreaFigure areaM2={areaM2} testID="field-area" />
          <SquareMetres areaM2={areaM2} radiusM={circle?.radiusM} testID={testID} />
          {circle && (
            <>
              <Fact label={t('figure.radius')} value={figures.exactDistance(circle.radiusM)} testID="field-radius" />
              <Fact label={t('figure.diameter')} value={figures.exactDistance(2 * circle.radiusM)} />
            </>
          )}
          <Fact
            label={t(circle ? 'figure.circumference' : 'figure.perimeter')}
            value={figures.distance(perimeterM)}
            testID="field-perimeter"
          />
          {circle && <Fact label={t('figure.centre')} value={formatDecimal(circle.centre)} ltr testID="field-centre" />}
        </>
      ) : (
        <BigFigure number={figures.distanceNumber(lengthM)} unit={figures.distanceLabel()} testID="field-length" />
      )}
      <Disclaimer />
    </Card>
  );
}
