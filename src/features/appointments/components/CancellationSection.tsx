import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProblemCode } from '@/src/api';
import type { Appointment } from '@/src/api/generated/sdk';
import { AppText, Button, Column, Dialog, ErrorText } from '@/src/components/ui';
import { OfficeContacts } from '@/src/features/offices';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useFormatters } from '@/src/hooks/useFormatters';

import { useCancelAppointment } from '../hooks/useCancelAppointment';

/** The server's clock decides whether it is too late; the phone's is never consulted. */
export function CancellationSection({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation(['appointments', 'problems']);
  const { formatSlotStart } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const cancellation = useCancelAppointment(appointment);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isTooLate =
    !appointment.canCancel || hasProblemCode(cancellation.error, 'cancellation_too_late');
  const dialogProps = { isVisible: isDialogVisible, onClose: () => setIsDialogVisible(false) };

  function openDialog(): void {
    cancellation.reset();
    setIsDialogVisible(true);
  }

  return (
    <Column>
      <Button variant="dangerOutline" label={t('cancellation.label')} onPress={openDialog} />
      <AppText variant="caption" align="center">
        {t(isTooLate ? 'cancellation.limitPassed' : 'cancellation.limit', {
          time: formatSlotStart(appointment.cancellableUntil),
        })}
      </AppText>
      {isTooLate ? (
        <Dialog
          {...dialogProps}
          icon="schedule"
          tone="warning"
          title={t('cancellation.tooLate')}
          message={t('problems:cancellation_too_late')}
        >
          <OfficeContacts phones={appointment.office.phones} />
        </Dialog>
      ) : (
        <Dialog
          {...dialogProps}
          icon="event-busy"
          tone="danger"
          title={t('cancellation.title')}
          message={t('cancellation.message')}
          closeLabel={t('cancellation.keep')}
          action={{
            label: t('cancellation.confirm'),
            isLoading: cancellation.isPending,
            onPress: cancellation.mutate,
          }}
        >
          <ErrorText
            message={cancellation.error ? getErrorMessage(cancellation.error) : undefined}
          />
        </Dialog>
      )}
    </Column>
  );
}
