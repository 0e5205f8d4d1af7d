import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing';
import { createTestAppointment } from '@/testing/testAppointments';

import { AppointmentChip } from './AppointmentChip';

beforeEach(() => jest.setSystemTime(Date.parse('2027-03-14T12:00:00+03:00')));

test('a mounted chip stops saying "Booked" once the appointment has passed', async () => {
  const appointment = createTestAppointment({ slotStart: '2027-03-15T10:00:00+03:00' });
  await renderWithProviders(<AppointmentChip appointment={appointment} />);
  expect(screen.getByText('Booked')).toBeOnTheScreen();

  jest.setSystemTime(Date.parse('2027-03-16T12:00:00+03:00'));
  await act(async () => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Booked')).not.toBeOnTheScreen();
});
