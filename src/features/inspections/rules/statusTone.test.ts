import { getStatusTone } from './statusTone';

test.each([
  ['Завершено', 'success'],
  ['Ожидает завершения', 'info'],
  ['Предостережение объявлено', 'warning'],
  ['Отменено', 'neutral'],
])('getStatusTone of %s is %s', (status, expected) => {
  expect(getStatusTone(status)).toBe(expected);
});
