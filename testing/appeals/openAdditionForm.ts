import { screen } from '@testing-library/react-native';

import type { Appeal, AppealMessageRequest } from '@/src/api/generated/sdk';

import type { FakeServices } from '../fakes';
import { pressButton, typeText } from '../interactions';
import { openAppeal } from './openAppeal';

export const MESSAGE_TEXT = 'Часть долга выплатили.';

export async function openAdditionForm(overrides: Partial<Appeal> = {}) {
  const { api, ...context } = await openAppeal(overrides);
  await pressButton('Add a message or document');
  await screen.findByLabelText('Message');
  const listRequests = (suffix: string) =>
    api.requests.filter(({ route }) => route.endsWith(suffix));
  const listMessageIds = () =>
    listRequests('/messages').map(({ body }) => (body as AppealMessageRequest).id);
  return { handlers: api.handlers, listRequests, listMessageIds, ...context };
}

export async function typeMessage(text: string) {
  await typeText('Message', text);
  await screen.findByRole('button', { name: 'Delete draft' });
}

export async function attachFiles({ pickers }: FakeServices, fileNames: string[]) {
  pickers.setNextSelection(
    fileNames.map((fileName) => ({ fileName, mimeType: 'application/pdf', content: '%PDF-1.7' })),
  );
  await pressButton('Attach from Files');
  await screen.findByText(fileNames[0]!);
  await screen.findByRole('button', { name: 'Send', disabled: false });
}
