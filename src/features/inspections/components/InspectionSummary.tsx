import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/src/api/generated/sdk';
import { AppText, Button, Card, Divider, IconText } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';

import { abbreviateLegalForm } from '../rules/legalForm';
import { InspectionChips } from './InspectionChips';

/** Names the subject, and offers the entrepreneur direct line. */
export function InspectionSummary({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation('inspections');
  const navigate = useGuardedNavigate();
  const { subjectName, taxId, registryNo, planYear } = inspection;

  function openDirectLine(): void {
    navigate('AppealForm', {
      type: 'entrepreneur',
      prefill: { companyName: subjectName, taxId, inspectionRegistryNo: registryNo },
    });
  }

  return (
    <Card>
      <InspectionChips inspection={inspection} />
      <AppText role="heading" variant="heading">
        {abbreviateLegalForm(subjectName) || t('nameNotPublished')}
      </AppText>
      {planYear ? (
        <IconText icon="event-note" text={t('detail.planYear', { year: planYear })} />
      ) : null}
      <Divider />
      <AppText variant="caption">{t('detail.directLineHint')}</AppText>
      <Button isCompact label={t('detail.directLine')} onPress={openDirectLine} />
    </Card>
  );
}
