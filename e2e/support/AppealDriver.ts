import type { AppealType } from '@/src/api/generated/sdk';

import type { Account } from './accounts';
import type { AppContext } from './AppContext';
import { APPEAL_FIELDS, RECIPIENT, type TestFile } from './appeals';

/** Files an appeal as a person does, by roles and labels alone. */
export class AppealDriver {
  private readonly context: AppContext;

  constructor(context: AppContext) {
    this.context = context;
  }

  /** Signs in as a new person, and launches the app on the Appeals hub. */
  async openHub(): Promise<Account> {
    const { app } = this.context;
    const account = await app.signIn();
    await app.open('/appeals');
    return account;
  }

  /** Starts on the Appeals hub. */
  async openForm(type: AppealType = 'general'): Promise<void> {
    const { app, t } = this.context;
    await app.getButton(t(`appeals:types.${type}.title`)).click();
    await app.getField(t('appealForm:fields.text')).waitFor();
  }

  async openPicker(name: 'recipientOfficeId' | 'topic'): Promise<void> {
    const { app, t } = this.context;
    await app.getButton(new RegExp(`^${t(`appealForm:fields.${name}`)}:`)).click();
  }

  /** Fills in the fields that a general appeal requires. */
  async fillForm(files: TestFile[] = []): Promise<void> {
    const { page, app, t } = this.context;
    await this.openPicker('recipientOfficeId');
    await page.getByRole('radio', { name: RECIPIENT.region, exact: true }).click();
    await page.getByRole('radio', { name: RECIPIENT.name }).click();
    await this.openPicker('topic');
    const topicSheet = page.getByRole('dialog', { name: t('appealForm:fields.topic') });
    await topicSheet.getByRole('radio').last().click();
    await topicSheet.waitFor({ state: 'hidden' });
    for (const name of ['text', 'surname', 'givenName', 'postalAddress'] as const) {
      await app.getField(t(`appealForm:fields.${name}`)).fill(APPEAL_FIELDS[name]);
    }
    if (files.length > 0) {
      await this.attachFiles(files);
    }
    await page.getByRole('checkbox', { name: t('appealForm:consent.label') }).check();
  }

  async attachFiles(files: TestFile[]): Promise<void> {
    const { app, device, t } = this.context;
    await device.pickFiles(app.getButton(t('attachments:sources.files.label')), files);
    await app.getButton(t('attachments:open', { fileName: files[0]?.name })).waitFor();
  }

  async submitForm(): Promise<void> {
    const { app, t } = this.context;
    await app.getButton(t('appealForm:submit.label')).click();
    await app.getButton(t('appeals:list.open')).waitFor();
  }

  /** Goes from the confirmation through My Appeals to the account's only appeal. */
  async openSubmittedAppeal(): Promise<void> {
    const { page, app, t } = this.context;
    await app.getButton(t('appeals:list.open')).click();
    await app.getButton(/\d{4}-\d{7}/).click();
    await page.getByRole('listitem').waitFor();
  }
}
