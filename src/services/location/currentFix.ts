import type { Fix } from './fix';
import { watchLiveFix } from './liveFix';

const GOOD_ACCURACY_M = 20;
const SETTLE_MS = 4000;
const TIMEOUT_MS = 20_000;

const accuracyOf = (fix: Fix): number => fix.accuracyM ?? Infinity;

/**
 * Where the phone is now, or null with no signal. A receiver's first fix is often a rough one from the
 * network, so a rough fix is given a few seconds to improve.
 */
export function currentFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    let best: Fix | null = null;
    let timer = setTimeout(finish, TIMEOUT_MS);
    const stop = watchLiveFix((fix) => {
      if (!fix) return;
      if (!best) {
        clearTimeout(timer);
        timer = setTimeout(finish, SETTLE_MS);
      }
      if (!best || accuracyOf(fix) <= accuracyOf(best)) best = fix;
      if (accuracyOf(fix) <= GOOD_ACCURACY_M) finish();
    });

    function finish(): void {
      clearTimeout(timer);
      resolve(best);
      void Promise.resolve().then(() => stop());
    }
  });
}
