import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/src/hooks/useCopyText';
import { useServices } from '@/src/hooks/useServices';

import { getDialNumber } from '../rules/dialNumber';

interface ContactActions {
  callPhone: (printedPhone: string) => Promise<void>;
  composeEmail: (address: string) => Promise<void>;
}

/** If no installed app can call or write, the contact is copied instead. */
export function useContactActions(): ContactActions {
  const { t } = useTranslation('offices');
  const { externalLinks } = useServices();
  const copyText = useCopyText();

  return {
    async callPhone(printedPhone) {
      if (!(await externalLinks.callPhone(getDialNumber(printedPhone)))) {
        await copyText(printedPhone, t('detail.phoneCopied'));
      }
    },
    async composeEmail(address) {
      if (!(await externalLinks.composeEmail(address))) {
        await copyText(address, t('detail.emailCopied'));
      }
    },
  };
}
