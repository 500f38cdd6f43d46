/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2000;

let answer: Promise<boolean> | undefined;

/** Only one tab can hold the database, so the first takes a lock and keeps it until it closes. */
export function isOpenElsewhere(): Promise<boolean> {
  return (answer ??= new Promise((resolve) => {
    navigator.locks
      .request('land-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve(false)))
      .catch(() => resolve(true));
  }));
}

export function restartApp(): void {
  window.location.reload();
}
