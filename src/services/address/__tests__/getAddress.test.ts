import { reverseGeocodeAsync } from 'expo-location';
import { getAddress } from '../getAddress';

jest.mock('expo-location', () => ({ reverseGeocodeAsync: jest.fn() }));

test("takes Android's own line", async () => {
  reverseGeocodeAsync.mockResolvedValue([{ formattedAddress: 'Padra, Gujarat 391440, India', city: 'Padra' }]);
  expect(await getAddress(22.2, 73.1)).toBe('Padra, Gujarat 391440, India');
  expect(reverseGeocodeAsync).toHaveBeenLastCalledWith({ latitude: 22.2, longitude: 73.1 });
});

test("joins iOS's parts, each once", async () => {
  reverseGeocodeAsync.mockResolvedValue([{ name: 'Padra', street: null, city: 'Padra', region: 'Gujarat' }]);
  expect(await getAddress(22.2, 73.1)).toBe('Padra, Gujarat');
});

test.each([
  ['no result', async () => []],
  ['an empty result', async () => [{}]],
  ['an error', () => Promise.reject(new Error('Service not available'))],
  ['no answer', () => new Promise(() => {})],
])('is unavailable with %s', async (_, answer) => {
  jest.useFakeTimers();
  reverseGeocodeAsync.mockImplementation(answer);
  const address = getAddress(22.2, 73.1);
  await jest.advanceTimersByTimeAsync(8000);
  expect(await address).toBeNull();
  jest.useRealTimers();
});
