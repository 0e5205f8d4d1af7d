import dayjs from 'dayjs';

import type { Language } from '@/src/i18n';
import { getSlotDate, getSlotTime } from '@/src/rules/slotStart';

const CANCELLATION_NOTICE_HOURS = 24;

export function formatWeekday(date: string, language: Language): string {
  return dayjs(date).locale(language).format('dddd');
}

/** Returns by how many hours the office's clock is ahead of the phone's; negative if behind. */
export function getHoursAheadOfPhone(
  slotStart: string,
  phoneOffsetMinutes = dayjs(slotStart).utcOffset(),
): number {
  const wallClockAsUtc = dayjs(`${getSlotDate(slotStart)}T${getSlotTime(slotStart)}:00Z`);
  return (wallClockAsUtc.diff(slotStart, 'minute') - phoneOffsetMinutes) / 60;
}

/** Uses the phone's clock, so it serves only to warn before booking. */
export function isTooNearToCancel(slotStart: string, nowMs: number): boolean {
  return dayjs(slotStart).diff(nowMs, 'hour') < CANCELLATION_NOTICE_HOURS;
}
