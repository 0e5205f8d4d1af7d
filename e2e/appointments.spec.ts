import dayjs from 'dayjs';

import { cancelAppointment, listAppointments } from '@/src/api/generated/sdk';

import {
  expect,
  getSeedOffice,
  listMail,
  openStaffPage,
  SEED_EMAIL,
  signInThroughApi,
  test,
} from './support';
import {
  bookThroughApi,
  fillBookingForm,
  listSlotStarts,
  selectLastDate,
  VISIT_FIELDS,
} from './support/appointments';

// Tests share one database, so each books at an office of its own.

test('Acceptance check 12: a booking 12 hours away cannot be cancelled', async ({ page, app }) => {
  const { client } = await app.signIn(SEED_EMAIL);
  const { items } = (await listAppointments({ client })).data;
  const { id, office } = items.find(
    ({ slotStart }) => Math.abs(dayjs(slotStart).diff(dayjs(), 'hour', true) - 12) < 2,
  )!;
  await app.open('/my-appeals');
  await app.getButton(new RegExp(`Booked.*${office.name}`)).click();

  await app.getButton('Cancel appointment').click();

  await expect(page.getByRole('dialog')).toContainText('no later than 24 hours before it starts');
  await expect(page.getByRole('dialog')).toContainText(office.phones[0]!);
  await expect(cancelAppointment({ client, path: { id } })).rejects.toMatchObject({
    status: 422,
    code: 'cancellation_too_late',
  });
});

test.describe('on a phone in Kaliningrad', () => {
  test.use({ timezoneId: 'Europe/Kaliningrad' });

  test('a booking in Kamchatka has one time everywhere', async ({ page, app, t }) => {
    const office = await getSeedOffice('R41');
    const { user } = await app.signIn();
    await app.open('/appeals');
    await app.getButton('Book appointment').click();
    await app.getButton(/^Office:/).click();
    await page.getByRole('radio', { name: office.region }).click();
    await page.getByRole('radio', { name: office.name }).click();
    const date = dayjs(await selectLastDate({ app, t }, office));
    await expect(page.getByText('The office’s local time, 10 h ahead of your phone')).toBeVisible();
    await fillBookingForm({ page, app, t });

    await app.getButton('Confirm booking').click();

    // The office opens at 09:00, when it is 23:00 of the day before in Kaliningrad.
    const dateText = date.format('D MMMM YYYY');
    await expect(app.getHeading(`${dateText}, 09:00`)).toBeVisible();

    await expect
      .poll(async () => (await listMail(user.email))[0]?.text)
      .toContain(`${dateText} at 09:00`);
    const [message] = await listMail(user.email);
    const calendarFile = Buffer.from(message!.attachments[0]!.content, 'base64').toString();
    expect(calendarFile).toContain(`DTSTART:${date.subtract(1, 'day').format('YYYYMMDD')}T210000Z`);

    await openStaffPage(page, 'sopkin', `/admin/appointments?date=${date.format('YYYY-MM-DD')}`);
    await expect(page.getByRole('article').filter({ hasText: user.email })).toContainText(
      '09:00–09:30',
    );
  });
});

test('a slot that is taken meanwhile reloads the slots and keeps the reason', async ({
  page,
  app,
  t,
}) => {
  const office = await getSeedOffice('R54');
  await app.signIn();
  await app.open(`/book-appointment?officeId=${office.id}`);
  const date = await selectLastDate({ app, t }, office);
  await fillBookingForm({ page, app, t });
  await bookThroughApi(await signInThroughApi(), office, `${date}T10:00:00+07:00`);

  await app.getButton('Confirm booking').click();

  await expect(page.getByText('Slot no longer available')).toBeInViewport();
  await expect(page.getByRole('radio').first()).toHaveText('10:30');
  await expect(app.getField('Reason for the visit')).toHaveValue(VISIT_FIELDS.reason);
  await page.getByRole('radio').first().click();
  await app.getButton('Confirm booking').click();
  await expect(page.getByText('Bring your passport or another identity document.')).toBeVisible();
});

test('cancelling from My Appeals frees the slot', async ({ app }) => {
  const office = await getSeedOffice('R25');
  const slotStart = (await listSlotStarts(office)).at(-1)!;
  await bookThroughApi(await app.signIn(), office, slotStart);
  await app.open('/my-appeals');
  await app.getButton(/Booked/).click();

  await app.getButton('Cancel appointment').click();
  await app.getButton('Yes, cancel').click();

  await expect(app.getButton('Book again')).toBeVisible();
  expect(await listSlotStarts(office)).toContain(slotStart);
});

test('leaving a form with a typed reason asks first', async ({ page, app, t }) => {
  await app.signIn();
  await app.open(`/offices/${(await getSeedOffice('R39')).id}`);
  await app.getButton(/^Book appointment/).click();
  await fillBookingForm({ page, app, t });

  await app.getButton('Back').click();

  await expect(app.getHeading('Leave without booking?')).toBeVisible();
});
