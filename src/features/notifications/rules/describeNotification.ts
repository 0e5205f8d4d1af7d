import type { Notification } from '@/src/api/generated/sdk';
import type { IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { STATUS_ICONS, STATUS_TONES } from '@/src/features/appeals';
import { formatSlotStart, i18n, type Language } from '@/src/i18n';

interface NotificationDescription {
  title: string;
  body: string;
  icon: IconName;
  tone: Tone;
}

const APPEARANCES = {
  appealExtended: { icon: 'update', tone: 'warning' },
  appealReplyRetracted: { icon: 'undo', tone: 'warning' },
  appointmentBooked: { icon: 'event-available', tone: 'success' },
  appointmentReminder: { icon: 'alarm', tone: 'info' },
  appointmentCancelled: { icon: 'event-busy', tone: 'danger' },
  inspectionsChanged: { icon: 'fact-check', tone: 'accent' },
  unknown: { icon: 'notifications-none', tone: 'neutral' },
} as const;

/** The text also shows on the lock screen, so of an appeal it gives the number and status only. */
export function describeNotification(
  { kind, status = 'submitted', registrationNo, slotStart, taxId }: Notification,
  language: Language,
): NotificationDescription {
  const t = i18n.getFixedT(language, 'notifications');
  if (kind === 'appealStatusChanged') {
    return {
      title: t(`appealStatuses.${status}`),
      body: i18n.t('appeals:number', { lng: language, registrationNo }),
      icon: STATUS_ICONS[status],
      tone: STATUS_TONES[status],
    };
  }
  // A newer server can send a kind that this version does not have.
  const knownKind = kind in APPEARANCES ? kind : 'unknown';
  const time = slotStart && formatSlotStart(slotStart, language);
  return {
    title: t(`kinds.${knownKind}.title`),
    body: t(`kinds.${knownKind}.body`, { registrationNo, time, taxId }),
    ...APPEARANCES[knownKind],
  };
}
