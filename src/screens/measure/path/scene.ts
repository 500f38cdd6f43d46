import { useCallback } from 'react';
import type { MapController } from '@/components/map/controller';
import type { PathEvent, PathState } from '@/core/modes/path';
import { sendToPath, usePaths, type PathSlot } from '@/store/paths';

/** A boundary or line in progress and the map that it is drawn on. */
export interface PathScene {
  map: MapController;
  slot: PathSlot;
  /** The slot's state while it has no draft. */
  start: PathState;
}

export type SendPathEvent = (event: PathEvent) => void;

export function usePathDraft({ slot, start }: Omit<PathScene, 'map'>): [PathState, SendPathEvent] {
  const state = usePaths((paths) => paths[slot] ?? start);
  return [state, useCallback((event) => sendToPath(slot, start, event), [slot, start])];
}
