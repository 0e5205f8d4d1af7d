export { showNewNotifications } from './background/showNewNotifications';
export { LiveUpdates } from './components/LiveUpdates';
export { NotificationBell } from './components/NotificationBell';
export { PermissionBanner } from './components/PermissionBanner';
export { PushHandler } from './components/PushHandler';
export { useMarkAppealRead } from './hooks/useMarkAppealRead';
export { notificationsScreens } from './screens/notificationsScreens';
