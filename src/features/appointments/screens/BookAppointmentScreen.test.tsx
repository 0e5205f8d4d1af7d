import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import type { Appointment, AppointmentRequest } from '@/src/api/generated/sdk';
import {
  createProblem,
  installFakeApi,
  pressControl,
  renderScreens,
  TEST_USER,
  typeText,
} from '@/testing';
import { createTestAppointment } from '@/testing/testAppointments';
import { createTestOffice } from '@/testing/testOffices';

import { appointmentsScreens } from './appointmentsScreens';

const OFFICE = createTestOffice();
const SLOT_STARTS = [
  '2099-03-16T10:00:00+12:00',
  '2099-03-16T10:30:00+12:00',
  '2099-03-20T15:00:00+12:00',
];

async function renderForm({
  office = OFFICE,
  slotStarts = SLOT_STARTS,
  appointments = [] as Appointment[],
} = {}) {
  const items = slotStarts.map((slotStart) => ({ slotStart }));
  const api = installFakeApi({
    'GET /offices': () => ({ data: { items: [office] } }),
    'GET /offices/:id/slots': () => ({
      data: { items, firstDate: '2099-03-14', lastDate: '2099-04-12' },
    }),
    'GET /appointments': () => ({ data: { items: appointments, page: 1, hasMore: false } }),
    'POST /appointments': () => createProblem(503, 'service_unavailable'),
  });
  await renderScreens(
    appointmentsScreens,
    { name: 'BookAppointment', params: { officeId: office.id } },
    { user: TEST_USER },
  );
  const listBookings = () =>
    api.requests
      .filter(({ route }) => route === 'POST /appointments')
      .map(({ body }) => body as AppointmentRequest);
  return { ...api, listBookings };
}

async function fillForm(reason = 'Задержка зарплаты', time = '10:00') {
  await pressControl('radio', time);
  await typeText('Visitor’s full name', ' Рябинина   Анна ');
  await typeText('Reason for the visit', reason);
}

async function submitUntilError() {
  await pressControl('button', 'Confirm booking');
  await screen.findByText(/temporarily unavailable/);
}

test('the date picker opens at the first day with a free slot', async () => {
  await renderForm();

  await pressControl('button', /^Date/);

  expect(screen.getByLabelText('Date of the visit')).toHaveDisplayValue('2099-03-16');
});

test('a day with no free slot offers the next one that has', async () => {
  await renderForm();
  await pressControl('button', /^Date/);
  await typeText('Date of the visit', '2099-03-17');

  await pressControl('button', 'Show 20 March 2099');

  expect(screen.getByRole('radio', { name: '15:00' })).toBeOnTheScreen();
});

test('a change of date clears the selected slot', async () => {
  await renderForm();
  await fillForm();

  await pressControl('button', /^Date/);
  await typeText('Date of the visit', '2099-03-20');

  expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});

test('sends the slot as listed, and the texts normalized', async () => {
  const { listBookings } = await renderForm();
  await fillForm(' Задержка\u0000 зарплаты\n');

  await submitUntilError();

  expect(listBookings()).toMatchObject([
    {
      officeId: OFFICE.id,
      slotStart: SLOT_STARTS[0],
      visitorName: 'Рябинина Анна',
      reason: 'Задержка зарплаты',
    },
  ]);
});

test('a retry keeps the id, and another slot gets a new one', async () => {
  const { listBookings } = await renderForm();
  await fillForm();

  await submitUntilError();
  await submitUntilError();
  await pressControl('radio', '10:30');
  await submitUntilError();

  const ids = listBookings().map(({ id }) => id);
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
});

test('a retry that finds its booking cancelled books again with a new id', async () => {
  const { handlers, listBookings } = await renderForm();
  await fillForm();
  await submitUntilError();
  const statuses: Appointment['status'][] = ['cancelled', 'booked'];
  handlers['POST /appointments'] = () => ({
    data: createTestAppointment({ status: statuses.shift() }),
  });

  await pressControl('button', 'Confirm booking');

  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(new Set(listBookings().map(({ id }) => id)).size).toBe(2);
});

test('a reason that is too long is kept, with a count of what to remove', async () => {
  await renderForm();

  await fillForm(`${'я'.repeat(1002)}🙂`);

  expect(screen.getByText('Remove 3 characters')).toBeOnTheScreen();
});

test('a slot 12 hours away warns that it cannot be cancelled', async () => {
  const slotStart = dayjs().add(12, 'hour').startOf('minute');
  await renderForm({ slotStarts: [slotStart.format()] });

  await fillForm('Задержка зарплаты', slotStart.format('HH:mm'));

  expect(screen.getByText(/cannot be cancelled/)).toBeOnTheScreen();
});

test('the name comes from an earlier booking', async () => {
  await renderForm({ appointments: [createTestAppointment({ visitorName: 'Ким Виктор' })] });

  expect(await screen.findByDisplayValue('Ким Виктор')).toBeOnTheScreen();
});

test.each([
  [
    'This office takes no bookings in the app',
    { office: createTestOffice({ acceptsBookings: false }) },
  ],
  ['No free slots in the next 30 days', { slotStarts: [] }],
  ['You are already booked here', { appointments: [createTestAppointment({ office: OFFICE })] }],
])('says "%s" instead of the slots', async (expectedText, options) => {
  await renderForm(options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});
