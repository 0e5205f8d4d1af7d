import type { EndedSession } from '@/src/api';
import type { SignInDestination } from '@/src/types/routes/auth';

interface StackRoute {
  key?: string;
  name: string;
  params?: object;
}

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'SignInCode'];

/** Closes the sign-in screens, and opens `destination` unless it is on top or another account's. */
export function getRoutesAfterSignIn(
  routes: readonly StackRoute[],
  accountId: string,
  destination: SignInDestination | undefined,
): StackRoute[] {
  const remainingRoutes = routes.filter(({ name }) => !SIGN_IN_ROUTE_NAMES.includes(name));
  const isOnTop = remainingRoutes.at(-1)?.name === destination?.name;
  if (!destination || isOnTop || (destination.accountId ?? accountId) !== accountId) {
    return remainingRoutes;
  }
  return [...remainingRoutes, { name: destination.name, params: destination.params }];
}

/** Closes the private screens. After an expiry it opens Sign in, which leads back to the top one. */
export function getRoutesAfterSessionEnd(
  routes: readonly StackRoute[],
  privateRouteNames: readonly string[],
  { accountId, reason }: EndedSession,
): StackRoute[] {
  const publicRoutes = routes.filter(({ name }) => !privateRouteNames.includes(name));
  if (reason !== 'expired') {
    return publicRoutes;
  }
  const topRoute = routes.at(-1);
  const destination: SignInDestination | undefined =
    topRoute && privateRouteNames.includes(topRoute.name)
      ? { name: topRoute.name, params: topRoute.params, accountId }
      : undefined;
  return [...publicRoutes, { name: 'SignIn', params: { destination, isSessionExpired: true } }];
}
