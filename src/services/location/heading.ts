import { watchHeadingAsync } from 'expo-location';

/** Reports where the phone's top points, in degrees clockwise from north. With no compass it reports nothing. */
export function watchHeading(onHeading: (degrees: number) => void): () => void {
  const subscription = watchHeadingAsync(({ trueHeading, magHeading }) =>
    // True north is −1 until the phone knows where it is.
    onHeading(trueHeading === -1 ? magHeading : trueHeading),
  ).catch(console.warn);
  return () => void subscription.then((started) => started?.remove());
}
