import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LeaveDialog } from '@/src/components/navigation';
import { Banner, Button, Card } from '@/src/components/ui';
import { useCurrentMinuteMs } from '@/src/hooks/useCurrentMinuteMs';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useFormatters } from '@/src/hooks/useFormatters';

import type { BookingMutation } from '../../hooks/useBookAppointment';
import { type BookingValues, listInvalidFields } from '../../rules/bookingSchema';
import { isSlotRefusal } from '../../rules/slotRefusal';
import { isTooNearToCancel } from '../../rules/slotTime';

interface ConfirmSectionProps {
  booking: BookingMutation;
  onSubmit: () => void;
}

export function ConfirmSection({ booking, onSubmit }: ConfirmSectionProps): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatSlotStart } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const nowMs = useCurrentMinuteMs();
  const { control } = useFormContext<BookingValues>();
  const invalidFields = useWatch({ control, compute: listInvalidFields });
  const [slotStart, reason] = useWatch({ control, name: ['slotStart', 'reason'] });

  return (
    <Card>
      {invalidFields.length > 0 ? (
        <Banner
          tone="neutral"
          icon="checklist"
          title={t('form.missing')}
          message={invalidFields.map((name) => t(`fields.${name}`)).join(', ')}
        />
      ) : (
        <Banner
          tone="accent"
          icon="event"
          title={formatSlotStart(slotStart)}
          message={t(
            isTooNearToCancel(slotStart, nowMs) ? 'form.noCancellation' : 'form.cancellationRule',
          )}
        />
      )}
      {booking.error && !isSlotRefusal(booking.error) && (
        <Banner tone="danger" message={getErrorMessage(booking.error)} />
      )}
      <Button
        label={t('form.submit')}
        isDisabled={invalidFields.length > 0}
        isLoading={booking.isPending}
        onPress={onSubmit}
      />
      {reason.trim() !== '' && (
        <LeaveDialog
          title={t('leave.title')}
          message={t('leave.message')}
          leaveLabel={t('leave.confirm')}
        />
      )}
    </Card>
  );
}
