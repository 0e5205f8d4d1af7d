import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Office } from '@/src/api/generated/sdk';
import { ScrollScreen } from '@/src/components/layout';
import { EmptyState } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { Coordinates } from '@/src/services';

import { sortOfficesByDistance } from '../rules/distance';
import { searchOffices, sortOfficesByRegion } from '../rules/officeSearch';
import { OfficeList } from './OfficeList';
import { OfficeMap } from './OfficeMap';

interface OfficeResultsProps {
  directory: readonly Office[];
  query: string;
  region: string | undefined;
  position: Coordinates | null;
  isMapVisible: boolean;
  onResetFilters: () => void;
}

/** Sorts before it filters, so a keystroke costs one pass over the directory and no sort. */
export function OfficeResults({
  directory,
  query,
  region,
  position,
  isMapVisible,
  onResetFilters,
}: OfficeResultsProps): ReactElement {
  const { t } = useTranslation('offices');
  const navigation = useNavigation();
  const { MapView } = useServices();
  const officesByRegion = useMemo(() => sortOfficesByRegion(directory), [directory]);
  const sortedOffices = useMemo(
    () => (position ? sortOfficesByDistance(officesByRegion, position) : officesByRegion),
    [officesByRegion, position],
  );
  const offices = useMemo(
    () => searchOffices(sortedOffices, { query, region }),
    [sortedOffices, query, region],
  );

  function openOffice(officeId: string): void {
    navigation.navigate('OfficeDetail', { officeId });
  }

  if (offices.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="search-off"
          title={t('noMatches.title')}
          hint={t('noMatches.hint')}
          action={{ label: t('noMatches.reset'), onPress: onResetFilters }}
        />
      </ScrollScreen>
    );
  }

  return isMapVisible && MapView ? (
    <OfficeMap MapView={MapView} offices={offices} position={position} onOpen={openOffice} />
  ) : (
    <OfficeList offices={offices} position={position} onOpen={openOffice} />
  );
}
