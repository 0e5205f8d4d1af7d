import { fireEvent, screen } from '@testing-library/react-native';

import { readStoredSession } from '@/src/api';
import type { ScreenDefinition } from '@/src/types/routes';
import {
  createProblem,
  installFakeApi,
  pressButton,
  renderScreens,
  TEST_TOKEN,
  TEST_USER,
} from '@/testing';

import { authScreens } from '..';

const SESSION = { token: TEST_TOKEN, user: TEST_USER };
const EmptyScreen = () => null;
const destinationScreen: ScreenDefinition = {
  name: 'Account',
  component: EmptyScreen,
  titleKey: 'account:title',
  requiresSignIn: true,
};

function renderCodeScreen() {
  const params = { email: TEST_USER.email, resendAtMs: 0, destination: { name: 'Account' } };
  return renderScreens([...authScreens, destinationScreen], { name: 'SignInCode', params });
}

function getCodeField() {
  return screen.getByLabelText('Code from the e-mail');
}

test('a code pasted as "012 345" is submitted at once as 012345', async () => {
  const { requests } = installFakeApi({ 'POST /auth/verify': () => ({ data: SESSION }) });
  await renderCodeScreen();

  fireEvent.changeText(getCodeField(), '012 345');

  await screen.findByRole('heading', { name: 'Account' });
  expect(requests).toMatchObject([{ body: { code: '012345' } }]);
});

test('an accepted code puts the session in secure storage', async () => {
  installFakeApi({ 'POST /auth/verify': () => ({ data: SESSION }) });
  const { services } = await renderCodeScreen();

  fireEvent.changeText(getCodeField(), '012345');

  await screen.findByRole('heading', { name: 'Account' });
  expect(await readStoredSession(services.secureStorage)).toEqual(SESSION);
});

test('an incorrect code is cleared for the next attempt', async () => {
  installFakeApi({ 'POST /auth/verify': () => createProblem(422, 'code_incorrect') });
  await renderCodeScreen();

  fireEvent.changeText(getCodeField(), '012345');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Incorrect code/);
  expect(getCodeField()).toHaveDisplayValue('');
});

test('a network failure keeps the code, so that Confirm submits it again', async () => {
  await renderCodeScreen();
  fireEvent.changeText(getCodeField(), '012345');
  await screen.findByText(/internet connection/);

  installFakeApi({ 'POST /auth/verify': () => ({ data: SESSION }) });
  await pressButton('Confirm');

  expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});

test('asking for a new code restarts the countdown', async () => {
  const challenge = { expiresInSec: 600, resendAfterSec: 60 };
  installFakeApi({ 'POST /auth/code': () => ({ status: 202, data: challenge }) });
  await renderCodeScreen();

  await pressButton('Send a new code');

  await screen.findByText('New code sent');
  expect(screen.getByRole('button', { name: /^New code in \d+ s$/ })).toBeDisabled();
});
