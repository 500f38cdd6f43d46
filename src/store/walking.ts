import { AppState } from 'react-native';
import { create } from 'zustand';
import type { PathEvent, PathState } from '@/core/modes/path';
import { keepScreenAwake } from '@/services/device/keepAwake';
import type { Fix } from '@/services/location/fix';
import { watchFixes } from '@/services/location/positions';
import { NEW_PATHS, sendToPath, usePaths } from './paths';

// Recording lives here and not in a screen, so that a walk goes on while its user takes a photo in another tab.

export const WALK_SLOTS = ['walk', 'distance'] as const;
export type WalkSlot = (typeof WALK_SLOTS)[number];

/** Fixes come every second, so this long without one means that the signal is lost. */
const SILENCE_MS = 15_000;

export type Signal = Fix | 'finding' | 'lost';

export const useSignal = create<{ signal: Signal }>(() => ({ signal: 'finding' }));

export function isRecording(slot: WalkSlot): boolean {
  return usePaths.getState()[slot]?.recorder.status === 'recording';
}

/** Whether a walk was paused by the app being left or killed, and has not been taken up since. */
export function wasLeft(path: PathState | undefined): boolean {
  return path?.recorder.status === 'paused' && path.recorder.by === 'background';
}

function sendToWalks(event: PathEvent): void {
  for (const slot of WALK_SLOTS.filter(isRecording)) sendToPath(slot, NEW_PATHS[slot], event);
}

function listen(): () => void {
  const lose = (): void => useSignal.setState({ signal: 'lost' });
  let silence = setTimeout(lose, SILENCE_MS);
  const stop = watchFixes((fix) => {
    clearTimeout(silence);
    silence = setTimeout(lose, SILENCE_MS);
    useSignal.setState({ signal: fix });
    sendToWalks({ type: 'fix', fix, nowMs: Date.now() });
  }, lose);
  return () => {
    clearTimeout(silence);
    stop();
    useSignal.setState({ signal: 'finding' });
  };
}

let listeners = 0;
let stopListening: (() => void) | undefined;

/** Keeps the GPS on until the returned function is called. All callers share one watch. */
export function holdSignal(): () => void {
  if (listeners++ === 0) stopListening = listen();
  return () => {
    if (--listeners === 0) stopListening?.();
  };
}

function beginRecording(): () => void {
  const releaseSignal = holdSignal();
  const releaseScreen = keepScreenAwake();
  // iOS is merely "inactive" under its notification shade, and goes on giving fixes.
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') sendToWalks({ type: 'pause', by: 'background' });
  });
  return () => {
    releaseSignal();
    releaseScreen();
    appState.remove();
  };
}

let endRecording: (() => void) | undefined;

usePaths.subscribe(() => {
  if (WALK_SLOTS.some(isRecording)) {
    endRecording ??= beginRecording();
  } else {
    endRecording?.();
    endRecording = undefined;
  }
});
