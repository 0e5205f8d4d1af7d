import { useNavigation } from '@react-navigation/native';

import type { SectionName } from '@/src/types/sections';

import { useSettings } from './useSettings';

/** Returns a function that switches to a section's tab, or pushes the section if it has none. */
export function useOpenSection(): (name: SectionName) => void {
  const navigation = useNavigation();
  const { tabs } = useSettings().settings;

  return (name) => {
    if (tabs.includes(name)) {
      navigation.navigate('Tabs', { screen: name }, { pop: true });
    } else {
      navigation.navigate(name, undefined, { pop: true });
    }
  };
}
