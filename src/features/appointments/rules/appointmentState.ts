import dayjs from 'dayjs';

import type { Appointment, AppointmentStatus } from '@/src/api/generated/sdk';

/** A booking stays upcoming for this long, for a visitor who is late or still waiting. */
const HOURS_UPCOMING_AFTER_START = 3;

/** `past` is a booking that the office has marked neither attended nor missed. */
export type AppointmentState = AppointmentStatus | 'past';

export interface AppointmentGroups {
  /** Nearest first. */
  upcoming: Appointment[];
  finished: Appointment[];
}

export function getAppointmentState(
  { status, slotStart }: Appointment,
  nowMs: number,
): AppointmentState {
  const hasPassed = dayjs(nowMs).diff(slotStart, 'hour') >= HOURS_UPCOMING_AFTER_START;
  return status === 'booked' && hasPassed ? 'past' : status;
}

export function groupAppointments(
  appointments: readonly Appointment[],
  nowMs: number,
): AppointmentGroups {
  const upcoming = appointments
    .filter((appointment) => getAppointmentState(appointment, nowMs) === 'booked')
    .sort((left, right) => dayjs(left.slotStart).diff(right.slotStart));
  return {
    upcoming,
    finished: appointments.filter((appointment) => !upcoming.includes(appointment)),
  };
}

/** Returns the booking that keeps the person from making another at `officeId`. */
export function findFutureBooking(
  appointments: readonly Appointment[] | undefined,
  officeId: string,
  nowMs: number,
): Appointment | undefined {
  return appointments?.find(
    (appointment) =>
      appointment.officeId === officeId &&
      appointment.status === 'booked' &&
      dayjs(nowMs).isBefore(appointment.slotStart),
  );
}
