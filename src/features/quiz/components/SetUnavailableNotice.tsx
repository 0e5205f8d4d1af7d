import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui';
import { useOpenSection } from '@/src/hooks/useOpenSection';

export function SetUnavailableNotice(): ReactElement {
  const { t } = useTranslation('quiz');
  const openSection = useOpenSection();

  return (
    <EmptyState
      icon="quiz"
      title={t('unavailable.title')}
      hint={t('unavailable.hint')}
      action={{ label: t('sets.choose'), onPress: () => openSection('Quiz') }}
    />
  );
}
