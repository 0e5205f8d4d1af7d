import { screen } from '@testing-library/react-native';

import { installFakeApi, pressButton, renderScreens } from '@/testing';
import { createFakeServices } from '@/testing/fakes';
import type { DeviceSettings } from '@/testing/fakes/DeviceState';
import { createTestOffice } from '@/testing/testOffices';

import { officesScreens } from './officesScreens';

const PHONE = '8 (800) 000-12-34 доб. 5';
const OFFICE = createTestOffice({
  phones: [PHONE],
  email: 'office@example.org',
  acceptsBookings: false,
});

async function renderOffice(settings?: Partial<DeviceSettings>, officeId = OFFICE.id) {
  installFakeApi({ 'GET /offices': () => ({ data: { items: [OFFICE] } }) });
  const services = createFakeServices(settings);
  await renderScreens(officesScreens, { name: 'OfficeDetail', params: { officeId } }, { services });
  return services.device.activity;
}

test('a phone is shown as written, and dialled with its extension', async () => {
  const activity = await renderOffice();

  await pressButton(`${PHONE}, Call`);

  expect(activity.openedUrls).toEqual(['tel:+78000001234,5']);
});

test('a device that cannot call copies the phone', async () => {
  const activity = await renderOffice({ hasPhoneApp: false });

  await pressButton(`${PHONE}, Call`);

  expect(activity.copiedTexts).toEqual([PHONE]);
});

test('the e-mail address opens the mail app', async () => {
  const activity = await renderOffice();

  await pressButton('office@example.org, Send an e-mail');

  expect(activity.openedUrls).toEqual(['mailto:office@example.org']);
});

test('with no map app, Route offers to copy the address', async () => {
  const activity = await renderOffice({ installedMapApps: [] });

  await pressButton('Route');
  await pressButton('Copy address');

  expect(activity.copiedTexts).toEqual([OFFICE.address]);
});

test('an office with no schedule says that it takes no bookings', async () => {
  await renderOffice();

  expect(await screen.findByText('This office takes no bookings in the app')).toBeOnTheScreen();
});

test('an office that has left the directory says so', async () => {
  await renderOffice({}, 'removed-office-id');

  expect(await screen.findByText('This office is no longer listed')).toBeOnTheScreen();
});
