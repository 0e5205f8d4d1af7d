import { type Appointment, listAppointments } from '@/src/api/generated/sdk';

import { type AppContext, defineScenes, getSeedOffice, SEED_EMAIL } from '../support';
import { fillBookingForm, selectLastDate } from '../support/appointments';

async function openForm({ app }: AppContext, officeCode: string, email?: string) {
  await app.signIn(email);
  await app.open(`/book-appointment?officeId=${(await getSeedOffice(officeCode)).id}`);
}

async function submitForm(context: AppContext, officeCode: string) {
  await openForm(context, officeCode);
  await selectLastDate(context, await getSeedOffice(officeCode));
  await fillBookingForm(context);
  await context.app.getButton(context.t('appointments:form.submit')).click();
}

async function openSeedAppointment(
  { page, app }: AppContext,
  isMatch: (appointment: Appointment) => boolean,
) {
  const { client } = await app.signIn(SEED_EMAIL);
  const { id, office } = (await listAppointments({ client })).data.items.find(isMatch)!;
  await app.open(`/appointments/${id}`);
  await page.getByText(office.address).waitFor();
}

async function openCancellation(context: AppContext, canCancel: boolean) {
  await openSeedAppointment(
    context,
    (item) => item.status === 'booked' && item.canCancel === canCancel,
  );
  await context.app.getButton(context.t('appointments:cancellation.label')).click();
  await context.page.getByRole('dialog').waitFor();
}

defineScenes('appointments', {
  form: async (context) => {
    await openForm(context, 'D4101');
    await context.page.getByRole('radio').first().click();
  },
  'form-filled': async (context) => {
    await openForm(context, 'D4101');
    await fillBookingForm(context);
    await context.app.getButton(context.t('appointments:form.submit')).scrollIntoViewIfNeeded();
  },
  'form-loading': async (context) => {
    await context.app.stallRequests('/offices/');
    await openForm(context, 'R77');
    await context.page.getByRole('progressbar').waitFor();
  },
  'form-error': async (context) => {
    await context.app.failRequests('/offices/');
    await openForm(context, 'R77');
    await context.app.getButton(context.t('common:retry')).waitFor();
  },
  'form-no-office': async ({ app, t }) => {
    await app.signIn();
    await app.open('/book-appointment');
    await app.getButton(new RegExp(`^${t('appointments:fields.officeId')}:`)).waitFor();
  },
  'form-no-slots': async (context) => {
    await context.page.route('**/api/v1/offices/*/slots', (route) =>
      route.fulfill({ json: { items: [], firstDate: '2030-01-01', lastDate: '2030-01-31' } }),
    );
    await openForm(context, 'R77');
    await context.page.getByText(context.t('appointments:noSlots.title')).waitFor();
  },
  'form-leave': async (context) => {
    await openForm(context, 'D4101');
    await fillBookingForm(context);
    await context.app.getButton(context.t('common:back')).click();
    await context.page.getByRole('dialog').waitFor();
  },
  'form-already-booked': async (context) => {
    await openForm(context, 'F00', SEED_EMAIL);
    await context.app.getButton(context.t('appointments:existing.action')).waitFor();
  },
  'form-slot-taken': async (context) => {
    await context.app.failRequests('/appointments', 409, 'slot_taken');
    await submitForm(context, 'R77');
    await context.page.getByText(context.t('appointments:slotTaken.title')).waitFor();
  },
  confirmation: async (context) => {
    // The two languages are captured in parallel, and must not ask for one slot.
    await submitForm(context, context.language === 'ru' ? 'R66' : 'D6601');
    await context.page.getByText(context.t('appointments:bringDocument')).waitFor();
  },
  detail: (context) => openSeedAppointment(context, ({ canCancel }) => canCancel),
  'detail-cancelled': (context) =>
    openSeedAppointment(context, ({ status }) => status === 'cancelled'),
  cancellation: (context) => openCancellation(context, true),
  'cancellation-too-late': (context) => openCancellation(context, false),
});
