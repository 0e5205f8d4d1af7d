export { expect } from '@playwright/test';

export { type Account, createEmailAddress, createServerClient, signInThroughApi } from './accounts';
export type { AppDriver } from './AppDriver';
export type { FakeDevice } from './FakeDevice';
export { test } from './fixtures';
export { listMail, readSignInCode } from './mail';
export { defineScenes, defineStaffScenes } from './scenes';
export { openStaffPage } from './staff';
export type { Translate } from './translate';
