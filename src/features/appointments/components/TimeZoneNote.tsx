import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/src/components/ui';
import { useLanguage } from '@/src/hooks/useLanguage';

import { getHoursAheadOfPhone } from '../rules/slotTime';

/** Says that a time is the office's own. Renders nothing if the phone is in the same zone. */
export function TimeZoneNote({ slotStart }: { slotStart: string }): ReactElement | null {
  const { t } = useTranslation('appointments');
  const language = useLanguage();
  const hoursAhead = getHoursAheadOfPhone(slotStart);
  if (hoursAhead === 0) {
    return null;
  }
  const hours = Math.abs(hoursAhead).toLocaleString(language);
  return (
    <IconText
      icon="public"
      color="warning"
      text={t(hoursAhead > 0 ? 'timeZone.ahead' : 'timeZone.behind', { hours })}
    />
  );
}
