import { LIMITS } from '@/core/limits';
import { loadDictionary } from '../dictionary';
import { LANGUAGE_CODES } from '../languages';
import en from '../locales/en';

type Texts = Record<string, string>;

const PLURAL = /_(zero|one|two|few|many|other)$/;
const COUNTS = [...Array(200).keys(), LIMITS.maxPoints];

const placeholders = (text: string) => [...new Set(text.match(/\{+[^{}]*\}+|[{}]/g))].sort().join(' ');

/** What is wrong with a translation, a line for each fault. */
function faultsIn(texts: Texts, code: string, english: Texts = en): string[] {
  const rules = new Intl.PluralRules(code);
  const neededForms = new Set(['other', ...COUNTS.map((count) => rules.select(count))]);
  const withForms = (forms: Iterable<string>) =>
    new Set(Object.keys(english).flatMap((key) => [...forms].map((form) => key.replace(PLURAL, `_${form}`))));
  const allowed = withForms(['one', ...rules.resolvedOptions().pluralCategories]);

  const faults = [...withForms(neededForms)].filter((key) => !texts[key]?.trim()).map((key) => `missing ${key}`);
  for (const [key, text] of Object.entries(texts)) {
    const model = english[key] ?? english[key.replace(PLURAL, '_other')];
    if (!allowed.has(key)) faults.push(`extra ${key}`);
    else if (placeholders(text) !== placeholders(model)) faults.push(`placeholders of ${key}`);
  }
  return faults;
}

test.each(LANGUAGE_CODES)('the %s dictionary has every key, placeholder and plural form', (code) => {
  expect(faultsIn(loadDictionary(code), code)).toEqual([]);
});

describe('the check', () => {
  const english = { save: 'Save {{name}}', day_one: '{{count}} day', day_other: '{{count}} days' };

  test.each([
    ['missing save', { day_one: english.day_one, day_other: english.day_other }],
    ['extra load', { ...english, load: 'Load' }],
    ['placeholders of save', { ...english, save: 'Save' }],
    ['placeholders of save', { ...english, save: 'Save {{nombre}}' }],
    ['placeholders of save', { ...english, save: 'Save {name}' }],
    ['missing day_one', { save: english.save, day_other: english.day_other }],
    ['extra day_few', { ...english, day_few: '{{count}} days' }],
  ])('finds "%s"', (fault, texts) => {
    expect(faultsIn(texts, 'es', english)).toEqual([fault]);
  });

  test('asks Indonesian for one plural form only', () => {
    expect(faultsIn({ save: 'Simpan {{name}}', day_other: '{{count}} hari' }, 'id', english)).toEqual([]);
  });
});
