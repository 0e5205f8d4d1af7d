import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';

import { getDialNumber } from '../rules/dialNumber';

interface ContactActions {
  callPhone: (printedPhone: string) => Promise<void>;
  composeEmail: (address: string) => Promise<void>;
}

/** If no installed app can call or write, the contact is copied instead. */
export function useContactActions(): ContactActions {
  const { t } = useTranslation('offices');
  const { externalLinks, sharing } = useServices();
  const showToast = useToast();

  return {
    async callPhone(printedPhone) {
      if (!(await externalLinks.callPhone(getDialNumber(printedPhone)))) {
        await sharing.copyText(printedPhone);
        showToast(t('detail.phoneCopied'));
      }
    },
    async composeEmail(address) {
      if (!(await externalLinks.composeEmail(address))) {
        await sharing.copyText(address);
        showToast(t('detail.emailCopied'));
      }
    },
  };
}
