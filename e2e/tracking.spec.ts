import type { Page } from '@playwright/test';

import { type AppDriver, expect, test } from './support';
import {
  APPEAL_FIELDS,
  createPdfFile,
  expectSingleAppeal,
  fileAppealThroughApi,
  listFiledAppeals,
} from './support/appeals';
import { answerAppeal } from './support/staffAppeals';

const ANSWER = { text: 'Доводы подтвердились, долг выплачен.', file: createPdfFile('Ответ.pdf') };

async function answerInAnotherTab(page: Page, appealId: string) {
  const staffPage = await page.context().newPage();
  await answerAppeal(staffPage, appealId, ANSWER);
  await staffPage.close();
}

async function openNewAppeal(app: AppDriver) {
  const account = await app.signIn();
  const appeal = await fileAppealThroughApi(account);
  await app.open(`/my-appeals/${appeal.id}`);
  return { account, appeal };
}

test('an answer from the back office arrives with its file, with no refresh', async ({
  page,
  app,
  appeals,
}) => {
  const account = await appeals.openHub();
  await appeals.openForm();
  await appeals.fillForm();
  await appeals.submitForm();
  await appeals.openSubmittedAppeal();
  const { id } = await expectSingleAppeal(account, []);

  await answerInAnotherTab(page, id);

  await expect(page.getByText(ANSWER.text)).toBeVisible();
  await app.getButton('Open Ответ.pdf').click();
  await expect(page.getByRole('dialog', { name: 'Ответ.pdf' })).toBeVisible();
});

test('the bell counts a new notification, which opens its appeal', async ({ app, appeals }) => {
  const account = await appeals.openHub();
  const { registrationNo } = await fileAppealThroughApi(account);

  await app.getButton('Notifications, 1 new').click();
  await app.getButton(/^New, Appeal submitted/).click();

  await expect(app.getHeading(`No. ${registrationNo}`)).toBeVisible();
});

test('a message and a document are added once, also after a lost response', async ({
  page,
  app,
  appeals,
}) => {
  const { account } = await openNewAppeal(app);
  const file = createPdfFile('Справка.pdf');
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.getButton('Add a message or document').click();
  await app.getField('Message').fill('Часть долга выплатили.');
  await appeals.attachFiles([file]);
  await app.getButton('Send').click();
  await page.getByText('did not finish').waitFor();

  await app.getButton('Send').click();

  await expect(page.getByRole('listitem')).toContainText([
    'Submitted',
    'Часть долга выплатили.',
    'Справка.pdf',
  ]);
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await expectSingleAppeal(account, [file]);
});

test('an appeal is withdrawn after a confirmation', async ({ page, app }) => {
  const { account } = await openNewAppeal(app);

  await app.getButton('Withdraw appeal').click();
  await app.getButton('Withdraw').click();

  await expect(page.getByText('You withdrew this appeal')).toBeVisible();
  expect(await listFiledAppeals(account)).toMatchObject([{ status: 'withdrawn' }]);
});

test('an escalation needs only consent, and goes to the higher office', async ({
  page,
  app,
  appeals,
}) => {
  const { account, appeal } = await openNewAppeal(app);
  await answerInAnotherTab(page, appeal.id);

  await app.getButton('Escalate to a higher office').click();
  await page.getByRole('checkbox').check();
  await appeals.submitForm();

  await app.getButton('Copy number').waitFor();
  const [escalation, original] = await listFiledAppeals(account);
  expect(escalation).toMatchObject({
    escalatesAppealId: appeal.id,
    recipientOfficeId: original?.escalationOfficeId,
  });
});

test('the receipt is shared as a PDF named after the appeal', async ({ app, device }) => {
  const { appeal } = await openNewAppeal(app);

  await app.getButton('Share receipt').click();

  await expect
    .poll(() => device.getActivity())
    .toMatchObject({
      sharedFiles: [{ title: `Appeal ${appeal.registrationNo}.pdf`, mimeType: 'application/pdf' }],
    });
});

test('an appeal opens offline after a restart, with its timeline and a downloaded file', async ({
  page,
  app,
  appeals,
  device,
}) => {
  await appeals.openHub();
  await appeals.openForm();
  await appeals.fillForm([createPdfFile('Договор.pdf')]);
  await appeals.submitForm();
  await appeals.openSubmittedAppeal();
  await app.getButton('Open Договор.pdf').click();
  await page.getByRole('dialog', { name: 'Договор.pdf' }).waitFor();
  await device.setOffline(true);

  await app.open(page.url());

  await expect(page.getByText(APPEAL_FIELDS.text)).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText(['Submitted']);
  await app.getButton('Open Договор.pdf').click();
  await expect(page.getByRole('dialog', { name: 'Договор.pdf' })).toBeVisible();
});
