import * as Location from 'expo-location';
import { toAccess, type LocationAccess } from './access';

async function toLocationAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!permission.granted) return toAccess(permission);
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  return permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced'
    ? 'approximate'
    : 'granted';
}

/** Never prompts. */
export async function checkLocationAccess(): Promise<LocationAccess> {
  return toLocationAccess(await Location.getForegroundPermissionsAsync());
}

/** Prompts where the system still allows it, for use while the app is open only. */
export async function askLocationAccess(): Promise<LocationAccess> {
  // On Android even a request with nothing to ask sends the app to the background, which pauses a walk.
  const access = await checkLocationAccess();
  if (access === 'granted') return access;
  return toLocationAccess(await Location.requestForegroundPermissionsAsync());
}
