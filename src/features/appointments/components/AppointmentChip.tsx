import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '@/src/api/generated/sdk';
import { Chip } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { useCurrentMinuteMs } from '@/src/hooks/useCurrentMinuteMs';

import { type AppointmentState, getAppointmentState } from '../rules/appointmentState';

const STATE_TONES: Record<AppointmentState, Tone> = {
  booked: 'info',
  attended: 'success',
  missed: 'danger',
  cancelled: 'neutral',
  past: 'neutral',
};

export function AppointmentChip({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation('appointments');
  const state = getAppointmentState(appointment, useCurrentMinuteMs());
  return <Chip tone={STATE_TONES[state]} label={t(`states.${state}`)} />;
}
