import { screen, waitFor } from '@testing-library/react-native';

import { installFakeApi, pressButton, renderScreens, TEST_USER, typeText } from '@/testing';
import { TEST_TAX_ID } from '@/testing/testInspections';

import { inspectionsScreens } from './inspectionsScreens';

const CREATE_ROUTE = `PUT /me/subscriptions/${TEST_TAX_ID}`;

async function renderSubscriptions() {
  const items: { taxId: string }[] = [];
  const api = installFakeApi({
    'GET /me/subscriptions': () => ({ data: { items: [...items] } }),
    [CREATE_ROUTE]: () => {
      items.push({ taxId: TEST_TAX_ID });
      return {};
    },
  });
  await renderScreens(inspectionsScreens, { name: 'Subscriptions' }, { user: TEST_USER });
  await screen.findByText('No subscriptions yet');
  return api;
}

async function submitTaxId(text: string) {
  await typeText('Tax ID', text);
  await pressButton('Subscribe');
}

test('a tax ID typed in groups is subscribed to', async () => {
  await renderSubscriptions();

  await submitTaxId('0000 000 018');

  expect(await screen.findByText(`Tax ID ${TEST_TAX_ID}`)).toBeVisible();
});

test('a tax ID of nine digits gets an inline error', async () => {
  await renderSubscriptions();

  await submitTaxId('000000001');

  expect(await screen.findByText('Enter 10 or 12 digits.')).toBeVisible();
});

test('a failed subscription keeps the typed tax ID', async () => {
  const api = await renderSubscriptions();
  delete api.handlers[CREATE_ROUTE];

  await submitTaxId(TEST_TAX_ID);

  await waitFor(() => expect(api.requests.at(-1)?.route).toBe(CREATE_ROUTE));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled());
  expect(screen.getByLabelText('Tax ID')).toHaveDisplayValue(TEST_TAX_ID);
});
