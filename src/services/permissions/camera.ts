import { Camera, type PermissionResponse } from 'expo-camera';

/** `unasked`: the system will still show its prompt. `denied`: only its settings can help. */
export type CameraAccess = 'granted' | 'unasked' | 'denied';

function toAccess({ granted, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

/** Never prompts. */
export async function checkCameraAccess(): Promise<CameraAccess> {
  return toAccess(await Camera.getCameraPermissionsAsync());
}

/** Checks first, since any request on Android sends the app to the background, which pauses a walk. */
export async function askCameraAccess(): Promise<CameraAccess> {
  if ((await checkCameraAccess()) === 'granted') return 'granted';
  return toAccess(await Camera.requestCameraPermissionsAsync());
}
