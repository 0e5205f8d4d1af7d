import dayjs from 'dayjs';

import { createTestAppointment } from '@/testing/testAppointments';

import { getAppointmentState, groupAppointments } from './appointmentState';

const NOW_MS = Date.parse('2027-03-10T09:00:00Z');

test.each([
  [1, 'booked'],
  [4, 'past'],
])('an unmarked booking that began %d hours ago is %s', (hourCount, expected) => {
  const slotStart = dayjs(NOW_MS).subtract(hourCount, 'hour').format();

  expect(getAppointmentState(createTestAppointment({ slotStart }), NOW_MS)).toBe(expected);
});

test('groupAppointments orders upcoming appointments by instant, not by local time', () => {
  const kaliningrad = createTestAppointment({ slotStart: '2099-03-16T09:00:00+02:00' });
  const kamchatka = createTestAppointment({ slotStart: '2099-03-16T16:00:00+12:00' });

  expect(groupAppointments([kaliningrad, kamchatka], NOW_MS).upcoming).toEqual([
    kamchatka,
    kaliningrad,
  ]);
});

test('groupAppointments counts a cancelled future appointment as finished', () => {
  const cancelled = createTestAppointment({ status: 'cancelled' });

  expect(groupAppointments([cancelled], NOW_MS)).toEqual({ upcoming: [], finished: [cancelled] });
});
