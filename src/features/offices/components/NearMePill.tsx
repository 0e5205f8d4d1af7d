import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/src/components/ui';

import type { NearMe } from '../hooks/useNearMe';

export function NearMePill({ nearMe }: { nearMe: NearMe }): ReactElement {
  const { t } = useTranslation('offices');
  const { isLocating, position, toggleSorting } = nearMe;
  return (
    <Pill
      role="switch"
      aria-checked={position !== null}
      aria-busy={isLocating}
      icon={isLocating ? 'location-searching' : 'near-me'}
      label={t(isLocating ? 'nearMe.locating' : 'nearMe.label')}
      isActive={position !== null}
      onPress={toggleSorting}
    />
  );
}
