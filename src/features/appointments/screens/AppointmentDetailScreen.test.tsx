import { screen } from '@testing-library/react-native';

import type { Appointment } from '@/src/api/generated/sdk';
import { createProblem, installFakeApi, pressButton, renderScreens, TEST_USER } from '@/testing';
import { createTestAppointment } from '@/testing/testAppointments';

import { appointmentsScreens } from './appointmentsScreens';

async function renderAppointment(overrides?: Partial<Appointment>) {
  const appointment = createTestAppointment(overrides);
  const api = installFakeApi({ 'GET /appointments/:id': () => ({ data: appointment }) });
  await renderScreens(
    appointmentsScreens,
    { name: 'AppointmentDetail', params: { appointmentId: appointment.id } },
    { user: TEST_USER },
  );
  return api;
}

test('a cancellation that the server finds too late is explained, with the phone', async () => {
  const { handlers } = await renderAppointment();
  handlers['DELETE /appointments/:id'] = () => createProblem(422, 'cancellation_too_late');

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel');

  expect(await screen.findByText(/no later than 24 hours/)).toBeOnTheScreen();
  expect(screen.getAllByText('8 (800) 000-12-34 доб. 5')).toHaveLength(2);
});

test('a cancellation without a network says so, and the booking stays', async () => {
  await renderAppointment();

  await pressButton('Cancel appointment');
  await pressButton('Yes, cancel');

  expect(await screen.findByText(/Check your internet connection/)).toBeOnTheScreen();
  expect(screen.getByText('Booked')).toBeOnTheScreen();
});

test('a phone whose clock is past the limit can cancel if the server allows it', async () => {
  await renderAppointment({ cancellableUntil: '2020-01-01T10:00:00+12:00', canCancel: true });

  await pressButton('Cancel appointment');

  expect(screen.getByRole('button', { name: 'Yes, cancel' })).toBeOnTheScreen();
});

test('shows why the office cancelled', async () => {
  await renderAppointment({ status: 'cancelled', cancellationReason: 'Прокурор в суде' });

  expect(await screen.findByText('Прокурор в суде')).toBeOnTheScreen();
});
