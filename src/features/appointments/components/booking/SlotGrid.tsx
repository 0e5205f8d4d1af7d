import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText } from '@/src/components/ui';
import { getSlotTime } from '@/src/rules/slotStart';

import { useStyles } from '../../styles/SlotGrid.styles';

interface SlotGridProps {
  slotStarts: readonly string[];
  value: string;
  onChange: (slotStart: string) => void;
}

export function SlotGrid({ slotStarts, value, onChange }: SlotGridProps): ReactElement {
  const { t } = useTranslation('appointments');
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('fields.slotStart')} style={styles.grid}>
      {slotStarts.map((slotStart) => {
        const isSelected = slotStart === value;
        const time = getSlotTime(slotStart);
        return (
          <AppPressable
            key={slotStart}
            role="radio"
            aria-label={time}
            aria-checked={isSelected}
            onPress={() => onChange(slotStart)}
            style={styles.cell}
          >
            <View style={[styles.slot, isSelected && styles.selected]}>
              <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'heading'}>
                {time}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}
