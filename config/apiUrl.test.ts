import { parseApiUrl } from './apiUrl';

test.each(['https://otklik.example', 'https://otklik.example/', ' https://otklik.example/api/v1 '])(
  'parseApiUrl reads %j as its origin',
  (value) => {
    expect(parseApiUrl(value)).toBe('https://otklik.example');
  },
);

test.each([
  undefined,
  '',
  'otklik.example',
  'http://otklik.example',
  'https://',
  'https://otklik.example/app',
])('parseApiUrl rejects %j and names the setting', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
});
