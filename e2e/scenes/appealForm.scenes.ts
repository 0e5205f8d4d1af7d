import { readFileSync } from 'node:fs';

import type { AppealType } from '@/src/api/generated/sdk';

import { type AppContext, defineScenes } from '../support';
import { AppealDriver } from '../support/AppealDriver';
import { createPdfFile } from '../support/appeals';

const PICTURE = {
  name: 'Снимок.png',
  mimeType: 'image/png',
  buffer: readFileSync('assets/icon.png'),
};
const FILES = [createPdfFile('Трудовой договор №14 (копия).pdf'), PICTURE];

async function openForm(context: AppContext, type?: AppealType) {
  const appeals = new AppealDriver(context);
  await context.app.signIn();
  await context.app.open('/appeals');
  await appeals.openForm(type);
  return appeals;
}

async function fillForm(context: AppContext) {
  const appeals = await openForm(context);
  await appeals.fillForm(FILES);
  return appeals;
}

defineScenes('appeal-form', {
  async empty(context) {
    await openForm(context);
  },
  async extremism(context) {
    await openForm(context, 'extremism');
  },
  async incomplete(context) {
    await openForm(context, 'serviceFamily');
    await context.app.getButton(context.t('appealForm:submit.label')).scrollIntoViewIfNeeded();
  },
  async errors(context) {
    const { app, t } = context;
    const appeals = await openForm(context, 'entrepreneur');
    await appeals.attachFiles([
      ...FILES,
      { ...createPdfFile('Акт.pdf'), buffer: Buffer.from('<html>') },
    ]);
    await app.getField(t('appealForm:fields.companyName')).focus();
    await app.getField(t('appealForm:fields.taxId')).fill('020000000');
  },
  async filled(context) {
    await fillForm(context);
  },
  async 'disk-full'(context) {
    const { page, app, device, t } = context;
    await openForm(context);
    await device.configure({ isDiskFull: true });
    await device.pickFiles(app.getButton(t('attachments:sources.files.label')), [PICTURE]);
    await page
      .getByText(t('attachments:rejections.diskFull', { fileName: PICTURE.name }))
      .scrollIntoViewIfNeeded();
  },
  async 'draft-not-saved'(context) {
    const { page, app, t } = context;
    await openForm(context);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('storage quota exceeded');
      };
    });
    await app.getField(t('appealForm:fields.text')).fill('Прошу провести проверку.');
    await page.getByText(t('appealForm:saveFailure.title')).waitFor();
  },
  async regions(context) {
    await (await openForm(context)).openPicker('recipientOfficeId');
    await context.page.getByRole('radio').first().waitFor();
  },
  async offices(context) {
    await (await fillForm(context)).openPicker('recipientOfficeId');
    await context.page.getByRole('radio', { checked: true }).waitFor();
  },
  async 'offices-offline'(context) {
    await context.device.setOffline(true);
    await (await openForm(context)).openPicker('recipientOfficeId');
    await context.app.getHeading(context.t('common:noConnection')).waitFor();
  },
  async topics(context) {
    await (await openForm(context, 'minors')).openPicker('topic');
    await context.page.getByRole('radio', { checked: true }).waitFor();
  },
  async consent(context) {
    await openForm(context);
    await context.app.getButton(context.t('appealForm:consent.read')).click();
    await context.page.getByRole('dialog').waitFor();
  },
  async preview(context) {
    await (await openForm(context)).attachFiles([PICTURE]);
    await context.app.getButton(context.t('attachments:open', { fileName: PICTURE.name })).click();
    await context.page.getByRole('dialog').getByRole('img', { name: PICTURE.name }).waitFor();
  },
});

defineScenes('appeal-confirmation', {
  async submitted(context) {
    await (await fillForm(context)).submitForm();
    await context.app.getButton(context.t('appeals:confirmation.copyNumber')).waitFor();
  },
  async uploading(context) {
    const appeals = await fillForm(context);
    await context.app.stallRequests('/appeals/');
    await context.page.route('**/attachments', (route) => route.continue(), { times: 1 });
    await Promise.all([context.page.waitForResponse('**/attachments'), appeals.submitForm()]);
  },
  async offline(context) {
    const appeals = await fillForm(context);
    await context.device.setOffline(true);
    await appeals.submitForm();
    await context.app.getButton(context.t('appeals:outbox.sendNow')).waitFor();
  },
  async refused(context) {
    const appeals = await fillForm(context);
    await context.app.failRequests('/appeals/', 429, 'upload_quota_exceeded');
    await appeals.submitForm();
    await context.app.getButton(context.t('appeals:outbox.edit')).waitFor();
  },
});
