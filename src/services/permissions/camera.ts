import { Camera } from 'expo-camera';
import { toAccess, type Access } from './access';

/** Never prompts. */
export async function checkCameraAccess(): Promise<Access> {
  return toAccess(await Camera.getCameraPermissionsAsync());
}

/** Checks first, since any request on Android sends the app to the background, which pauses a walk. */
export async function askCameraAccess(): Promise<Access> {
  if ((await checkCameraAccess()) === 'granted') return 'granted';
  return toAccess(await Camera.requestCameraPermissionsAsync());
}
