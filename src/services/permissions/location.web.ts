import type { LocationAccess } from './access';

const POSITION_WAIT_MS = 5000;

/** A dismissed prompt leaves the browser's state at "prompt". */
let refused = false;

export async function checkLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'granted') return 'granted';
  return state === 'denied' || refused ? 'denied' : 'unasked';
}

export async function askLocationAccess(): Promise<LocationAccess> {
  if ((await checkLocationAccess()) === 'granted') return 'granted';
  // A browser prompts only when it is asked for a position.
  refused = await new Promise<boolean>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(false),
      (error) => resolve(error.code === error.PERMISSION_DENIED),
      { timeout: POSITION_WAIT_MS, maximumAge: Infinity },
    ),
  );
  return checkLocationAccess();
}
