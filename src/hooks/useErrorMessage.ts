import { getErrorMessage } from '@/src/i18n';

import { useLanguage } from './useLanguage';

/** Returns a function that describes any error to the user, in the current language. */
export function useErrorMessage(): (error: unknown) => string {
  const language = useLanguage();
  return (error) => getErrorMessage(error, language);
}
