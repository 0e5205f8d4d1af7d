import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import {
  AppText,
  Card,
  Chevron,
  Chip,
  Column,
  IconCircle,
  IconText,
  Row,
} from '@/src/components/ui';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useLanguage } from '@/src/hooks/useLanguage';
import type { Coordinates } from '@/src/services';

import { formatKilometres, getDistanceKm, getOfficeCoordinates } from '../rules/distance';
import { KIND_ICONS } from './officeIcons';

interface OfficeCardProps {
  office: Office;
  /** If set, the card shows the distance from it. */
  position: Coordinates | null;
  onOpen: (officeId: string) => void;
}

export function OfficeCard({ office, position, onOpen }: OfficeCardProps): ReactElement {
  const { t } = useTranslation('offices');
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  const kilometres =
    position && formatKilometres(getDistanceKm(position, getOfficeCoordinates(office)), language);

  return (
    <Card onPress={() => onOpen(office.id)}>
      <Row gap="xl">
        <IconCircle icon={KIND_ICONS[office.kind]} />
        <Column gap="xxs" isFlexible>
          <AppText variant="subheading">{office.name}</AppText>
          <AppText variant="caption">{office.region}</AppText>
        </Column>
      </Row>
      <Row isSpread isWrapping={isTextLarge}>
        <IconText icon="place" text={office.address} />
        {kilometres ? (
          <Chip tone="accent" icon="near-me" label={t('nearMe.distance', { kilometres })} />
        ) : (
          <Chevron />
        )}
      </Row>
    </Card>
  );
}
