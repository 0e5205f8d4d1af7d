import type { Notification } from '@/src/api/generated/sdk';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';

import { useMarkRead } from './useMarkRead';

/** Returns a function that marks a notification as read and opens its subject, or else the list. */
export function useOpenNotification(): (notification: Partial<Notification>) => void {
  const navigate = useGuardedNavigate();
  const { mutate: markRead } = useMarkRead();

  return ({ id, isRead, appealId, appointmentId, taxId }) => {
    if (id && !isRead) {
      markRead({ ids: [id] });
    }

    if (appealId) {
      navigate('AppealDetail', { appealId });
    } else if (appointmentId) {
      navigate('AppointmentDetail', { appointmentId });
    } else if (taxId) {
      navigate('InspectionResults', { taxId });
    } else {
      navigate('Notifications');
    }
  };
}
