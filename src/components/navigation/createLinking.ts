import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/src/types/routes';

interface LinkTarget {
  name: string;
  path?: string;
}

function getPathsByName(targets: readonly LinkTarget[]): Record<string, string> {
  return Object.fromEntries(targets.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

/** A section's link opens its tab if it is one of `tabSections`, and its stack screen otherwise. */
export function createLinking(
  screens: readonly LinkTarget[],
  tabSections: readonly LinkTarget[],
): LinkingOptions<RootStackParamList> {
  const tabPaths = { ...getPathsByName(tabSections), More: 'more' };
  const stackPaths = getPathsByName(screens.filter(({ name }) => !(name in tabPaths)));

  return {
    prefixes: ['otklik://'],
    config: { initialRouteName: 'Tabs', screens: { ...stackPaths, Tabs: { screens: tabPaths } } },
  };
}
