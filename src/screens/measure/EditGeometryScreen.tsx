import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '@/components/ConfirmSheet';
import { Loaded } from '@/components/Loaded';
import { useMap } from '@/components/map/controller';
import { MapFrame } from '@/components/map/MapFrame';
import { Screen } from '@/components/Screen';
import type { Circle } from '@/core/geometry/types';
import { sameCircle } from '@/core/modes/circle';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useField } from '@/hooks/useFields';
import { useReshapeField } from '@/hooks/useReshapeField';
import type { ScreenProps } from '@/navigation/routes';
import { openCircleDraft, useCircleHistory } from '@/store/circleDraft';
import { discardDraft, type DraftSlot } from '@/store/drafts';
import { fitCircle } from './circle/actions';
import { CircleOverlay } from './circle/CircleOverlay';
import { CirclePanel } from './circle/CirclePanel';

function CircleEditor({ fieldId, saved, onSaved }: { fieldId: string; saved: Circle; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const map = useMap();
  const slot: DraftSlot = `edit:${fieldId}`;
  const circle = useCircleHistory(slot).present;
  const guard = useDiscardGuard(circle !== null && !sameCircle(circle, saved));
  const reshape = useReshapeField();

  useEffect(() => {
    openCircleDraft(slot, saved);
    fitCircle({ map, slot });
  }, [map, slot, saved]);

  function save(shape: Circle): void {
    reshape.mutate(
      { fieldId, shape },
      {
        onSuccess() {
          guard.release();
          onSaved();
          discardDraft(slot);
        },
      },
    );
  }

  return (
    <>
      <MapFrame map={map}>
        <CircleOverlay map={map} slot={slot} />
      </MapFrame>
      <CirclePanel map={map} slot={slot} finishLabel={t('common.save')} onFinish={save} />
      <DiscardSheet guard={guard} onDiscard={() => discardDraft(slot)} />
    </>
  );
}

export function EditGeometryScreen({ route, navigation }: ScreenProps<'EditGeometry'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('draft.editGeometry')} layout="full">
      <Loaded query={useField(route.params.fieldId)}>
        {({ id, shape }) =>
          shape.type === 'circle' && <CircleEditor fieldId={id} saved={shape} onSaved={navigation.goBack} />
        }
      </Loaded>
    </Screen>
  );
}
