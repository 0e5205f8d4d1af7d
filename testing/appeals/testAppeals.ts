import { randomUUID } from 'node:crypto';

import type { Appeal } from '@/src/api/generated/sdk';
import type { AppealValues } from '@/src/features/appeals/storage/localAppeal';

import { createTestOffice } from '../testOffices';
import { TEST_USER } from '../testSession';

export const TEST_OFFICE = createTestOffice();

const REQUIRED_FIELDS = {
  recipientOfficeId: TEST_OFFICE.id,
  topic: 'other',
  text: 'Работодатель третий месяц не выплачивает заработную плату.',
  surname: 'Петров',
  givenName: 'Иван',
  email: TEST_USER.email,
  postalAddress: 'г. Светлогорье, ул. Лесная, д. 5',
  consent: true,
};

/** Returns the values of a valid general appeal. */
export function createTestValues(overrides: Partial<AppealValues> = {}): AppealValues {
  const emptyFields = { companyName: '', taxId: '', linkOrLocation: '', patronymic: '', phone: '' };
  return { ...REQUIRED_FIELDS, ...emptyFields, attachments: [], ...overrides };
}

export function createTestAppeal(overrides: Partial<Appeal> = {}): Appeal {
  return {
    ...REQUIRED_FIELDS,
    id: randomUUID(),
    userId: TEST_USER.id,
    type: 'general',
    status: 'submitted',
    registrationNo: '2027-0000001',
    recipientOfficeName: TEST_OFFICE.name,
    attachmentIds: [],
    attachments: [],
    remainingAttachmentCount: 5,
    consentVersion: 1,
    dueDate: '2027-04-12',
    isOverdue: false,
    isExtended: false,
    createdAt: '2027-03-10T09:00:00Z',
    updatedAt: '2027-03-10T09:00:00Z',
    ...overrides,
  };
}
