import { i18n } from './i18n';
import * as en from './locales/en';
import * as ru from './locales/ru';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenStrings(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Groups what `getValues` takes from each string by key, with the plural forms of a key merged. */
function groupByKey(resources: object, getValues: (key: string, text: string) => string[]) {
  const groups: Record<string, string[]> = {};
  for (const [key, text] of flattenStrings(resources)) {
    const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
    groups[baseKey] = [...new Set([...(groups[baseKey] ?? []), ...getValues(key, text)])].sort();
  }
  return groups;
}

function getPluralForms(resources: object) {
  return groupByKey(resources, (key) => PLURAL_SUFFIX_PATTERN.exec(key)?.slice(1) ?? []);
}

function getPlaceholders(resources: object) {
  return groupByKey(resources, (_key, text) => text.match(/{{.+?}}/g) ?? []);
}

const pluralKeys = [en, ru].flatMap((resources) =>
  Object.entries(getPluralForms(resources)).flatMap(([key, forms]) => (forms.length ? [key] : [])),
);

test('both languages have the same keys', () => {
  expect(Object.keys(getPluralForms(ru)).sort()).toEqual(Object.keys(getPluralForms(en)).sort());
});

test('both languages use the same placeholders in each string', () => {
  expect(getPlaceholders(ru)).toEqual(getPlaceholders(en));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Russian', ru, ['few', 'many', 'one', 'other']],
])('each plural key has all of its %s forms', (_name, resources, expectedForms) => {
  expect(getPluralForms(resources)).toMatchObject(
    Object.fromEntries(pluralKeys.map((key) => [key, expectedForms])),
  );
});

test.each([
  [1, '1 черновик'],
  [3, '3 черновика'],
  [11, '11 черновиков'],
  [21, '21 черновик'],
])('a count of %i selects the Russian form "%s"', (count, expected) => {
  expect(i18n.t('account:unsent.drafts', { count, lng: 'ru' })).toBe(expected);
});
