import { act, screen, waitFor } from '@testing-library/react-native';

import type { Appeal, AppealEvent } from '@/src/api/generated/sdk';
import { pressButton, TEST_API_URL } from '@/testing';
import {
  createTestAttachment,
  createTestEvent,
  installTrackingApi,
  renderAppealDetail,
} from '@/testing/appeals/renderTrackingScreens';
import { createTestAppeal, TEST_OFFICE } from '@/testing/appeals/testAppeals';
import { createNotificationHandlers, createTestNotification } from '@/testing/testNotifications';

const REPLY = {
  text: 'Доводы подтвердились.',
  officeName: 'Прокуратура области',
  authorName: 'Соколова М. А.',
  at: '2027-03-20T12:00:00Z',
};

async function openAppeal(overrides: Partial<Appeal> = {}, events: AppealEvent[] = []) {
  const appeal = createTestAppeal(overrides);
  const api = installTrackingApi(appeal, events);
  return { appeal, api, ...(await renderAppealDetail(appeal)) };
}

async function downloadAttachment(fileName: string) {
  const attachment = createTestAttachment(fileName);
  const context = await openAppeal({ attachments: [attachment] });
  const { sourceFiles, device } = context.services;
  sourceFiles.setContent(TEST_API_URL + attachment.fileUrl, '%PDF-1.7');
  await pressButton(`Share ${fileName}`);
  await waitFor(() => expect(device.activity.sharedFiles).toHaveLength(1));
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return context;
}

