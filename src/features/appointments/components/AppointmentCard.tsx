import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@/src/api/generated/sdk';
import { AppText, Card, Chevron, Chip, Column, Excerpt, IconText, Row } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import { AppointmentChip } from './AppointmentChip';
import { TimeZoneNote } from './TimeZoneNote';

export function AppointmentCard({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatSlotStart } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      <Row isSpread isWrapping>
        <Chip tone="accent" icon="event" label={t('title')} />
        <AppointmentChip appointment={appointment} />
      </Row>
      <Column gap="xs">
        <AppText variant="subheading">{formatSlotStart(appointment.slotStart)}</AppText>
        <TimeZoneNote slotStart={appointment.slotStart} />
        <Excerpt text={appointment.reason} />
      </Column>
      <Row isSpread>
        <IconText icon="place" text={appointment.office.name} />
        <Chevron />
      </Row>
    </Card>
  );
}
