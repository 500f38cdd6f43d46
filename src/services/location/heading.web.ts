export function watchHeading(onHeading: (degrees: number) => void): () => void {
  // Alpha runs anticlockwise, and is null with no compass.
  const report = ({ alpha }: DeviceOrientationEvent): unknown => alpha !== null && onHeading(360 - alpha);
  window.addEventListener('deviceorientationabsolute', report);
  return () => window.removeEventListener('deviceorientationabsolute', report);
}
