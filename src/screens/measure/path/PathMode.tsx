import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapController } from '@/components/map/controller';
import { NEW_PATHS } from '@/store/paths';
import { PathOverlay } from './PathOverlay';
import { PathPanel } from './PathPanel';
import { WalkControls } from './WalkControls';

interface Props {
  map: MapController;
  mode: keyof typeof NEW_PATHS;
}

/** What Tap, Walk or Distance puts on the Measure tab's map. */
export function PathModeOverlay({ map, mode }: Props): ReactNode {
  return <PathOverlay key={mode} map={map} slot={mode} start={NEW_PATHS[mode]} />;
}

/** What Tap, Walk or Distance puts under the Measure tab's map. */
export function PathModePanel({ map, mode }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PathPanel
      key={mode}
      map={map}
      slot={mode}
      start={NEW_PATHS[mode]}
      finishLabel={t(mode === 'tap' ? 'path.close' : 'draft.finish')}
      onFinish={(shape, source) => navigation.navigate('SaveField', { shape, source, slot: mode })}
    >
      {mode !== 'tap' && <WalkControls map={map} slot={mode} />}
    </PathPanel>
  );
}
