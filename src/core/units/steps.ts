/** The largest of 1, 2 or 5 times a power of ten that is not above `value`. */
export function tidyBelow(value: number): number {
  'worklet';
  const power = 10 ** Math.floor(Math.log10(value));
  return power * (value >= 5 * power ? 5 : value >= 2 * power ? 2 : 1);
}

/** `count` steps, as the decimal that a person would write: 3 × 0.1 is 0.3. */
export function timesStep(count: number, step: number): number {
  'worklet';
  return Number((count * step).toPrecision(12));
}
