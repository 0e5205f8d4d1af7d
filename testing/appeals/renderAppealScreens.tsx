import { act } from '@testing-library/react-native';

import type { Appeal, AppealRequest } from '@/src/api/generated/sdk';
import { appealsScreens, AppealsHubScreen, AppealsSync } from '@/src/features/appeals';
import type { RouteName, ScreenDefinition } from '@/src/types/routes';

import { installFakeApi } from '../fakeApi';
import { renderScreens } from '../render';
import { createTestOffice } from '../testOffices';
import { TEST_USER } from '../testSession';
import { createTestAppeal, TEST_OFFICE } from './testAppeals';

const TEST_GOVERNMENT_BODY = createTestOffice({
  name: 'Инспекция труда',
  kind: 'governmentBody',
});

const SCREENS: ScreenDefinition[] = [
  { name: 'Appeals', component: AppealsHubScreen, titleKey: 'common:appName' },
  ...appealsScreens,
];

/** Installs every operation that the appeal screens call. A filed appeal joins `appeals`. */
export function installAppealsApi(appeals: Appeal[] = []) {
  return installFakeApi({
    'GET /offices': () => ({ data: { items: [TEST_OFFICE, TEST_GOVERNMENT_BODY] } }),
    'GET /topics': () => ({
      data: { items: [{ id: 'other', title: { en: 'Other', ru: 'Другое' } }] },
    }),
    'GET /operator': () => ({
      data: { consentVersion: 7, consentText: { en: 'Terms of consent', ru: 'Условия' } },
    }),
    'GET /appeals': () => ({ data: { items: [...appeals], page: 1, hasMore: false } }),
    'GET /appointments': () => ({ data: { items: [], page: 1, hasMore: false } }),
    'POST /appeals': ({ body }) => {
      appeals.unshift(createTestAppeal(body as AppealRequest));
      return { status: 201, data: appeals[0] };
    },
  });
}

/** Renders the feature's screens for the test user, with the outbox running. */
export async function renderAppealScreens(name: RouteName, params?: object) {
  const options = { user: TEST_USER, workers: <AppealsSync /> };
  const context = await renderScreens(SCREENS, { name, params }, options);
  // A screen reads the local appeals when it mounts.
  await act(async () => undefined);
  return context;
}
