import { toFix, type Fix } from './fix';

/** Unlike a phone, a browser is silent while it stands still, and says so when it loses its position. */
export function watchLiveFix(onChange: (fix: Fix | null) => void): () => void {
  const id = navigator.geolocation.watchPosition(
    (position) => onChange(toFix(position)),
    () => onChange(null),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
