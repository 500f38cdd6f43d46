const URDU_LETTER = /[\u0621-\u06d3]/;
const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';

/**
 * A line takes its direction from its first letter, so an Urdu sentence that opens with "GPS" would be laid out
 * backwards. An invisible mark settles it. Text with no Urdu in it, such as coordinates, is left as it is.
 */
export function markDirection(text: string, direction: 'ltr' | 'rtl'): string {
  if (!URDU_LETTER.test(text)) return text;
  return (direction === 'rtl' ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK) + text;
}
