import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/src/api/generated/sdk';
import { Chip, Row } from '@/src/components/ui';

import { getStatusTone } from '../rules/statusTone';

export function InspectionChips({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation('inspections');
  return (
    <Row gap="sm" isWrapping>
      <Chip tone="accent" label={t(`kinds.${inspection.kind}`)} />
      <Chip tone={getStatusTone(inspection.status)} label={inspection.status} />
    </Row>
  );
}
