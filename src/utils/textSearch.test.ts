import fc from 'fast-check';

import { filterByText } from './textSearch';

const NAME = 'Прокуратура Верхне-Озёрского района';

function filterTexts(texts: string[], query: string) {
  return filterByText(texts, query, (text) => text);
}

test.each([
  ['upper case', 'ОЗЁРСКОГО'],
  ['е for ё', 'озерского'],
  ['a decomposed ё', 'озе\u0308рского'],
  ['another word order', 'района озёрского'],
  ['unfinished words', 'верх озер'],
  ['quotes and spaces', '  «Озёрского» '],
  ['a dash for a hyphen', 'верхне — озёрского'],
])('filterByText finds a name typed with %s', (_name, query) => {
  expect(filterTexts([NAME, 'Прокуратура Лесного района'], query)).toEqual([NAME]);
});

test('filterByText does not match the middle of a word', () => {
  expect(filterTexts(['Томская область', 'Омская область'], 'омск')).toEqual(['Омская область']);
});

test('filterByText keeps every item for a blank query', () => {
  expect(filterTexts([NAME], ' ')).toEqual([NAME]);
});

test('filterByText finds any text by its own words in reverse order', () => {
  const word = fc.stringMatching(/^[а-яёА-ЯЁa-z0-9.*(\\-]{1,10}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), (words) => {
      const query = [...words].reverse().join(' ').toUpperCase();
      expect(filterTexts([words.join(' ')], query)).toHaveLength(1);
    }),
    { seed: 1 },
  );
});
