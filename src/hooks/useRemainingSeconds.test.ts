import { act, renderHook } from '@testing-library/react-native';

import { useRemainingSeconds } from './useRemainingSeconds';

beforeEach(() => jest.setSystemTime(0));

test('time that passes while timers are stopped counts towards the deadline', () => {
  const { result } = renderHook(() => useRemainingSeconds(60_000));

  jest.setSystemTime(44_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(15);
});
