import { screen } from '@testing-library/react-native';

import { installFakeApi, pressButton, pressControl, TEST_USER } from '@/testing';
import { installAppealsApi, renderAppealScreens } from '@/testing/appeals/renderAppealScreens';
import { createTestAppeal, createTestValues } from '@/testing/appeals/testAppeals';

import type { DraftContent } from '../storage/localAppeal';
import { recordRefusal, saveDraft, submitDraft } from '../storage/transitions';

const CONTENT: DraftContent = { id: 'appeal-id', type: 'general', values: createTestValues() };

async function openWithRefusedAppeal() {
  await submitDraft(TEST_USER.id, CONTENT);
  await recordRefusal(TEST_USER.id, CONTENT.id, {
    code: 'validation_failed',
    fieldNames: ['email'],
  });
  await renderAppealScreens('MyAppeals');
}

beforeEach(() => installAppealsApi());

test('offers a new appeal when there are none', async () => {
  await renderAppealScreens('MyAppeals');

  expect(await screen.findByText('You have no appeals yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New appeal' })).toBeOnTheScreen();
});

test('shows "No connection" and not an empty list when nothing is cached', async () => {
  installFakeApi();

  await renderAppealScreens('MyAppeals');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test.each([
  ['Answer due by 12 April 2027', { isOverdue: false }],
  ['Overdue: was due by 12 April 2027', { isOverdue: true }],
])('a card says "%s"', async (expectedText, overrides) => {
  installAppealsApi([createTestAppeal(overrides)]);

  await renderAppealScreens('MyAppeals');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('filters the cached list when offline', async () => {
  installAppealsApi([
    createTestAppeal({ status: 'inReview' }),
    createTestAppeal({ status: 'answered' }),
  ]);
  await renderAppealScreens('MyAppeals');
  await screen.findByText('In review');
  installFakeApi();

  await pressControl('radio', 'Closed');

  expect(await screen.findByText('Answered')).toBeOnTheScreen();
  expect(screen.queryByText('In review')).toBeNull();
});

test('lists an appeal once when it is on two pages', async () => {
  const firstAppeal = createTestAppeal({ registrationNo: '1' });
  const pages = [[firstAppeal], [firstAppeal, createTestAppeal({ registrationNo: '2' })]];
  installAppealsApi().handlers['GET /appeals'] = ({ query }) => {
    const page = Number(query.page);
    return { data: { items: pages[page - 1], page, hasMore: page === 1 } };
  };
  await renderAppealScreens('MyAppeals');

  await pressButton('Show more');
  await screen.findByText('No. 2');

  expect(screen.getAllByText('No. 1')).toHaveLength(1);
});

test('lists an appeal once when the server holds it and its response was lost', async () => {
  delete installAppealsApi([createTestAppeal({ id: CONTENT.id })]).handlers['POST /appeals'];
  await submitDraft(TEST_USER.id, CONTENT);

  await renderAppealScreens('MyAppeals');
  await screen.findByText('Submitted');

  expect(screen.getAllByText(CONTENT.values.text)).toHaveLength(1);
});

test('lists an appeal that is filed while the first page is loading', async () => {
  const { handlers } = installAppealsApi();
  const { 'GET /appeals': listAppeals, 'POST /appeals': fileAppeal } = handlers;
  const firstListRequest = new Promise<void>((resolve) => {
    handlers['GET /appeals'] = () => {
      handlers['GET /appeals'] = listAppeals!;
      resolve();
      return new Promise(() => undefined);
    };
  });
  handlers['POST /appeals'] = (request) => firstListRequest.then(() => fileAppeal!(request));
  await submitDraft(TEST_USER.id, CONTENT);

  await renderAppealScreens('MyAppeals');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('sends a waiting appeal when "Try now" is pressed', async () => {
  installFakeApi();
  await submitDraft(TEST_USER.id, CONTENT);
  await renderAppealScreens('MyAppeals');
  await screen.findByText('Waiting for network');
  installAppealsApi();

  await pressButton('Try now');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('resumes a draft', async () => {
  await saveDraft(TEST_USER.id, CONTENT);
  await renderAppealScreens('MyAppeals');

  await pressButton('Continue');

  expect(await screen.findByLabelText('Appeal text')).toHaveDisplayValue(CONTENT.values.text);
});

test('deletes a draft after a confirmation', async () => {
  await saveDraft(TEST_USER.id, CONTENT);
  await renderAppealScreens('MyAppeals');

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText('You have no appeals yet')).toBeOnTheScreen();
});

test('shows the reason for a refusal and the field that it names', async () => {
  await openWithRefusedAppeal();

  expect(
    await screen.findByText(/Some details were not accepted.*Check: E-mail/s),
  ).toBeOnTheScreen();
});

test('sends a refused appeal again', async () => {
  await openWithRefusedAppeal();

  await pressButton('Send again');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('opens a refused appeal as a filled-in draft', async () => {
  await openWithRefusedAppeal();

  await pressButton('Edit');

  expect(await screen.findByLabelText('Appeal text')).toHaveDisplayValue(CONTENT.values.text);
});
