import { resolveLanguage } from './language';

test('a chosen language overrides the languages of the phone', () => {
  expect(resolveLanguage('ru', [{ languageCode: 'en' }])).toBe('ru');
});

test('system selects the first supported language of the phone', () => {
  expect(resolveLanguage('system', [{ languageCode: 'de' }, { languageCode: 'en' }])).toBe('en');
});

test('system falls back to Russian', () => {
  expect(resolveLanguage('system', [{ languageCode: 'tt' }])).toBe('ru');
});
