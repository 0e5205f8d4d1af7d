import type { ScreenDefinition } from '@/src/types/routes';

import { InspectionDetailScreen } from './InspectionDetailScreen';
import { InspectionPlanScreen } from './InspectionPlanScreen';
import { InspectionResultsScreen } from './InspectionResultsScreen';
import { SubscriptionsScreen } from './SubscriptionsScreen';

export const inspectionsScreens: ScreenDefinition[] = [
  {
    name: 'InspectionDetail',
    component: InspectionDetailScreen,
    titleKey: 'inspections:detail.title',
    path: 'inspections/:inspectionId',
  },
  {
    name: 'InspectionResults',
    component: InspectionResultsScreen,
    titleKey: 'inspections:search.resultsTitle',
    path: 'register/tax-id/:taxId',
  },
  {
    name: 'InspectionPlan',
    component: InspectionPlanScreen,
    titleKey: 'inspections:plan.title',
    path: 'register/plan',
  },
  {
    name: 'Subscriptions',
    component: SubscriptionsScreen,
    titleKey: 'inspections:subscriptions.title',
    path: 'register/subscriptions',
    requiresSignIn: true,
  },
];
