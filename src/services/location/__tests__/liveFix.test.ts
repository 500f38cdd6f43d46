import { watchHeadingAsync } from 'expo-location';
import { watchHeading } from '../heading';
import { watchLiveFix } from '../liveFix';
import { watchFixes } from '../positions';

jest.mock('../positions', () => ({ watchFixes: jest.fn(() => () => {}) }));
jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.useFakeTimers();

const HOUR_MS = 3_600_000;

function watch() {
  const seen = [];
  watchLiveFix((fix) => seen.push(fix && fix.lat));
  const [report] = watchFixes.mock.lastCall;
  return { seen, send: (lat, ageMs = 0) => report({ lat, lon: 73, time: Date.now() - ageMs }) };
}

test('a position is dropped after ten seconds of silence', () => {
  const { seen, send } = watch();
  send(1);
  jest.advanceTimersByTime(9000);
  send(2);
  jest.advanceTimersByTime(9000);
  expect(seen).toEqual([1, 2]);
  jest.advanceTimersByTime(1000);
  expect(seen).toEqual([1, 2, null]);
});

test('a remembered position is not reported, however often it is sent', () => {
  const { seen, send } = watch();
  send(1, HOUR_MS);
  send(1, HOUR_MS);
  send(2);
  expect(seen).toEqual([2]);
});

test('a phone whose clock is wrong gets its position from the second fix', () => {
  const { seen, send } = watch();
  send(1, HOUR_MS);
  jest.advanceTimersByTime(1000);
  send(2, HOUR_MS);
  expect(seen).toEqual([2]);
});

test('the heading is magnetic only until true north is known, and stops when told', async () => {
  const remove = jest.fn();
  watchHeadingAsync.mockResolvedValue({ remove });
  const seen = [];
  const stop = watchHeading((degrees) => seen.push(degrees));
  const [report] = watchHeadingAsync.mock.lastCall;
  report({ trueHeading: -1, magHeading: 80 });
  report({ trueHeading: 82, magHeading: 80 });
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(seen).toEqual([80, 82]);
  expect(remove).toHaveBeenCalled();
});
