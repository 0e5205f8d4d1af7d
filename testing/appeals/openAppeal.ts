import type { Appeal, AppealEvent } from '@/src/api/generated/sdk';

import { installTrackingApi, renderAppealDetail } from './renderTrackingScreens';
import { createTestAppeal } from './testAppeals';

export const TEST_REPLY = {
  text: 'Доводы подтвердились.',
  officeName: 'Прокуратура области',
  authorName: 'Соколова М. А.',
  at: '2027-03-20T12:00:00Z',
};

export async function openAppeal(overrides: Partial<Appeal> = {}, events: AppealEvent[] = []) {
  const appeal = createTestAppeal(overrides);
  const api = installTrackingApi(appeal, events);
  return { appeal, api, ...(await renderAppealDetail(appeal)) };
}
