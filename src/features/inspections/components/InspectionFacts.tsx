import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/src/api/generated/sdk';
import { Button, Card, DetailRow, SectionTitle } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

function Fact({ label, value }: { label: string; value: string | undefined }): ReactElement {
  const { t } = useTranslation('inspections');
  return <DetailRow label={label} value={value || t('notPublished')} isMuted={!value} />;
}

export function InspectionFacts({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation('inspections');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { taxId, subjectType, endDate } = inspection;

  return (
    <>
      <SectionTitle title={t('detail.measure')} />
      <Card>
        <Fact label={t('detail.supervisingBody')} value={inspection.supervisingBody} />
        <Fact label={t('detail.startDate')} value={formatDate(inspection.startDate)} />
        <Fact label={t('detail.endDate')} value={endDate && formatDate(endDate)} />
        <Fact label={t('detail.legalBasis')} value={inspection.legalBasis} />
        <Fact label={t('detail.region')} value={inspection.region} />
        <Fact label={t('detail.registryNo')} value={inspection.registryNo} />
      </Card>
      <SectionTitle title={t('detail.subject')} />
      <Card>
        <Fact label={t('detail.name')} value={inspection.subjectName} />
        <Fact label={t('detail.taxId')} value={taxId} />
        <Fact
          label={t('detail.subjectType')}
          value={subjectType && t(`subjectTypes.${subjectType}`)}
        />
        {taxId ? (
          <Button
            isCompact
            variant="secondary"
            label={t('detail.allInspections')}
            onPress={() => navigation.navigate('InspectionResults', { taxId })}
          />
        ) : null}
      </Card>
    </>
  );
}
