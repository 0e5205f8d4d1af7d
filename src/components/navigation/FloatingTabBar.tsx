import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/src/components/ui';
import { spacing } from '@/src/constants/theme';

import { useStyles } from './styles/FloatingTabBar.styles';
import { TabContent } from './TabContent';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(route: Route<string>): void {
    void selectionAsync();
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.frame, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <View role="tablist" aria-label={t('tabBar')} style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const label = descriptors[route.key]?.options.title;
          return (
            <AppPressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <TabContent tabName={route.name} label={label} isSelected={isSelected} />
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}
