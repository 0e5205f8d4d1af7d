export type { Language } from '@/src/api/generated/sdk';

export { getErrorMessage, getProblemMessage } from './errorMessage';
export { formatByteSize, formatDate, formatDateTime, formatSlotStart, formatTime } from './format';
export { i18n, translateKey, type TranslationKey } from './i18n';
export { resolveLanguage } from './language';
