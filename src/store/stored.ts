import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { readState, writeState } from '@/db/state';
import { showSaveFailure } from './notice';

interface StoredState {
  /** Called once at start, with all that was stored. */
  restore(stored: ReadonlyMap<string, unknown>): void;
  /** Goes back to a new install's state, and stores that. */
  reset(): void;
}

const registered: StoredState[] = [];

/** Ties state into start-up and "Delete all data". Call it at the top level of a module. */
export function registerStored(state: StoredState): void {
  registered.push(state);
}

export function saveState(key: string, value: unknown): void {
  writeState(key, value).catch(showSaveFailure);
}

/** A store that is saved on every change and comes back after the app is killed. */
export function createStored<State extends object>(key: string, initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = create(initial);
  let stopSaving: (() => void) | undefined;
  registerStored({
    restore(stored) {
      stopSaving?.();
      store.setState({ ...initial(), ...(stored.get(key) as Partial<State> | undefined) }, true);
      stopSaving = store.subscribe((state) => saveState(key, state));
    },
    reset: () => store.setState(initial(), true),
  });
  return store;
}

export async function restoreStores(): Promise<void> {
  const stored = await readState();
  for (const state of registered) state.restore(stored);
}

export function resetStores(): void {
  for (const state of registered) state.reset();
}
