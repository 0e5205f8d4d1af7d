import type { Account } from './accounts';
import { AppealDriver } from './AppealDriver';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend<{ appeals: AppealDriver; account: Account }>({
  appeals: ({ page, app, device, t }, provide) =>
    provide(new AppealDriver({ page, app, device, t })),
  // A test that asks for it starts signed in, on the Appeals hub.
  account: async ({ app }, provide) => {
    const account = await app.signIn();
    await app.open('/appeals');
    await provide(account);
  },
});
