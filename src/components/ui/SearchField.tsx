import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/src/context/PaletteContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './styles/Field.styles';

interface SearchFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, isFocused && styles.focused]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.text, styles.searchInput]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close" label={t('clear')} onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  );
}
