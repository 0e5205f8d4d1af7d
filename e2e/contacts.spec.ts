import { expect, getSeedOffice, test } from './support';

test('Acceptance check 5: "Near me" sorts by distance, and Route offers the map apps', async ({
  page,
  app,
  device,
}) => {
  await device.configure({
    locationPermission: 'granted',
    position: { latitude: 56.83, longitude: 60.58 },
    installedMapApps: ['yandexMaps', 'twoGis'],
  });
  await app.open();
  await app.getTab('Contacts').click();

  await page.getByRole('switch', { name: 'Near me' }).click();

  const distanceLabels = page.getByText(/^[\d.,]+\skm$/);
  await expect(distanceLabels.first()).toHaveText('0.7 km');
  const distances = (await distanceLabels.allTextContents()).map((text) =>
    parseFloat(text.replace(',', '')),
  );
  expect(distances.length).toBeGreaterThan(5);
  expect(distances).toEqual([...distances].sort((left, right) => left - right));

  await distanceLabels.first().click();
  await app.getButton('Route').click();

  await expect(page.getByRole('dialog').getByText(/Maps|GIS|Navigator/)).toHaveText([
    'Yandex Maps',
    '2GIS',
  ]);
  await app.getButton('2GIS').click();
  await expect
    .poll(() => device.getActivity())
    .toMatchObject({ openedUrls: ['dgis://2gis.ru/routeSearch/rsType/car/to/60.5872,56.8351'] });
});

test('after an offline restart, an office can be found and called', async ({
  page,
  app,
  device,
}) => {
  await app.open('/contacts');
  await expect.poll(async () => (await device.listFilePaths()).join()).toContain('pinned');
  await device.setOffline(true);
  await app.open('/contacts');

  await page.getByRole('searchbox').fill('прокуратура ГЕНЕРАЛЬНАЯ');
  await app.getButton(/Генеральная прокуратура/).click();
  await app.getButton('8 (800) 000-12-34 доб. 5, Call').click();

  await expect
    .poll(() => device.getActivity())
    .toMatchObject({ openedUrls: ['tel:+78000001234,5'] });
});

test('a cluster on the map splits into its offices', async ({ page, app }) => {
  await app.open('/contacts');
  await page.getByRole('searchbox').fill('край');
  await app.getButton('Map').click();

  await app.getButton('2 offices').first().click();

  await expect(app.getButton(/прокуратура/i)).toHaveCount(2);
});

test('a guest who writes to an office signs in, and finds it selected', async ({ app }) => {
  const office = await getSeedOffice('G77');
  await app.open(`/offices/${office.id}`);

  await app.getButton(/^Write to this office/).click();
  await app.completeSignIn();

  await expect(app.getButton(new RegExp(`: ${office.name}$`))).toBeVisible();
});
