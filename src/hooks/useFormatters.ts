import type { ConfigType } from 'dayjs';

import {
  formatByteSize,
  formatDate,
  formatDateTime,
  formatSlotStart,
  formatTime,
} from '@/src/i18n';

import { useLanguage } from './useLanguage';

interface Formatters {
  formatDate: (value: ConfigType) => string;
  formatDateTime: (value: ConfigType) => string;
  formatSlotStart: (slotStart: string) => string;
  formatTime: (value: ConfigType) => string;
  formatByteSize: (sizeBytes: number) => string;
}

/** Returns the formatters of the current language. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  return {
    formatDate: (value) => formatDate(value, language),
    formatDateTime: (value) => formatDateTime(value, language),
    formatSlotStart: (slotStart) => formatSlotStart(slotStart, language),
    formatTime,
    formatByteSize: (sizeBytes) => formatByteSize(sizeBytes, language),
  };
}
