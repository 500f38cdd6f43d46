import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whether this build has a Maps key for this platform. Without one, Android's map crashes on mounting. */
export function hasGoogleMaps(): boolean {
  return Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
}
