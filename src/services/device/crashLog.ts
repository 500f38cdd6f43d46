import { writeState } from '@/db/state';

/** Keeps the latest crash in the database, on the phone only. */
export function logCrash(error: Error, componentStack: string): void {
  const crash = { at: new Date().toISOString(), message: error.message, stack: error.stack, componentStack };
  writeState('lastCrash', crash).catch(console.error);
}
