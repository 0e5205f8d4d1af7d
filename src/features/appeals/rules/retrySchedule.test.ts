import { getRetryDelayMs, isRetryDue } from './retrySchedule';

test.each([
  [1, 1],
  [2, 5],
  [3, 15],
  [40, 15],
])('getRetryDelayMs after failure %i is %i minutes', (failureCount, expectedMinutes) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedMinutes * 60_000);
});

test('isRetryDue is false before the deadline', () => {
  expect(isRetryDue(1001, 1000)).toBe(false);
});

test('isRetryDue is true at the deadline', () => {
  expect(isRetryDue(1000, 1000)).toBe(true);
});

test('isRetryDue is true after the clock is set back by a day', () => {
  expect(isRetryDue(86_400_000, 0)).toBe(true);
});
