import { randomUUID } from 'node:crypto';

import type { Appointment } from '@/src/api/generated/sdk';

import { createTestOffice } from './testOffices';
import { TEST_USER } from './testSession';

export function createTestAppointment(overrides: Partial<Appointment> = {}): Appointment {
  const office = overrides.office ?? createTestOffice({ phones: ['8 (800) 000-12-34 доб. 5'] });
  return {
    id: randomUUID(),
    userId: TEST_USER.id,
    officeId: office.id,
    office,
    slotStart: '2099-03-16T10:00:00+12:00',
    cancellableUntil: '2099-03-15T10:00:00+12:00',
    canCancel: true,
    reason: 'Задержка зарплаты',
    visitorName: 'Рябинина Анна',
    status: 'booked',
    createdAt: '2027-03-10T09:00:00Z',
    ...overrides,
  };
}
