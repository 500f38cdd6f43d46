import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapLayer, useMapState } from '@/components/map/controller';
import { MapLabel } from '@/components/map/Dot';
import type { Drawing } from '@/components/map/drawings';
import { MapButton } from '@/components/map/MapButton';
import { MapHint } from '@/components/map/MapHint';
import { trackPoints } from '@/core/geometry/track';
import { isInView, toPixel } from '@/core/geometry/viewport';
import { previewLoops, readPath, shownSketch, type LoopAreas } from '@/core/modes/path';
import { useFigures } from '@/hooks/useFigures';
import { usePaths } from '@/store/paths';
import { SPACE } from '@/theme';
import { MapWarning } from './MapWarning';
import { keptDrawing, lineDrawings, ringDrawings } from './pathDrawings';
import { PathTools } from './PathTools';
import { usePathDraft, type PathScene } from './scene';

function useLoopsText(): (areas: LoopAreas) => string {
  const { t } = useTranslation();
  const figures = useFigures();
  return ({ keptM2, droppedM2 }) =>
    `${t('path.kept', { area: figures.area(keptM2) })}\n${t('path.dropped', { area: figures.area(droppedM2) })}`;
}

function LoopsOffer({ areas, onPress }: { areas: LoopAreas | null; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const loopsText = useLoopsText();
  return (
    <>
      {areas && (
        <View style={styles.areas}>
          <MapLabel text={loopsText(areas)} testID="loops-preview" />
        </View>
      )}
      <MapButton worded icon="magic" label={t('path.removeLoops')} onPress={onPress} testID="remove-loops" />
    </>
  );
}

/** Fits the map to a saved shape, or to a draft that is not all in view. */
function reveal({ map, slot, start }: PathScene): void {
  const { history, isSaved } = usePaths.getState()[slot] ?? start;
  const points = trackPoints(history.present.track);
  const view = map.view();
  if (isSaved || !points.every((at) => isInView(view, toPixel(view, at)))) map.fit(points);
}

const HINTS = { tap: 'path.tapHint', walk: 'walk.hint', distance: 'path.lineHint' } as const;

/** All that Tap, Walk, Distance and the editing of a saved boundary or line put on the map. */
export function PathOverlay(scene: PathScene): ReactNode {
  const { t } = useTranslation();
  const { map, slot, start } = scene;
  const [state, send] = usePathDraft(scene);
  const loopsText = useLoopsText();
  const { type, holes, holesM2, notice } = state;
  const { track } = shownSketch(state);
  const { crossings } = useMemo(() => readPath(state), [state]);
  const sized = useMapState(map, ({ view }) => view.width > 0);
  useEffect(() => {
    if (sized) reveal({ map, slot, start });
  }, [map, slot, start, sized]);

  // Working out what Remove loops would keep takes the whole path, so it waits until the path is at rest.
  const resting = state.recorder.status !== 'recording' && !state.dragged;
  const tangled = resting && crossings.length > 0 ? state.history.present : null;
  const loops = useMemo(() => tangled && previewLoops(tangled, holesM2), [tangled, holesM2]);

  const holeDrawings = useMemo(
    () =>
      holes.map((hole, i): Drawing => ({
        id: `hole${i}`,
        ink: 'field',
        shape: { type: 'line', vertices: [...hole, hole[0]] },
      })),
    [holes],
  );
  const drawings = useMemo(
    () => [
      ...(type === 'polygon' ? ringDrawings(track, holes, crossings) : []),
      ...holeDrawings,
      ...lineDrawings(track, 'field'),
      ...(loops ? [keptDrawing(loops.ring)] : []),
    ],
    [type, track, holes, crossings, holeDrawings, loops],
  );
  useMapLayer(map, 'path', drawings);

  function removeLoops(): void {
    send({ type: 'removeLoops' });
    reveal(scene);
  }

  function message(): ReactNode {
    if (notice && 'fault' in notice) return <MapWarning text={t(`shape.${notice.fault}`)} />;
    if (crossings.length) return <MapWarning text={t('path.crossing')} />;
    if (notice) return <MapHint text={loopsText(notice)} />;
    if (state.isSaved) return !state.history.past.length && <MapHint text={t('path.editHint')} />;
    const isNew = track.count < 2 && state.recorder.status === 'idle';
    return isNew && <MapHint text={t(HINTS[slot as keyof typeof HINTS])} />;
  }

  return (
    <>
      <PathTools
        map={map}
        state={state}
        send={send}
        tappable={slot !== 'walk'}
        offer={crossings.length > 0 && <LoopsOffer areas={loops} onPress={removeLoops} />}
      />
      {message()}
    </>
  );
}

const styles = StyleSheet.create({
  areas: { alignItems: 'flex-end', paddingHorizontal: SPACE.xs, pointerEvents: 'none' },
});
