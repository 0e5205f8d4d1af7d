import { createTestAppeal } from '@/testing/appeals/testAppeals';
import { createTestAppointment } from '@/testing/testAppointments';

import { listAppealRows } from './appealRows';

const openAppeal = createTestAppeal({ status: 'inReview', createdAt: '2027-03-01T09:00:00Z' });
const attendedVisit = createTestAppointment({
  status: 'attended',
  createdAt: '2027-02-01T09:00:00Z',
});
const closedAppeal = createTestAppeal({ status: 'answered', createdAt: '2027-01-15T09:00:00Z' });
const upcomingVisit = createTestAppointment({ createdAt: '2027-01-10T09:00:00Z' });

test.each([
  ['all', [upcomingVisit, openAppeal, attendedVisit, closedAppeal]],
  ['open', [upcomingVisit, openAppeal]],
  ['closed', [attendedVisit, closedAppeal]],
  ['unsent', []],
] as const)(
  'the filter "%s" lists upcoming visits first, and the rest by age',
  (filter, expected) => {
    expect(
      listAppealRows(filter, [], [openAppeal, closedAppeal], {
        upcoming: [upcomingVisit],
        finished: [attendedVisit],
      }),
    ).toEqual(expected);
  },
);
