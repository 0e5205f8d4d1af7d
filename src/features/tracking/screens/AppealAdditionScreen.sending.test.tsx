import { act, screen } from '@testing-library/react-native';

import {
  createProblem,
  type FakeRequest,
  type FakeResponse,
  pressButton,
  TEST_USER,
} from '@/testing';
import {
  attachFiles,
  MESSAGE_TEXT,
  openAdditionForm,
  typeMessage,
} from '@/testing/appeals/openAdditionForm';
import { createTestEvent, renderAppealDetail } from '@/testing/appeals/renderTrackingScreens';

import { countAdditionDrafts } from '../storage/additionDraftStore';

const MESSAGE_ROUTE = 'POST /appeals/:id/messages';
const UPLOAD_ROUTE = 'POST /appeals/:id/attachments';

function getFormField({ body }: FakeRequest, name: string) {
  return (body as FormData).getAll(name)[0];
}

function acceptMessage() {
  return { status: 201, data: createTestEvent() };
}

function acceptUpload(request: FakeRequest) {
  return { status: 201, data: { id: getFormField(request, 'id') } };
}

/** Sends a message whose request gets `response` once `finishRequest` is called. */
async function startSending(response: FakeResponse) {
  const context = await openAdditionForm();
  let resolveResponse: (response: FakeResponse) => void;
  context.handlers[MESSAGE_ROUTE] = () => new Promise((resolve) => (resolveResponse = resolve));
  await typeMessage(MESSAGE_TEXT);
  await pressButton('Send');
  await screen.findByText('Sending your addition');
  return { ...context, finishRequest: () => resolveResponse(response) };
}

function waitUntilFormCloses() {
  return screen.findByText('What happens next');
}

test('a sent addition leaves no draft and no local file', async () => {
  const { handlers, services } = await openAdditionForm();
  handlers[MESSAGE_ROUTE] = acceptMessage;
  handlers[UPLOAD_ROUTE] = acceptUpload;
  await typeMessage(MESSAGE_TEXT);
  await attachFiles(services, ['Справка.pdf']);

  await pressButton('Send');

  await waitUntilFormCloses();
  expect(await countAdditionDrafts(TEST_USER.id)).toBe(0);
  expect(await services.fileStorage.listFiles('durable/accounts')).toEqual([]);
});

test('a message that failed is sent with the same id after a restart', async () => {
  const { appeal, listRequests } = await openAdditionForm();
  await typeMessage(MESSAGE_TEXT);
  await pressButton('Send');
  await screen.findByText(/did not finish/);
  screen.unmount();
  await renderAppealDetail(appeal);

  await pressButton('Show the addition');
  await pressButton('Send');

  await screen.findByText(/did not finish/);
  const [firstRequest, secondRequest] = listRequests('/messages');
  expect(firstRequest?.body).toMatchObject({ text: MESSAGE_TEXT });
  expect(secondRequest).toEqual(firstRequest);
});

test('a message that was edited after a failure is sent with the same id', async () => {
  const { listMessageIds } = await openAdditionForm();
  await typeMessage(MESSAGE_TEXT);
  await pressButton('Send');
  await screen.findByText(/stays here as a draft/);

  await typeMessage('Долг выплатили полностью.');
  await pressButton('Send');

  await screen.findByText(/stays here as a draft/);
  const [firstId, secondId] = listMessageIds();
  expect(secondId).toBe(firstId);
});

test('the edit of a message that arrived gets a new id after a notice', async () => {
  const { handlers, listMessageIds } = await openAdditionForm();
  handlers[MESSAGE_ROUTE] = () => createProblem(409, 'idempotency_conflict');
  await typeMessage(MESSAGE_TEXT);
  await pressButton('Send');
  await screen.findByText(/received this message before you edited it/);
  handlers[MESSAGE_ROUTE] = acceptMessage;

  await pressButton('Send');

  await waitUntilFormCloses();
  expect(new Set(listMessageIds()).size).toBe(2);
});

test('a failure after the form has closed is reported', async () => {
  const { finishRequest } = await startSending(createProblem(500, 'internal_error'));
  await pressButton('Back');

  finishRequest();

  expect(await screen.findByText(/2027-0000001 was not sent/)).toBeOnTheScreen();
});

test('a success does not close a screen that covers the form', async () => {
  const { finishRequest, navigation } = await startSending(acceptMessage());
  await act(async () => navigation.navigate('MyAppeals'));

  finishRequest();

  await screen.findByText('Added to the appeal');
  expect(navigation.getCurrentRoute()?.name).toBe('MyAppeals');
});

test('a retry sends only the files that did not arrive', async () => {
  const { handlers, listRequests, services } = await openAdditionForm();
  handlers[UPLOAD_ROUTE] = (request) =>
    getFormField(request, 'fileName') === 'a.pdf'
      ? acceptUpload(request)
      : createProblem(500, 'internal_error');
  await attachFiles(services, ['a.pdf', 'b.pdf']);
  await pressButton('Send');
  await screen.findByText(/did not finish/);
  handlers[UPLOAD_ROUTE] = acceptUpload;

  await pressButton('Send');

  await waitUntilFormCloses();
  const fileNames = listRequests('/attachments').map((request) =>
    getFormField(request, 'fileName'),
  );
  expect(fileNames).toEqual(['a.pdf', 'b.pdf', 'b.pdf']);
});

test('the text stays when an officer closes the appeal first', async () => {
  const { appeal, handlers } = await openAdditionForm();
  await typeMessage(MESSAGE_TEXT);
  appeal.status = 'answered';
  handlers[MESSAGE_ROUTE] = () => createProblem(409, 'appeal_closed');

  await pressButton('Send');

  await screen.findByText(/copy the text into a new appeal/);
  expect(screen.getByDisplayValue(MESSAGE_TEXT)).toBeOnTheScreen();
});
