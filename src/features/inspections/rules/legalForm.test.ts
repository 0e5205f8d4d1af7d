import { abbreviateLegalForm } from './legalForm';

test.each([
  ['ОБЩЕСТВО С ОГРАНИЧЕННОЙ  ОТВЕТСТВЕННОСТЬЮ"ЗАРЯ"', 'ООО "ЗАРЯ"'],
  ['Публичное акционерное общество «Заря»', 'ПАО «Заря»'],
  ['Заречное акционерное общество «Заря»', 'Заречное акционерное общество «Заря»'],
])('abbreviateLegalForm shows %s as %s', (name, expected) => {
  expect(abbreviateLegalForm(name)).toBe(expected);
});
