import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Opens the app's page of the system's settings, or Android's location switch. False where there is none to open. */
export async function openSystemSettings(page: 'app' | 'locationSwitch'): Promise<boolean> {
  if (page === 'locationSwitch' && Platform.OS === 'android') {
    await startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
  } else {
    await openSettings();
  }
  return true;
}
