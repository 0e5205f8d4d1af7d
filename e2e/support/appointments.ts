import { randomUUID } from 'node:crypto';

import { type Appointment, bookAppointment, listSlots, type Office } from '@/src/api/generated/sdk';

import { type Account, createServerClient } from './accounts';
import type { AppContext } from './AppContext';

export const VISIT_FIELDS = {
  visitorName: 'Римская-Корсакова Анна Львовна',
  reason: 'Работодатель третий месяц не выплачивает заработную плату.',
};

export async function listSlotStarts({ id }: Office): Promise<string[]> {
  const { items } = (await listSlots({ client: createServerClient(), path: { id } })).data;
  return items.map((slot) => slot.slotStart);
}

export async function bookThroughApi(
  { client }: Account,
  office: Office,
  slotStart: string,
): Promise<Appointment> {
  const body = { ...VISIT_FIELDS, id: randomUUID(), officeId: office.id, slotStart };
  return (await bookAppointment({ client, body })).data;
}

/** Selects the first slot of the day that is showing, and fills in the visitor. */
export async function fillBookingForm({ page, app, t }: Omit<AppContext, 'device'>): Promise<void> {
  await page
    .getByRole('radiogroup', { name: t('appointments:fields.slotStart') })
    .getByRole('radio')
    .first()
    .click();
  await app.getField(t('appointments:fields.visitorName')).fill(VISIT_FIELDS.visitorName);
  await app.getField(t('appointments:fields.reason')).fill(VISIT_FIELDS.reason);
}
