import 'dayjs/locale/ru';

import dayjs, { type ConfigType } from 'dayjs';

import type { Language } from '@/src/api/generated/sdk';
import { getSlotDate, getSlotTime } from '@/src/rules/slotStart';

import { i18n } from './i18n';

const BYTE_UNITS = ['byte', 'kilobyte', 'megabyte', 'gigabyte'] as const;
const BYTES_PER_KILOBYTE = 1024;

/** An instant is shown in the device's time zone; a `YYYY-MM-DD` date is shown as it is. */
export function formatDate(value: ConfigType, language: Language): string {
  return dayjs(value).locale(language).format('D MMMM YYYY');
}

export function formatTime(value: ConfigType): string {
  return dayjs(value).format('HH:mm');
}

export function formatDateTime(value: ConfigType, language: Language): string {
  return `${formatDate(value, language)}, ${formatTime(value)}`;
}

/** Shows an appointment in the office's time, which is the one that the server writes it in. */
export function formatSlotStart(slotStart: string, language: Language): string {
  return `${formatDate(getSlotDate(slotStart), language)}, ${getSlotTime(slotStart)}`;
}

/** Rounds up to one decimal, so that a size just over a limit never reads as equal to it. */
export function formatByteSize(sizeBytes: number, language: Language): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (size >= BYTES_PER_KILOBYTE && unitIndex < BYTE_UNITS.length - 1) {
    size /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  const unit = i18n.t(`units.${BYTE_UNITS[unitIndex] ?? 'byte'}`, { lng: language });
  return `${(Math.ceil(size * 10) / 10).toLocaleString(language)}\u00A0${unit}`;
}
