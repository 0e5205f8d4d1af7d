import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { Banner, Button } from '@/src/components/ui';
import { getAppealState, useAppealList } from '@/src/features/appeals';
import { useLanguage } from '@/src/hooks/useLanguage';
import type { RootNavigation } from '@/src/types/routes';

import { createEscalationPrefill } from '../../rules/escalation';

/** What the applicant can do next, and the appeals that are linked to this one. */
export function AppealActions({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('tracking');
  const language = useLanguage();
  const navigation = useNavigation<RootNavigation>();
  const { redirectedToAppealId } = appeal;
  const originalAppealId = appeal.redirectedFromAppealId ?? appeal.escalatesAppealId;
  const escalation = useAppealList().appeals.find(
    ({ escalatesAppealId, status }) => escalatesAppealId === appeal.id && status !== 'withdrawn',
  );

  function openEscalationForm(): void {
    const prefill = createEscalationPrefill(appeal, language);
    navigation.navigate('AppealForm', { type: appeal.type, prefill });
  }

  return (
    <>
      {redirectedToAppealId !== undefined && (
        <Button
          icon="redo"
          label={t('openRedirected')}
          onPress={() => navigation.push('AppealDetail', { appealId: redirectedToAppealId })}
        />
      )}
      {escalation && (
        <Banner
          icon="north"
          tone="info"
          message={t('escalation.filed', { registrationNo: escalation.registrationNo })}
          action={{
            label: t('escalation.open'),
            onPress: () => navigation.push('AppealDetail', { appealId: escalation.id }),
          }}
        />
      )}
      {appeal.escalationOfficeId !== undefined && (
        <Button
          variant={appeal.isOverdue && !escalation ? 'primary' : 'secondary'}
          icon="north"
          label={t('escalation.label')}
          onPress={openEscalationForm}
        />
      )}
      {getAppealState(appeal.status) === 'open' && (
        <Button
          variant="secondary"
          icon="add"
          label={t('addition.label')}
          onPress={() => navigation.navigate('AppealAddition', { appealId: appeal.id })}
        />
      )}
      {originalAppealId !== undefined && (
        <Button
          variant="text"
          icon="link"
          label={t('openOriginal')}
          onPress={() => navigation.push('AppealDetail', { appealId: originalAppealId })}
        />
      )}
    </>
  );
}
