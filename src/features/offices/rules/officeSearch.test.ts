import { createTestOffice } from '@/testing/testOffices';

import {
  listRegions,
  searchOffices,
  sortOfficesByLevel,
  sortOfficesByRegion,
} from './officeSearch';

const district = createTestOffice({ name: 'Прокуратура Берёзовского района' });
const regional = createTestOffice({
  name: 'Прокуратура края',
  level: 'regional',
  region: 'Горный край',
  address: 'г. Кедровск',
});
const offices = [district, regional];

test('searchOffices ignores case, ё and word order', () => {
  expect(searchOffices(offices, { query: 'РАЙОНА березов' })).toEqual([district]);
});

test('searchOffices matches words from the name, region and address together', () => {
  expect(searchOffices(offices, { query: 'кедровск горный прокуратура' })).toEqual([regional]);
});

test.each(['прокуратура Кедровска', 'прокуратура в городе Кедровске', 'Горного края'])(
  'searchOffices finds an office by the inflected words "%s"',
  (query) => {
    expect(searchOffices(offices, { query })).toEqual([regional]);
  },
);

test('searchOffices ignores similar words while the query matches as typed', () => {
  const towns = ['Тула', 'Тулун'].map((address) => createTestOffice({ address }));

  expect(searchOffices(towns, { query: 'тула' })).toEqual([towns[0]]);
});

test('searchOffices keeps only the given region', () => {
  expect(searchOffices(offices, { query: 'прокуратура', region: 'Горный край' })).toEqual([
    regional,
  ]);
});

test('searchOffices builds the search key of an office once', () => {
  const getAddress = jest.fn(() => 'г. Кедровск');
  const office = Object.defineProperty(createTestOffice(), 'address', { get: getAddress });

  ['к', 'ке', 'кед'].forEach((query) => searchOffices([office], { query }));

  expect(getAddress).toHaveBeenCalledTimes(1);
});

test('listRegions lists each region once, in alphabetical order', () => {
  expect(listRegions([district, regional, district])).toEqual(['Горный край', 'Озёрная область']);
});

test('sortOfficesByLevel puts a regional office before a district one', () => {
  expect(sortOfficesByLevel(offices)).toEqual([regional, district]);
});

test("sortOfficesByLevel puts a prosecutor's office before another body of its level", () => {
  const inspectorate = createTestOffice({ level: 'regional', kind: 'governmentBody' });

  expect(sortOfficesByLevel([inspectorate, regional])).toEqual([regional, inspectorate]);
});

test('sortOfficesByRegion orders by region, and then by level', () => {
  const mountainDistrict = createTestOffice({ region: 'Горный край' });
  const federal = createTestOffice({ level: 'federal' });

  expect(sortOfficesByRegion([district, mountainDistrict, federal, regional])).toEqual([
    regional,
    mountainDistrict,
    federal,
    district,
  ]);
});
