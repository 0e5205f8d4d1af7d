import { createTestAppeal } from '@/testing/appeals/testAppeals';
import { createTestAppointment } from '@/testing/testAppointments';

import { listAppealRows } from './appealRows';

const openAppeal = createTestAppeal({ status: 'inReview', createdAt: '2027-03-01T09:00:00Z' });
const attendedAppointment = createTestAppointment({
  status: 'attended',
  createdAt: '2027-02-01T09:00:00Z',
});
const closedAppeal = createTestAppeal({ status: 'answered', createdAt: '2027-01-15T09:00:00Z' });
const upcomingAppointment = createTestAppointment({ createdAt: '2027-01-10T09:00:00Z' });

test.each([
  ['all', [upcomingAppointment, openAppeal, attendedAppointment, closedAppeal]],
  ['open', [upcomingAppointment, openAppeal]],
  ['closed', [attendedAppointment, closedAppeal]],
  ['unsent', []],
] as const)(
  'the filter "%s" lists upcoming appointments first, and the rest by age',
  (filter, expected) => {
    expect(
      listAppealRows(filter, [], [openAppeal, closedAppeal], {
        upcoming: [upcomingAppointment],
        finished: [attendedAppointment],
      }),
    ).toEqual(expected);
  },
);
