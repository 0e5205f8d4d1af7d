import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Office } from '@/src/api/generated/sdk';
import { Column, IconButton, PillRow, Row, SearchField, SelectPill } from '@/src/components/ui';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useServices } from '@/src/hooks/useServices';

import { useNearMe } from '../hooks/useNearMe';
import { listRegions } from '../rules/officeSearch';
import { useStyles } from '../styles/OfficeDirectory.styles';
import { NearMePill } from './NearMePill';
import { OfficeResults } from './OfficeResults';

const MAP_SEARCH_DELAY_MS = 400;

/** The search field and the filters, above the list or the map. */
export function OfficeDirectory({ directory }: { directory: readonly Office[] }): ReactElement {
  const { t } = useTranslation('offices');
  const styles = useStyles();
  const hasMap = useServices().MapView !== null;
  const nearMe = useNearMe();
  const [query, setQuery] = useState('');
  const [region, setRegion] = useState<string>();
  const [isMapVisible, setIsMapVisible] = useState(false);
  // The field shows a keystroke first, and the next one interrupts the rendering of its results.
  const deferredQuery = useDeferredValue(query);
  // Each query makes the map cluster again and move its camera, and neither can be interrupted.
  const [debouncedQuery] = useDebouncedValue(query, isMapVisible ? MAP_SEARCH_DELAY_MS : 0);
  const regionOptions = listRegions(directory).map((name) => ({ value: name, label: name }));

  function resetFilters(): void {
    setQuery('');
    setRegion(undefined);
  }

  return (
    <View style={styles.screen}>
      <Column gap="xs" style={styles.toolbar}>
        <Row gap="xs">
          <Column isFlexible>
            <SearchField label={t('search')} value={query} onChangeText={setQuery} />
          </Column>
          {hasMap && (
            <IconButton
              color="accent"
              icon={isMapVisible ? 'list' : 'map'}
              label={t(isMapVisible ? 'map.hide' : 'map.show')}
              onPress={() => setIsMapVisible(!isMapVisible)}
            />
          )}
        </Row>
        <PillRow>
          <SelectPill
            label={t('region')}
            options={[{ value: undefined, label: t('allRegions') }, ...regionOptions]}
            value={region}
            onChange={setRegion}
          />
          {nearMe.isAvailable && <NearMePill nearMe={nearMe} />}
        </PillRow>
      </Column>
      <OfficeResults
        directory={directory}
        query={isMapVisible ? debouncedQuery : deferredQuery}
        region={region}
        position={nearMe.position}
        isMapVisible={isMapVisible}
        onResetFilters={resetFilters}
      />
    </View>
  );
}
