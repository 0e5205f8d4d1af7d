import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { filterByText } from '@/src/utils/textSearch';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './Option';
import { SearchField } from './SearchField';
import { useStyles } from './styles/OptionList.styles';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  isSearchable: boolean;
  onChange: (value: Value) => void;
}

/** A virtualised list of radio rows. */
export function OptionList<Value>({
  options,
  value,
  isSearchable,
  onChange,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matchingOptions = filterByText(options, query, (option) => option.label);
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        extraData={value}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText align="center" style={styles.empty}>
            {t('nothingFound')}
          </AppText>
        }
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            description={option.description}
            icon={option.icon}
            trailing={option.value === value ? <Icon name="check" color="accent" /> : null}
            onPress={() => onChange(option.value)}
          />
        )}
      />
    </>
  );
}
