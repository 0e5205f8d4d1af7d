import type { ScreenDefinition } from '@/src/types/routes';

import { NotificationListScreen } from './NotificationListScreen';

export const notificationsScreens: ScreenDefinition[] = [
  {
    name: 'Notifications',
    component: NotificationListScreen,
    titleKey: 'notifications:title',
    path: 'notifications',
    requiresSignIn: true,
  },
];
