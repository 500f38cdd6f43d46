import type { Fix } from './fix';
import { watchFixes } from './positions';

const FRESH_MS = 10_000;

/** Reports where the phone is now, and null once it no longer knows. */
export function watchLiveFix(onChange: (fix: Fix | null) => void): () => void {
  let lastTime = -Infinity;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  const lose = (): void => onChange(null);

  const stop = watchFixes((fix) => {
    // A watch may open with a position remembered from long ago. The phone's clock may also be wrong, so a fix
    // that follows hard on another counts as fresh whatever its time.
    const sinceLast = fix.time - lastTime;
    const fresh = Math.abs(Date.now() - fix.time) < FRESH_MS || (sinceLast > 0 && sinceLast < FRESH_MS);
    lastTime = fix.time;
    if (!fresh) return;
    clearTimeout(expiry);
    expiry = setTimeout(lose, FRESH_MS);
    onChange(fix);
  }, lose);

  return () => {
    clearTimeout(expiry);
    stop();
  };
}
