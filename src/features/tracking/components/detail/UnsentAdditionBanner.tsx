import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { Banner } from '@/src/components/ui';

import { useAdditionDraft } from '../../hooks/useAdditionDraft';
import { useIsSendingAddition } from '../../hooks/useSendAddition';
import { isDraftEmpty } from '../../rules/additionDraft';

export function UnsentAdditionBanner({ appeal }: { appeal: Appeal }): ReactElement | null {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  // Under the form, the banner would be announced at the first keystroke.
  const isFocused = useIsFocused();
  const draft = useAdditionDraft(appeal).draftQuery.data;
  const isSending = useIsSendingAddition(appeal.id);

  if (!isFocused || !draft || isDraftEmpty(draft)) {
    return null;
  }

  return (
    <Banner
      tone={isSending ? 'info' : 'warning'}
      message={t(isSending ? 'addition.sending' : 'addition.unsent')}
      action={{
        label: t('addition.showUnsent'),
        onPress: () => navigation.navigate('AppealAddition', { appealId: appeal.id }),
      }}
    />
  );
}
