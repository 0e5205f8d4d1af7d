import { getSlotDate, getSlotTime } from './slotStart';

test('a slot keeps the office’s date and time, though it is the day before in UTC', () => {
  const slotStart = '2027-03-15T09:30:00+12:00';

  expect([getSlotDate(slotStart), getSlotTime(slotStart)]).toEqual(['2027-03-15', '09:30']);
});
