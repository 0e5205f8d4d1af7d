import type { ComponentType } from 'react';

import { NotificationBell } from '@/src/features/notifications';

/** The buttons at the trailing edge of each tab's header. */
export const HEADER_ACTIONS: readonly ComponentType[] = [NotificationBell];
