// The server writes a slot with the office's UTC offset, so its text already holds the office's
// date and time. No time zone database is needed, and Hermes has no reliable one.

/** Returns the office's date, as `YYYY-MM-DD`. */
export function getSlotDate(slotStart: string): string {
  return slotStart.slice(0, 10);
}

/** Returns the office's time of day, as `HH:mm`. */
export function getSlotTime(slotStart: string): string {
  return slotStart.slice(11, 16);
}
