import { abbreviateLegalForm, getStatusTone } from './presentation';

test.each([
  ['ОБЩЕСТВО С ОГРАНИЧЕННОЙ  ОТВЕТСТВЕННОСТЬЮ"ЗАРЯ"', 'ООО "ЗАРЯ"'],
  ['Публичное акционерное общество «Заря»', 'ПАО «Заря»'],
  ['Заречное акционерное общество «Заря»', 'Заречное акционерное общество «Заря»'],
])('abbreviateLegalForm shows %s as %s', (name, expected) => {
  expect(abbreviateLegalForm(name)).toBe(expected);
});

test.each([
  ['Завершено', 'success'],
  ['Ожидает завершения', 'info'],
  ['Предостережение объявлено', 'warning'],
  ['Отменено', 'neutral'],
])('getStatusTone of %s is %s', (status, expected) => {
  expect(getStatusTone(status)).toBe(expected);
});
