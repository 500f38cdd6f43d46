import { plainName } from '../properties';

/** Numbers and short words, which tell `Plot 12` from `Plot 13` and `Block A` from `Block B`. */
const MARKS = /\d+|(?:^|[ |])[^ |]{1,2}(?= |$)/g;
const MIN_LETTERS = 4;

/** Names that look alike on a screen compare as equal. */
export function comparable(name: string): string {
  return plainName(
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\u200b-\u200f]/g, ''),
  ).replace(/\s+/g, ' ');
}

/** Whether one name could be the other mistyped: with a letter changed, or with something added. */
export function isSlipOf(one: string, other: string): boolean {
  const [short, long] = [one, other].map((name) => name.replace(/^\|/, '')).sort((a, b) => a.length - b.length);
  if (short.length < MIN_LETTERS) return false;
  if (long.includes(short)) return !/\d/.test(long[long.indexOf(short) + short.length] ?? '');
  if (String(short.match(MARKS)) !== String(long.match(MARKS))) return false;
  let start = 0;
  while (short[start] === long[start]) start++;
  return long.length - short.length <= 1 && short.endsWith(long.slice(start + 2));
}
