import { toFix, type Fix } from './fix';

export function watchFixes(onFix: (fix: Fix) => void, onError: (error: unknown) => void): () => void {
  const id = navigator.geolocation.watchPosition(
    (position) => onFix(toFix(position)),
    // As on a phone, a lost signal is only silence.
    (error) => error.code === error.PERMISSION_DENIED && onError(error),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
