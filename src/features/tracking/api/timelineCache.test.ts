import { createProviders, TEST_USER } from '@/testing';
import { installTrackingApi } from '@/testing/appeals/renderTrackingScreens';
import { createTestAppeal } from '@/testing/appeals/testAppeals';

import { cacheTimelines } from './timelineCache';

test('cacheTimelines fetches again only the timeline of a changed appeal', async () => {
  const [unchangedAppeal, changedAppeal] = [createTestAppeal(), createTestAppeal()];
  const { requests } = installTrackingApi(unchangedAppeal);
  const { queryClient, sessionStore } = await createProviders({ user: TEST_USER });
  const { apiClient } = sessionStore.getState();
  const options = { apiClient, queryClient, signal: new AbortController().signal };
  await cacheTimelines([unchangedAppeal, changedAppeal], options);
  changedAppeal.updatedAt = '2027-03-11T09:00:00Z';

  await cacheTimelines([unchangedAppeal, changedAppeal], options);

  expect(requests.slice(2)).toMatchObject([{ route: `GET /appeals/${changedAppeal.id}/events` }]);
});
