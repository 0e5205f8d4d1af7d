import fc from 'fast-check';

import { getCoordinates, getInitialCamera, getOffset } from './mapCamera';

const SIZE = { width: 320, height: 480 };
const KALININGRAD = { latitude: 54.71, longitude: 20.51 };
const anyPosition = fc.record({
  latitude: fc.integer({ min: 41, max: 78 }),
  // Chukotka lies beyond the antimeridian.
  longitude: fc.integer({ min: 19, max: 191 }).map((value) => (value > 180 ? value - 360 : value)),
});

test('the initial camera shows every position in the country', () => {
  fc.assert(
    fc.property(fc.array(anyPosition, { minLength: 1 }), (positions) => {
      const camera = getInitialCamera(positions, null, SIZE);
      const hiddenOffsets = positions
        .map((position) => getOffset(camera, position))
        .filter(({ x, y }) => !(Math.abs(x) < SIZE.width / 2 && Math.abs(y) < SIZE.height / 2));
      expect(hiddenOffsets).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('the initial camera centres between positions on both sides of the antimeridian', () => {
  const positions = [177, -173].map((longitude) => ({ latitude: 64, longitude }));

  expect(getInitialCamera(positions, null, SIZE).center.longitude).toBeCloseTo(-178);
});

test('the initial camera shows a single position at street level', () => {
  expect(getInitialCamera([KALININGRAD], null, SIZE).zoom).toBe(14);
});

test('the initial camera takes a given centre instead of fitting the positions', () => {
  expect(getInitialCamera([{ latitude: 64, longitude: 177 }], KALININGRAD, SIZE).center).toEqual(
    KALININGRAD,
  );
});

test('getCoordinates inverts getOffset', () => {
  const camera = { center: { latitude: 60, longitude: 90 }, zoom: 3 };

  expect(getCoordinates(camera, getOffset(camera, KALININGRAD))).toEqual({
    latitude: expect.closeTo(KALININGRAD.latitude),
    longitude: expect.closeTo(KALININGRAD.longitude),
  });
});
