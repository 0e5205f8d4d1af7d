import fc from 'fast-check';

import { getReconnectDelayMs } from './reconnectDelay';

test('getReconnectDelayMs doubles with each failure', () => {
  expect([1, 2, 3].map((failureCount) => getReconnectDelayMs(failureCount, 0))).toEqual([
    2000, 4000, 8000,
  ]);
});

test('getReconnectDelayMs stays between a second and a minute', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1 }),
      fc.double({ min: 0, max: 1, noNaN: true }),
      (failureCount, jitter) => {
        const delayMs = getReconnectDelayMs(failureCount, jitter);
        expect(delayMs).toBeGreaterThanOrEqual(1000);
        expect(delayMs).toBeLessThanOrEqual(60_000);
      },
    ),
    { seed: 1 },
  );
});
