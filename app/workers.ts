import type { ComponentType } from 'react';

import { AccountSync } from '@/src/features/account';
import { AppealsSync } from '@/src/features/appeals';
import { PendingSignInHandler } from '@/src/features/auth';
import { FavoritesSync } from '@/src/features/favorites';

import { BackgroundTaskScheduler } from './BackgroundTaskScheduler';

/** Components that render nothing and stay mounted while the app runs, for guests too. */
export const WORKERS: readonly ComponentType[] = [
  AppealsSync,
  PendingSignInHandler,
  AccountSync,
  FavoritesSync,
  BackgroundTaskScheduler,
];
