import { screen, waitFor } from '@testing-library/react-native';

import type { AppealEvent } from '@/src/api/generated/sdk';
import { pressButton } from '@/testing';
import { openAppeal, TEST_REPLY } from '@/testing/appeals/openAppeal';
import {
  createTestAttachment,
  createTestEvent,
  installTrackingApi,
  renderAppealDetail,
} from '@/testing/appeals/renderTrackingScreens';
import { createTestAppeal, TEST_OFFICE } from '@/testing/appeals/testAppeals';
import { createNotificationHandlers, createTestNotification } from '@/testing/testNotifications';

test('a reply shows its text, office, author, date and file', async () => {
  const attachment = createTestAttachment('Ответ.pdf');

  await openAppeal({ status: 'answered', reply: { ...TEST_REPLY, attachment } });

  for (const text of [
    TEST_REPLY.text,
    TEST_REPLY.officeName,
    TEST_REPLY.authorName,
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
    reply: TEST_REPLY,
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
  const appeal = createTestAppeal({ status: 'answered', reply: TEST_REPLY });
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
