import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { installFakeApi, renderScreens, TEST_USER } from '@/testing';

import { TAX_ID } from '../testing/fixtures';
import { inspectionsScreens } from './inspectionsScreens';

const CREATE_ROUTE = `PUT /me/subscriptions/${TAX_ID}`;

async function renderSubscriptions() {
  const items: { taxId: string }[] = [];
  const api = installFakeApi({
    'GET /me/subscriptions': () => ({ data: { items: [...items] } }),
    [CREATE_ROUTE]: () => {
      items.push({ taxId: TAX_ID });
      return {};
    },
  });
  await renderScreens(inspectionsScreens, { name: 'Subscriptions' }, { user: TEST_USER });
  await screen.findByText('No subscriptions yet');
  return api;
}

function submitTaxId(text: string) {
  fireEvent.changeText(screen.getByLabelText('Tax ID'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
}

test('a tax ID typed in groups is subscribed to', async () => {
  await renderSubscriptions();

  submitTaxId('0000 000 018');

  expect(await screen.findByText(`Tax ID ${TAX_ID}`)).toBeVisible();
});

test('a tax ID of nine digits gets an inline error', async () => {
  await renderSubscriptions();

  submitTaxId('000000001');

  expect(await screen.findByText('Enter 10 or 12 digits.')).toBeVisible();
});

test('a failed subscription keeps the typed tax ID', async () => {
  const api = await renderSubscriptions();
  delete api.handlers[CREATE_ROUTE];

  submitTaxId(TAX_ID);

  await waitFor(() => expect(api.requests.at(-1)?.route).toBe(CREATE_ROUTE));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled());
  expect(screen.getByLabelText('Tax ID')).toHaveDisplayValue(TAX_ID);
});
