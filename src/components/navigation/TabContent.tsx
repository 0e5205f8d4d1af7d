import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/src/components/ui';
import { useSections } from '@/src/hooks/useSections';

import { useStyles } from './styles/FloatingTabBar.styles';

const LABEL_MAX_FONT_SCALE = 1.3;

interface TabContentProps {
  tabName: string;
  label: string | undefined;
  isSelected: boolean;
}

export function TabContent({ tabName, label, isSelected }: TabContentProps): ReactElement {
  const styles = useStyles();
  const { tabSections } = useSections();
  const icon = tabSections.find(({ name }) => name === tabName)?.icon ?? 'more-horiz';

  return (
    <>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={icon} color={isSelected ? 'onAccent' : 'secondary'} />
      </View>
      <AppText
        variant="chip"
        color={isSelected ? 'accent' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );
}
