import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSections } from '@/src/hooks/useSections';

import { useStyles } from './styles/FloatingTabBar.styles';
import { TabContent } from './TabContent';

/** An inert copy of the tab bar, for a screen that covers the real one. */
export function TabBarPreview(): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const tabNames = [...useSections().tabSections.map(({ name }) => name), 'More' as const];
  const labels = tabNames.map((name) => t(`sections.${name}.tab`));

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('tabBar')}: ${labels.join(', ')}`}
      style={styles.bar}
    >
      {tabNames.map((name, index) => (
        <View key={name} style={styles.tab}>
          <TabContent tabName={name} label={labels[index]} isSelected={false} />
        </View>
      ))}
    </View>
  );
}
