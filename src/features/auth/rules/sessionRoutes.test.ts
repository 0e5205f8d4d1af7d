import { getRoutesAfterSessionEnd, getRoutesAfterSignIn } from './sessionRoutes';

const TABS = { name: 'Tabs' };
const SIGN_IN_STACK = [TABS, { name: 'SignIn' }, { name: 'SignInCode' }];
const FORM = { name: 'AppealForm', params: { type: 'general' } };

test('signing in with no destination returns to the previous screen', () => {
  expect(getRoutesAfterSignIn(SIGN_IN_STACK, 'first', undefined)).toEqual([TABS]);
});

test('signing in replaces the sign-in screens with the destination', () => {
  expect(getRoutesAfterSignIn(SIGN_IN_STACK, 'first', FORM)).toEqual([TABS, FORM]);
});

test("signing in does not open another account's destination", () => {
  const destination = { ...FORM, accountId: 'first' };

  expect(getRoutesAfterSignIn(SIGN_IN_STACK, 'second', destination)).toEqual([TABS]);
});

test('signing out closes only the private screens', () => {
  const routes = [TABS, FORM, { name: 'About' }];

  expect(
    getRoutesAfterSessionEnd(routes, [FORM.name], { accountId: 'first', reason: 'signedOut' }),
  ).toEqual([TABS, { name: 'About' }]);
});

test('an expiry opens Sign in with the closed screen as its destination', () => {
  const destination = { ...FORM, accountId: 'first' };

  expect(
    getRoutesAfterSessionEnd([TABS, FORM], [FORM.name], { accountId: 'first', reason: 'expired' }),
  ).toEqual([TABS, { name: 'SignIn', params: { destination, isSessionExpired: true } }]);
});

test('a destination that is already on top is not opened twice', () => {
  const routes = [{ name: 'Tabs' }, { name: 'QuizResult' }];

  expect(
    getRoutesAfterSignIn([...routes, { name: 'SignIn' }], 'account', { name: 'QuizResult' }),
  ).toEqual(routes);
});
