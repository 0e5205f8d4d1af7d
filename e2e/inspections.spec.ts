import { expect, test } from './support';

const BAKERY = { name: /Тёплый колос/, taxId: '0077001007' };

test('Acceptance check 11: a name with no matches suggests broadening the filters', async ({
  page,
  app,
}) => {
  await app.open();
  await app.getTab('Register').click();

  await page.getByRole('searchbox').fill('Несуществующая фирма');

  await expect(page.getByText('Try broadening the filters')).toBeVisible();
});

test('an abbreviation finds the inspections published under the full name', async ({
  page,
  app,
}) => {
  await app.open('/register');

  await page.getByRole('searchbox').fill('ао мзтп');

  await expect(app.getHeading('Latest in the register')).toBeHidden();
  await expect(app.getButton(/Малахитовский завод/).first()).toBeVisible();
  await expect(app.getButton(BAKERY.name)).toHaveCount(0);
});

test('the type filter keeps only preventive measures', async ({ page, app }) => {
  await app.open('/register');
  await page.getByText('Inspection', { exact: true }).first().waitFor();

  await app.getButton('Type').click();
  await page.getByRole('radio', { name: 'Preventive measure' }).click();

  await expect(page.getByText('Inspection', { exact: true })).toHaveCount(0);
  await expect(app.getButton(/Предостережение объявлено/).first()).toBeVisible();
});

test('the consolidated plan narrows to officials', async ({ page, app }) => {
  await app.open('/register');
  await app.getButton(/^Consolidated plan/).click();

  await app.getButton('Who is inspected').click();
  await page.getByRole('radio', { name: 'Officials' }).click();

  await expect(app.getButton(BAKERY.name)).toHaveCount(0);
  await expect(app.getButton(/Глава Верхнелугового/).first()).toBeVisible();
});

test('one tap on an inspection opens the direct line, filled in', async ({ page, app }) => {
  await app.signIn();
  await app.open(`/register/tax-id/${BAKERY.taxId}`);
  await app.getButton(BAKERY.name).first().click();
  const registryNo = await page.getByText(/^\d{20}$/).innerText();

  await app.getButton('Write to the direct line').click();

  await expect(app.getField(/^Company name/)).toHaveValue(BAKERY.name);
  await expect(app.getField(/^Tax ID/)).toHaveValue(BAKERY.taxId);
  await expect(page.getByText(registryNo).filter({ visible: true })).toBeVisible();
});

test('a guest signs in and subscribes to a tax ID that has no results', async ({ page, app }) => {
  await app.open('/register');
  await page.getByRole('searchbox').fill('ИНН 0000 000 018');
  await app.getButton('Subscribe').click();

  await app.completeSignIn();
  await expect(app.getField('Tax ID')).toHaveValue('0000000018');
  await app.getButton('Subscribe').click();

  await expect(app.getButton('Unsubscribe from tax ID 0000000018')).toBeVisible();
});

test('a recent search opens its inspection after a restart with no network', async ({
  page,
  app,
  device,
}) => {
  await app.open('/register');
  await page.getByRole('searchbox').fill('теплый колос');
  await page.getByRole('searchbox').press('Enter');
  await app.getButton(BAKERY.name).first().click();
  await app.getHeading('Details').waitFor();

  await device.setOffline(true);
  await app.open('/register');
  await app.getButton('теплый колос').click();
  await app.getButton(BAKERY.name).last().click();

  await expect(app.getHeading(BAKERY.name)).toBeVisible();
});
