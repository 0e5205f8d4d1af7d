import type { ComponentType } from 'react';

import { AccountSync } from '@/src/features/account';
import { AppealsSync } from '@/src/features/appeals';
import { PendingSignInHandler } from '@/src/features/auth';
import { FavoritesSync } from '@/src/features/favorites';
import { LiveUpdates, PushHandler } from '@/src/features/notifications';
import { TimelineSync } from '@/src/features/tracking';

import { BackgroundTaskScheduler } from './BackgroundTaskScheduler';

/** Components that render nothing and stay mounted while the app runs, for guests too. */
export const WORKERS: readonly ComponentType[] = [
  AppealsSync,
  TimelineSync,
  LiveUpdates,
  PushHandler,
  PendingSignInHandler,
  AccountSync,
  FavoritesSync,
  BackgroundTaskScheduler,
];
