import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Skeleton, SkeletonGroup } from '@/src/components/ui';
import { radii, sizes } from '@/src/constants/theme';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useSlots } from '../../hooks/useSlots';
import { SlotPicker } from './SlotPicker';

interface SlotFieldProps {
  officeId: string;
  /** Empty until a slot is selected. */
  slotStart: string;
  onChange: (slotStart: string) => void;
}

/** Loads the office's free slots of the whole booking period, so a change of date is instant. */
export function SlotField({ officeId, ...pickerProps }: SlotFieldProps): ReactElement {
  const { t } = useTranslation(['appointments', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: slots, error, refetch } = useSlots(officeId);
  const firstSlotStart = slots?.items[0]?.slotStart;

  if (slots && firstSlotStart) {
    return <SlotPicker slots={slots} firstSlotStart={firstSlotStart} {...pickerProps} />;
  }
  if (slots) {
    return <Banner tone="warning" title={t('noSlots.title')} message={t('noSlots.hint')} />;
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        title={t('form.slotsFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton width="25%" />
      <Skeleton height={sizes.touchTarget} radius={radii.field} />
      <Skeleton width="25%" />
      <Skeleton height={sizes.touchTarget * 2} radius={radii.field} />
    </SkeletonGroup>
  );
}
