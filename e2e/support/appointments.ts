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

/**
 * Selects the office's last date with a free slot, and returns it as `YYYY-MM-DD`. A slot of the
 * first date could begin, and so be refused, while a test runs.
 */
export async function selectLastDate(
  { app, t }: Pick<AppContext, 'app' | 't'>,
  office: Office,
): Promise<string> {
  const date = (await listSlotStarts(office)).at(-1)!.slice(0, 10);
  const [year, , day] = date.split('-').map(Number);
  await app.getButton(new RegExp(`^${t('appointments:form.date')}:`)).click();
  await app
    .getButton(new RegExp(`^${day} \\S+ ${year}$`))
    .last()
    .click();
  return date;
}

/** Selects the first slot of the day that is showing, and fills in the visitor. */
export async function fillBookingForm({
  page,
  app,
  t,
}: Pick<AppContext, 'page' | 'app' | 't'>): Promise<void> {
  await page
    .getByRole('radiogroup', { name: t('appointments:fields.slotStart') })
    .getByRole('radio')
    .first()
    .click();
  await app.getField(t('appointments:fields.visitorName')).fill(VISIT_FIELDS.visitorName);
  await app.getField(t('appointments:fields.reason')).fill(VISIT_FIELDS.reason);
}
