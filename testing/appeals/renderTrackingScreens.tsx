import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { Appeal, AppealEvent, Attachment } from '@/src/api/generated/sdk';
import { appealsScreens } from '@/src/features/appeals';
import { trackingScreens } from '@/src/features/tracking';

import { renderScreens } from '../render';
import { TEST_USER } from '../testSession';
import { installAppealsApi } from './renderAppealScreens';

export function createTestEvent(overrides: Partial<AppealEvent> = {}): AppealEvent {
  return {
    id: randomUUID(),
    appealId: randomUUID(),
    kind: 'statusChanged',
    status: 'submitted',
    isRetracted: false,
    at: '2027-03-10T09:00:00Z',
    ...overrides,
  };
}

export function createTestAttachment(fileName: string): Attachment {
  const [id, appealId] = [randomUUID(), randomUUID()];
  const fileUrl = `/api/v1/appeals/${appealId}/attachments/${id}`;
  return { id, appealId, fileName, fileUrl, mime: 'application/pdf', sizeBytes: 9, sha256: '' };
}

/** Serves `appeal` as it is at each request, so a test can change it. */
export function installTrackingApi(appeal: Appeal, events: AppealEvent[] = []) {
  const api = installAppealsApi([appeal]);
  api.handlers[`GET /appeals/${appeal.id}`] = () => ({ data: { ...appeal } });
  api.handlers['GET /appeals/:id/events'] = () => ({ data: { items: events } });
  return api;
}

export async function renderAppealDetail({ id }: Appeal) {
  const context = await renderScreens(
    [...trackingScreens, ...appealsScreens],
    { name: 'AppealDetail', params: { appealId: id } },
    { user: TEST_USER },
  );
  // The topic is the last thing to load.
  await screen.findByText('Topic');
  return context;
}
