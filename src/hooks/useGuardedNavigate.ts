import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootStackParamList, RouteName } from '@/src/types/routes';

import { useSession } from './useSession';

type GuardedNavigate = <Name extends RouteName>(
  name: Name,
  ...rest: undefined extends RootStackParamList[Name]
    ? [params?: RootStackParamList[Name]]
    : [params: RootStackParamList[Name]]
) => void;

/** Returns a `navigate` that sends a guest to Sign in first, and then on to the screen. */
export function useGuardedNavigate(): GuardedNavigate {
  const navigation = useNavigation();
  const { user } = useSession();

  return (name, ...[params]) => {
    if (user) {
      navigation.dispatch(CommonActions.navigate(name, params));
    } else {
      navigation.navigate('SignIn', { destination: { name, params } });
    }
  };
}
