import dayjs from 'dayjs';

import { createTestAppointment } from '@/testing/testAppointments';

import { getAppointmentState, groupAppointments } from './appointmentState';

test.each([
  [1, 'booked'],
  [4, 'past'],
])('an unmarked booking that began %d hours ago is %s', (hourCount, expected) => {
  const slotStart = dayjs().subtract(hourCount, 'hour').format();

  expect(getAppointmentState(createTestAppointment({ slotStart }))).toBe(expected);
});

test('groupAppointments orders upcoming visits by instant, not by local time', () => {
  const kaliningrad = createTestAppointment({ slotStart: '2099-03-16T09:00:00+02:00' });
  const kamchatka = createTestAppointment({ slotStart: '2099-03-16T16:00:00+12:00' });

  expect(groupAppointments([kaliningrad, kamchatka]).upcoming).toEqual([kamchatka, kaliningrad]);
});

test('groupAppointments counts a cancelled future visit as finished', () => {
  const cancelled = createTestAppointment({ status: 'cancelled' });

  expect(groupAppointments([cancelled])).toEqual({ upcoming: [], finished: [cancelled] });
});
