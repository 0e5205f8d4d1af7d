import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';

import { useServices } from './useServices';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string, confirmation?: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  return async (text, confirmation = t('copied')) => {
    await sharing.copyText(text);
    showToast(confirmation);
  };
}
