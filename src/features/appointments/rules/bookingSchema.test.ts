import { getExcessLength } from './bookingSchema';

test('getExcessLength counts a run of spaces in a name as one', () => {
  expect(getExcessLength('visitorName', 'Ким   Анна')).toBe(
    getExcessLength('visitorName', 'Ким Анна'),
  );
});
