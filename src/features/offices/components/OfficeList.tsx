import { type ReactElement, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

import type { Office } from '@/src/api/generated/sdk';
import { ListScreen } from '@/src/components/layout';
import { StaleDataBanner } from '@/src/components/query';
import type { Coordinates } from '@/src/services';

import { useOffices } from '../hooks/useOffices';
import { useStyles } from '../styles/OfficeDirectory.styles';
import { OfficeCard } from './OfficeCard';

export interface OfficeListProps {
  offices: readonly Office[];
  position: Coordinates | null;
  onOpen: (officeId: string) => void;
}

export function OfficeList({ offices, position, onOpen }: OfficeListProps): ReactElement {
  const styles = useStyles();
  const officesQuery = useOffices();
  const listRef = useRef<FlatList<Office>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [offices]);

  return (
    <ListScreen
      ref={listRef}
      data={offices}
      keyExtractor={(office) => office.id}
      renderItem={({ item }) => <OfficeCard office={item} position={position} onOpen={onOpen} />}
      onRefresh={officesQuery.refetch}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<StaleDataBanner query={officesQuery} />}
    />
  );
}
