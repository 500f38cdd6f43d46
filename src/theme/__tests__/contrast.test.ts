import { PALETTES } from '../colors';

/** WCAG 2's relative luminance and contrast ratio. */
function contrast(...pair) {
  const [darker, lighter] = pair
    .map((hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255))
    .map((rgb) => rgb.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))('%s text has a contrast of 4.5 on every ground', (_, colors) => {
  const pairs = [
    ...['text', 'muted', 'accentText', 'success', 'error'].flatMap((ink) =>
      ['page', 'surface', 'panel', 'accentTint', 'errorTint'].map((ground) => [ink, ground]),
    ),
    ['onAccent', 'accent'],
    ['onAccent', 'heroFrom'],
    ['text', 'mapGround'],
  ];
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
