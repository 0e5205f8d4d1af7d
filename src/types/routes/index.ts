import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';

import type { InspectionsRoutes } from './inspections';
import type { TranslationKey } from '@/src/i18n';

import type { SectionName, TabName } from '../sections';
import type { AccountRoutes } from './account';
import type { AppealsRoutes } from './appeals';
import type { AppointmentsRoutes } from './appointments';
import type { AuthRoutes } from './auth';
import type { ContentRoutes } from './content';
import type { OfficesRoutes } from './offices';
import type { QuizRoutes } from './quiz';
import type { NotificationsRoutes } from './notifications';
import type { SettingsRoutes } from './settings';

export type TabParamList = Record<TabName, undefined>;

/** Each section is also a stack screen, so that it opens when it is not in the tab bar. */
type SectionRoutes = Record<SectionName, undefined> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

// prettier-ignore
export type RootStackParamList =
  & AccountRoutes
  & AppealsRoutes
  & AppointmentsRoutes
  & AuthRoutes
  & ContentRoutes
  & InspectionsRoutes
  & NotificationsRoutes
  & OfficesRoutes
  & QuizRoutes
  & SettingsRoutes
  & SectionRoutes;

export type RouteName = keyof RootStackParamList;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

/** A screen of the root stack. */
export type ScreenDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: FunctionComponent<ScreenProps<Name>>;
    titleKey: TranslationKey;
    /** The deep link's path pattern. */
    path?: string;
    /** A guest who opens the screen signs in first, and it closes when the session ends. */
    requiresSignIn?: boolean;
    options?: NativeStackNavigationOptions;
  };
}[RouteName];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
