export { expect } from '@playwright/test';

export {
  type Account,
  createEmailAddress,
  createServerClient,
  SEED_EMAIL,
  signInOnAnotherPhone,
  signInThroughApi,
} from './accounts';
export type { AppContext } from './AppContext';
export type { AppDriver } from './AppDriver';
export type { FakeDevice } from './FakeDevice';
export { test } from './fixtures';
export { listMail, readSignInCode } from './mail';
export { getSeedOffice } from './offices';
export { defineScenes, defineStaffScenes } from './scenes';
export { openStaffPage } from './staff';
export type { Translate } from './translate';
