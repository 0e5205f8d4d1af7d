export { expect } from '@playwright/test';

export { type Account, createEmailAddress, createServerClient, signInThroughApi } from './accounts';
export type { AppDriver } from './AppDriver';
export type { FakeDevice } from './FakeDevice';
export { test } from './fixtures';
export { listMail, readSignInCode } from './mail';
export { defineScenes } from './scenes';
export type { Translate } from './translate';
