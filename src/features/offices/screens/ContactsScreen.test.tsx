import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Services } from '@/src/services';
import { installFakeApi, pressControl, renderScreens } from '@/testing';
import { createFakeServices } from '@/testing/fakes';
import { createTestOffice } from '@/testing/testOffices';

import { ContactsScreen } from './ContactsScreen';
import { officesScreens } from './officesScreens';

const NEAR = createTestOffice({
  name: 'Ближняя прокуратура',
  region: 'Южный край',
  lat: 55.8,
  lng: 37.6,
});
const FAR = createTestOffice({
  name: 'Дальняя прокуратура',
  region: 'Озёрная область',
  lat: 60,
  lng: 30,
});

async function renderContacts(services?: Partial<Services>) {
  const { requests } = installFakeApi({ 'GET /offices': () => ({ data: { items: [NEAR, FAR] } }) });
  const contacts = {
    name: 'Contacts',
    component: ContactsScreen,
    titleKey: 'common:appName',
  } as const;
  await renderScreens([contacts, ...officesScreens], { name: 'Contacts' }, { services });
  await screen.findByText(NEAR.name);
  return requests;
}

function listShownNames() {
  return screen.getAllByText(/прокуратура$/).map((text) => text.props.children);
}

test('a search ignores case, ё and word order', async () => {
  await renderContacts();

  fireEvent.changeText(screen.getByRole('searchbox'), 'ОЗЕРНАЯ дальн');

  expect(listShownNames()).toEqual([FAR.name]);
});

test('the region filter keeps that region’s offices', async () => {
  await renderContacts();

  await pressControl('button', 'Region');
  await pressControl('radio', NEAR.region);

  expect(listShownNames()).toEqual([NEAR.name]);
});

test('a search with no match offers the whole directory', async () => {
  await renderContacts();
  fireEvent.changeText(screen.getByRole('searchbox'), 'несуществующая');

  await pressControl('button', 'Show all offices');

  expect(listShownNames()).toEqual([FAR.name, NEAR.name]);
});

test('"Near me" sorts by distance with no request', async () => {
  const requests = await renderContacts();

  await pressControl('switch', 'Near me');

  await screen.findByText('5 km');
  expect(listShownNames()).toEqual([NEAR.name, FAR.name]);
  expect(requests).toHaveLength(1);
});

test('a denied prompt hides "Near me" and keeps the order by region', async () => {
  await renderContacts(createFakeServices({ permissionPromptAnswer: 'denied' }));

  await pressControl('switch', 'Near me');

  await waitFor(() => expect(screen.queryByRole('switch')).not.toBeOnTheScreen());
  expect(listShownNames()).toEqual([FAR.name, NEAR.name]);
});

test('a phone with location switched off says so', async () => {
  await renderContacts(createFakeServices({ position: null }));

  await pressControl('switch', 'Near me');

  expect(await screen.findByText(/Could not find where you are/)).toBeOnTheScreen();
});

test('a marker leads to its office', async () => {
  await renderContacts();

  await pressControl('button', 'Map');
  await pressControl('button', FAR.name);
  await pressControl('button', /Озёрная область/);

  expect(await screen.findByRole('heading', { name: FAR.name })).toBeOnTheScreen();
});

test('a build with no map has no map toggle', async () => {
  await renderContacts({ MapView: null });

  expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
});
