import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBottomInset } from '@/src/components/layout';
import { Sheet } from '@/src/components/ui';
import type { MapViewProps } from '@/src/services';

import { getOfficeCoordinates } from '../rules/distance';
import { OfficeCard } from './OfficeCard';
import type { OfficeListProps } from './OfficeList';

interface OfficeMapProps extends OfficeListProps {
  MapView: ComponentType<MapViewProps>;
}

/** A marker opens a sheet with the offices at its address. */
export function OfficeMap({ MapView, offices, position, onOpen }: OfficeMapProps): ReactElement {
  const { t } = useTranslation('offices');
  const bottomInset = useBottomInset();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A new array resets the camera, so this memo is not an optimization.
  const markers = useMemo(
    () =>
      offices.map((office) => ({
        id: office.id,
        title: office.name,
        ...getOfficeCoordinates(office),
      })),
    [offices],
  );

  function selectOffices(officeIds: string[]): void {
    setSelectedIds(officeIds);
    setIsSheetVisible(true);
  }

  function openOffice(officeId: string): void {
    setIsSheetVisible(false);
    onOpen(officeId);
  }

  return (
    <>
      <MapView
        markers={markers}
        userPosition={position}
        bottomInset={bottomInset}
        getClusterLabel={(count) => t('officeCount', { count })}
        onMarkersPress={selectOffices}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('map.selection')}
        onClose={() => setIsSheetVisible(false)}
      >
        {offices
          .filter(({ id }) => selectedIds.includes(id))
          .map((office) => (
            <OfficeCard key={office.id} office={office} position={position} onOpen={openOffice} />
          ))}
      </Sheet>
    </>
  );
}
