import { readPendingSignIn, writePendingSignIn } from './pendingSignIn';

test('a sign-in whose code has expired is not resumed', async () => {
  await writePendingSignIn({ email: 'ivan@example.org', resendAtMs: 0, expiresAtMs: Date.now() });

  expect(await readPendingSignIn()).toBeNull();
});
