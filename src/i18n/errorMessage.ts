import { isRetryableError, NetworkError, ProblemError } from '@/src/api/errors';
import type { Language } from '@/src/api/generated/sdk';
import { FileStorageError } from '@/src/services';

import { i18n } from './i18n';
import { problems } from './locales/en';

function isKnownProblemCode(code: string): code is keyof typeof problems {
  return Object.hasOwn(problems, code);
}

/** Translates a problem's `code`. A code from a newer server gets a general refusal. */
export function getProblemMessage(code: string, language: Language): string {
  return i18n.t(isKnownProblemCode(code) ? `problems:${code}` : 'common:errors.refused', {
    lng: language,
  });
}

/** Returns the text that tells the user what failed and what to do next. */
export function getErrorMessage(error: unknown, language: Language): string {
  const t = i18n.getFixedT(language);
  const fileErrorCode = error instanceof FileStorageError ? error.code : undefined;

  if (error instanceof NetworkError || fileErrorCode === 'network') {
    return t('errors.network');
  }
  if (error instanceof ProblemError) {
    return isRetryableError(error) && !isKnownProblemCode(error.code)
      ? t('errors.server')
      : getProblemMessage(error.code, language);
  }
  if (error instanceof FileStorageError && error.httpStatus === 404) {
    return getProblemMessage('not_found', language);
  }
  return t(fileErrorCode === 'diskFull' ? 'errors.diskFull' : 'errors.unknown');
}
