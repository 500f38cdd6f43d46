const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };
// eslint-disable-next-line no-control-regex -- XML 1.0 cannot hold these, even as references.
const FORBIDDEN = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

/** Makes text safe as the content of an XML or HTML element, or of a double-quoted attribute. */
export function escapeMarkup(text: string): string {
  return text.replace(FORBIDDEN, ' ').replace(/[&<>"\r]/g, (character) => ENTITIES[character]);
}
