import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable, AppText, Icon } from '@/src/components/ui';
import { spacing } from '@/src/constants/theme';
import { useSections } from '@/src/hooks/useSections';

import { useStyles } from './styles/FloatingTabBar.styles';

const LABEL_MAX_FONT_SCALE = 1.3;

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { tabSections } = useSections();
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
          const icon = tabSections.find(({ name }) => name === route.name)?.icon ?? 'more-horiz';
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
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}
