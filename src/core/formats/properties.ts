import type { Properties } from './types';

/** `Field Name`, `field_name` and `Latitude (°N)` become `fieldname`, `fieldname` and `latitude`. */
export function propertyKey(label: string): string {
  return label.toLowerCase().replace(/\(.*\)|\[.*\]|[\s_:.\-#*°"']/g, '');
}

const NAME_KEYS = ['name', 'fieldname', 'plotname', 'title', 'label', 'field', 'plot', 'parcel', 'नाम', 'نام', 'নাম'];
const NUMBER_KEY = /^(field|plot|parcel|survey|khasra|gat|dag|polygon)(no|num|number|id)?$/;
const NOTES_KEYS = ['notes', 'note', 'description', 'desc', 'remarks', 'comment', 'comments'];

/** Of `keys`, the one most likely to hold a field's name. */
export function findNameKey(keys: string[]): string | undefined {
  return (
    NAME_KEYS.find((key) => keys.includes(key)) ??
    keys.find((key) => key.endsWith('name') && !/^(point|vertex|corner|file)/.test(key)) ??
    keys.find((key) => NUMBER_KEY.test(key))
  );
}

/** On one line, without the control characters that pad some exports. */
export function plainName(text: string): string {
  // eslint-disable-next-line no-control-regex -- They are what it removes.
  return text.replace(/[\x00-\x1f]+/g, ' ').trim();
}

export function nameOf(properties: Properties): string {
  return plainName(properties.get(findNameKey([...properties.keys()]) ?? 'name') ?? '');
}

export function notesOf(properties: Properties): string {
  return properties.get(NOTES_KEYS.find((key) => properties.has(key)) ?? 'notes') ?? '';
}

/** Keeps the first value under each key that is text or a number, and not blank. */
export function toProperties(entries: Iterable<[string, unknown]>): Properties {
  const properties: Properties = new Map();
  for (const [label, value] of entries) {
    const text = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
    const key = propertyKey(label);
    if (text.trim() !== '' && !properties.has(key)) properties.set(key, text);
  }
  return properties;
}
