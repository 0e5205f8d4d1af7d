import { act, renderHook } from '@testing-library/react-native';

import { useRemainingSeconds } from './useRemainingSeconds';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('time that passes while timers are stopped counts towards the deadline', () => {
  const { result } = renderHook(() => useRemainingSeconds(60_000));

  jest.setSystemTime(44_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(15);
});
