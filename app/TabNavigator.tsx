import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingTabBar, ScreenErrorBoundary, TabHeader } from '@/src/components/navigation';
import { MoreScreen } from '@/src/features/more';
import { useSections } from '@/src/hooks/useSections';
import type { TabParamList } from '@/src/types/routes';

import { HEADER_ACTIONS } from './headerActions';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation('navigation');
  const { tabSections } = useSections();

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={({ route }) => ({
        title: t(`sections.${route.name}.tab`),
        header: () => (
          <TabHeader tabName={route.name}>
            {HEADER_ACTIONS.map((HeaderAction, index) => (
              <HeaderAction key={index} />
            ))}
          </TabHeader>
        ),
      })}
    >
      {tabSections.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
