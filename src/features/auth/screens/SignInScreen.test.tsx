import { screen, waitFor } from '@testing-library/react-native';

import { createProblem, installFakeApi, pressButton, renderScreens, typeText } from '@/testing';

import { authScreens } from '..';
import { readPendingSignIn } from '../storage/pendingSignIn';

const sendCode = () => ({ status: 202, data: { expiresInSec: 600, resendAfterSec: 60 } });

async function submitEmail(email: string) {
  await renderScreens(authScreens, { name: 'SignIn' });
  await typeText('E-mail', email);
  await pressButton('Get a code');
}

test('the code is requested for the normalized address, in the language of the app', async () => {
  const { requests } = installFakeApi({ 'POST /auth/code': sendCode });

  await submitEmail(' Ivan.Petrov@Example.org ');

  await screen.findByLabelText('Code from the e-mail');
  expect(requests).toMatchObject([{ body: { email: 'ivan.petrov@example.org', language: 'en' } }]);
});

test('an invalid address gets an inline error and sends nothing', async () => {
  const { requests } = installFakeApi();

  await submitEmail('ivan@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter one address/);
  expect(requests).toEqual([]);
});

test('a refused request is explained and keeps the address', async () => {
  installFakeApi({ 'POST /auth/code': () => createProblem(429, 'rate_limited') });

  await submitEmail('ivan@example.org');

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ivan@example.org');
});

test('going back from the code screen deletes the pending sign-in', async () => {
  installFakeApi({ 'POST /auth/code': sendCode });
  await submitEmail('ivan@example.org');

  await pressButton('Back');

  await waitFor(async () => expect(await readPendingSignIn()).toBeNull());
});
