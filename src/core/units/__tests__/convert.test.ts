import { convertArea, convertDistance } from '../convert';
import { parseLocalSize } from '../localSize';
import { AREA_UNITS, DEFAULT_MARLA_M2, SQUARE_FOOT_M2 } from '../units';

const sizes = { bighaM2: 1337.8, marlaM2: DEFAULT_MARLA_M2 };
const written = ({ value, decimals, rounded }) => `${rounded ? '≈' : ''}${value.toFixed(decimals)}`;

test.each([
  [1, 'acre', 'ft2', '43560'],
  [1, 'acre', 'guntha', '40'],
  [1, 'acre', 'kanal', '8'],
  [1, 'acre', 'yd2', '4840'],
  [1, 'acre', 'm2', '4046.8564224'],
  [20, 'marla', 'kanal', '1'],
  [1, 'ha', 'acre', '≈2.47105'],
  [1, 'ha', 'bigha', '≈7.47496'],
  [1, 'ft2', 'km2', '0.00000009290304'],
  [1, 'ft2', 'acre', '≈0.0000229568'],
  [0, 'ha', 'acre', '0'],
])('%d %s in %s is %s', (value, from, to, expected) => {
  expect(written(convertArea(value, from, to, sizes))).toBe(expected);
});

test.each([
  [1, 'mi', 'ft', '5280'],
  [1, 'mi', 'km', '1.609344'],
  [3, 'ft', 'yd', '1'],
  [1, 'm', 'ft', '≈3.28084'],
])('%d %s in %s is %s', (value, from, to, expected) => {
  expect(written(convertDistance(value, from, to))).toBe(expected);
});

test('every area unit converts to every other and back', () => {
  for (const from of AREA_UNITS) {
    for (const to of AREA_UNITS) {
      expect(written(convertArea(convertArea(12.5, from, to, sizes).value, to, from, sizes))).toBe('12.5');
    }
  }
});

test('a kanal follows an edited marla', () => {
  expect(written(convertArea(1, 'kanal', 'ft2', { ...sizes, marlaM2: 225 * SQUARE_FOOT_M2 }))).toBe('4500');
});

test('a local size is read in its unit and refused outside its range', () => {
  expect(parseLocalSize('27,000', SQUARE_FOOT_M2, '.').value).toBeCloseTo(2508.38, 2);
  const faults = ['', 'x', '0', '0.5', '100001'].map((typed) => parseLocalSize(typed, 1, '.').fault);
  expect(faults).toEqual(['empty', 'notNumber', 'notPositive', 'range', 'range']);
});