test('a reply shows its text, office, author, date and file', async () => {
  const attachment = createTestAttachment('Ответ.pdf');

  await openAppeal({ status: 'answered', reply: { ...REPLY, attachment } });

  for (const text of [
    REPLY.text,
    REPLY.officeName,
    REPLY.authorName,
    /^20 March 2027,/,
    'Ответ.pdf',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('an overdue appeal says that the deadline was missed', async () => {
  await openAppeal({ status: 'inReview', isOverdue: true });

  expect(screen.getByText(/has missed its deadline/)).toBeOnTheScreen();
});

test('the timeline gives the new date and the reason of an extension', async () => {
  const event = createTestEvent({ kind: 'extended', dueDate: '2027-05-12', note: 'Экспертиза' });

  await openAppeal({ status: 'inReview', isExtended: true }, [event]);

  expect(await screen.findByText('Deadline extended to 12 May 2027')).toBeOnTheScreen();
  expect(screen.getByText('Экспертиза')).toBeOnTheScreen();
});

test('the timeline omits an event kind from a newer server', async () => {
  const unknownEvent = createTestEvent({ kind: 'newKind' as AppealEvent['kind'], note: 'Новое' });
  await openAppeal({}, [
    unknownEvent,
    createTestEvent({ kind: 'messageAdded', note: 'Уточнение' }),
  ]);

  await screen.findByText('Уточнение');

  expect(screen.queryByText('Новое')).toBeNull();
});

test('a retracted reply is explained while the appeal awaits a new one', async () => {
  await openAppeal({ status: 'inReview' }, [
    createTestEvent({ status: 'answered', isRetracted: true }),
    createTestEvent({ kind: 'replyRetracted', status: 'inReview', note: 'Чужой ответ' }),
  ]);

  expect(await screen.findByText(/Reason: Чужой ответ/)).toBeOnTheScreen();
});

test('a withdrawn appeal offers no addition, withdrawal or escalation', async () => {
  await openAppeal({ status: 'withdrawn' });

  expect(screen.queryByRole('button', { name: /^(Add|Withdraw|Escalate)/ })).toBeNull();
});

test('a redirected appeal opens the linked one', async () => {
  const { navigation } = await openAppeal({ status: 'redirected', redirectedToAppealId: 'linked' });

  await pressButton('Follow the redirected appeal');

  await waitFor(() => expect(navigation.getCurrentRoute()?.params).toEqual({ appealId: 'linked' }));
});

test('escalation opens a form that is addressed to the higher office and names the original', async () => {
  const { appeal, navigation } = await openAppeal({
    status: 'answered',
    reply: REPLY,
    recipientOfficeId: 'district',
    escalationOfficeId: TEST_OFFICE.id,
  });

  await pressButton('Escalate to a higher office');

  await screen.findByDisplayValue(appeal.surname);
  expect(screen.getByDisplayValue(/No\. 2027-0000001.+answer of 20 March 2027/s)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute()?.params).toMatchObject({
    prefill: { escalatesAppealId: appeal.id, recipientOfficeId: TEST_OFFICE.id },
  });
});

test('an escalated appeal opens its escalation', async () => {
  const appeal = createTestAppeal({ status: 'answered', reply: REPLY });
  const escalation = createTestAppeal({ escalatesAppealId: appeal.id });
  installTrackingApi(appeal).handlers['GET /appeals'] = () => ({
    data: { items: [escalation, appeal], page: 1, hasMore: false },
  });
  const { navigation } = await renderAppealDetail(appeal);

  await pressButton('Open the escalation');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({ appealId: escalation.id }),
  );
});

test('a confirmed withdrawal closes the appeal', async () => {
  const { appeal, api } = await openAppeal();
  api.handlers['POST /appeals/:id/withdrawal'] = () => {
    appeal.status = 'withdrawn';
    return { data: { ...appeal } };
  };

  await pressButton('Withdraw appeal');
  await pressButton('Withdraw');

  expect(await screen.findByText(/You withdrew this appeal/)).toBeOnTheScreen();
});

test('a withdrawal that fails says so in the dialog', async () => {
  await openAppeal();

  await pressButton('Withdraw appeal');
  await pressButton('Withdraw');

  expect(await screen.findByText(/Check your internet connection/)).toBeOnTheScreen();
});

test('a downloaded file is available offline', async () => {
  const { device } = (await downloadAttachment('Договор.pdf')).services;
  act(() => device.updateSettings({ isOnline: false }));

  await pressButton('Share Договор.pdf');

  await waitFor(() => expect(device.activity.sharedFiles).toHaveLength(2));
});

test('a downloaded file gets the extension of its content', async () => {
  const { device } = (await downloadAttachment('../Скан.jpg')).services;

  expect(device.activity.sharedFiles[0]?.path).toMatch(/[0-9a-f]\/Скан\.pdf$/);
});

test('sign-out deletes a downloaded file', async () => {
  const { services, sessionStore } = await downloadAttachment('Договор.pdf');
  const { path } = services.device.activity.sharedFiles[0]!;

  await act(() => sessionStore.actions.endSession('signedOut'));

  expect(await services.fileStorage.getFileInfo(path)).toBeNull();
});

test('the receipt is downloaded again after the appeal has changed', async () => {
  const { appeal, services, queryClient } = await openAppeal();
  const { exportedFiles, sharedFiles } = services.device.activity;
  const url = `${TEST_API_URL}/api/v1/appeals/${appeal.id}/receipt?language=en`;
  services.sourceFiles.setContent(url, 'without the reply');
  await pressButton('Share receipt');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  services.sourceFiles.setContent(url, 'with the reply');
  Object.assign(appeal, { status: 'answered', reply: REPLY, updatedAt: REPLY.at });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText(REPLY.text);

  await pressButton('Save receipt');

  await screen.findByText('File saved');
  expect(await services.fileStorage.readText(exportedFiles[0]!.path)).toBe('with the reply');
});

test('opening an appeal marks its notifications as read', async () => {
  const appeal = createTestAppeal();
  const { handlers, requests } = installTrackingApi(appeal);
  Object.assign(
    handlers,
    createNotificationHandlers([createTestNotification({ appealId: appeal.id })]),
  );

  await renderAppealDetail(appeal);

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toContainEqual({ appealId: appeal.id }),
  );
});
