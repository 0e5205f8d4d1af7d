import type { ScreenDefinition } from '@/src/types/routes';

import { OfficeDetailScreen } from './OfficeDetailScreen';

export const officesScreens: ScreenDefinition[] = [
  {
    name: 'OfficeDetail',
    component: OfficeDetailScreen,
    titleKey: 'offices:detail.title',
    path: 'offices/:officeId',
  },
];
