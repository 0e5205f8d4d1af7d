import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/src/api/generated/sdk';
import { AppText, Card, Chevron, Column, IconText, Row } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import { abbreviateLegalForm } from '../rules/legalForm';
import { InspectionChips } from './InspectionChips';

interface InspectionCardProps {
  inspection: Inspection;
  onOpen: (inspection: Inspection) => void;
}

export function InspectionCard({ inspection, onOpen }: InspectionCardProps): ReactElement {
  const { t } = useTranslation('inspections');
  const { formatDate } = useFormatters();
  const { subjectName, taxId, region, legalBasis, startDate } = inspection;
  const subtitle = [taxId && t('taxIdValue', { taxId }), region].filter(Boolean).join(' · ');

  return (
    <Card onPress={() => onOpen(inspection)}>
      <InspectionChips inspection={inspection} />
      <Column gap="xxs">
        <AppText variant="subheading" color={subjectName ? 'heading' : 'secondary'}>
          {abbreviateLegalForm(subjectName) || t('nameNotPublished')}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
      {legalBasis ? <AppText numberOfLines={3}>{legalBasis}</AppText> : null}
      <Row isSpread>
        <IconText icon="event" text={formatDate(startDate)} />
        <Chevron />
      </Row>
    </Card>
  );
}
