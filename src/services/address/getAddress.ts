import { lookUpAddress } from './geocoder';

const TIMEOUT_MS = 8000;

/** Null, which the screens write as "Unavailable", after a timeout or an error and with no network. */
export function getAddress(lat: number, lon: number): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TIMEOUT_MS);
    lookUpAddress(lat, lon)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
