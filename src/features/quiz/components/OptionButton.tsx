import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppPressable, AppText, Card, Row } from '@/src/components/ui';

import { useStyles } from '../styles/RowCard.styles';
import { CircleBadge } from './CircleBadge';

interface OptionButtonProps {
  index: number;
  text: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (index: number) => void;
}

export function OptionButton({
  index,
  text,
  isSelected,
  isDisabled,
  onSelect,
}: OptionButtonProps): ReactElement {
  const { t } = useTranslation('quiz');
  const styles = useStyles();
  const letter = t('play.optionLetters').charAt(index);

  function selectOption(): void {
    void selectionAsync();
    onSelect(index);
  }

  return (
    <AppPressable aria-label={`${letter}. ${text}`} disabled={isDisabled} onPress={selectOption}>
      <Card style={[styles.card, isSelected && styles.highlighted]}>
        <Row gap="xl">
          <CircleBadge label={letter} tone="accent" isFilled={isSelected} />
          <AppText color="heading">{text}</AppText>
        </Row>
      </Card>
    </AppPressable>
  );
}
