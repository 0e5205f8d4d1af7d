import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from './useDebouncedValue';

test('useDebouncedValue skips values that change within the delay', () => {
  const { result, rerender } = renderHook((value: string) => useDebouncedValue(value, 300), {
    initialProps: '',
  });

  const results = ['о', 'ом', 'омс', 'омс'].map((value) => {
    rerender(value);
    act(() => jest.advanceTimersByTime(200));
    return result.current[0];
  });

  expect(results).toEqual(['', '', '', 'омс']);
});
