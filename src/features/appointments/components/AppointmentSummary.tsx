import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@/src/api/generated/sdk';
import { AppText, Banner, Card, Column, Divider, IconText, Row } from '@/src/components/ui';
import { useCurrentMinuteMs } from '@/src/hooks/useCurrentMinuteMs';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useLanguage } from '@/src/hooks/useLanguage';
import { getSlotDate } from '@/src/rules/slotStart';

import { getAppointmentState } from '../rules/appointmentState';
import { formatWeekday } from '../rules/slotTime';
import { AppointmentChip } from './AppointmentChip';
import { TimeZoneNote } from './TimeZoneNote';

interface AppointmentSummaryProps {
  appointment: Appointment;
  children?: ReactNode;
}

/** When and where the visit is, and what to bring. */
export function AppointmentSummary({
  appointment,
  children,
}: AppointmentSummaryProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatSlotStart } = useFormatters();
  const language = useLanguage();
  const nowMs = useCurrentMinuteMs();
  const { slotStart, office } = appointment;

  return (
    <Card>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <AppText variant="caption">{formatWeekday(getSlotDate(slotStart), language)}</AppText>
          <AppointmentChip appointment={appointment} />
        </Row>
        <AppText role="heading" variant="title">
          {formatSlotStart(slotStart)}
        </AppText>
        <TimeZoneNote slotStart={slotStart} />
      </Column>
      <Divider />
      <Column gap="xs">
        <AppText variant="subheading">{office.name}</AppText>
        <IconText icon="place" text={office.address} />
      </Column>
      {getAppointmentState(appointment, nowMs) === 'booked' && (
        <Banner icon="badge" message={t('bringDocument')} />
      )}
      {children}
    </Card>
  );
}
