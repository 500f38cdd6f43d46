import * as Location from 'expo-location';
import { toFix, type Fix } from './fix';

/** Reports a fix about every second until the returned function is called. A lost signal is only silence. */
export function watchFixes(onFix: (fix: Fix) => void, onError: (error: unknown) => void): () => void {
  let stopped = false;
  const subscription = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.BestForNavigation,
      // Android's default gap between fixes is 25 to 100 m.
      distanceInterval: 0,
      timeInterval: 1000,
      // With only GPS on, Android would ask for Google's network location at every watch, and refuse it on a no.
      mayShowUserSettingsDialog: false,
    },
    (position) => {
      if (!stopped) onFix(toFix(position));
    },
    onError,
  ).catch(onError);
  return () => {
    stopped = true;
    void subscription.then((started) => started?.remove());
  };
}
