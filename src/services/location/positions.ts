import * as Location from 'expo-location';
import { toFix, type Fix } from './fix';

/** Reports a fix about every second until the returned function is called. A lost signal is only silence. */
export function watchFixes(onFix: (fix: Fix) => void, onError: (error: unknown) => void): () => void {
  let stopped = false;
  const subscription = Location.watchPositionAsync(
    // Android's default gap between fixes is 25 to 100 m.
    { accuracy: Location.Accuracy.BestForNavigation, distanceInterval: 0, timeInterval: 1000 },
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
