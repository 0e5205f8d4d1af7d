import fc from 'fast-check';

import { createTestOffice } from '@/testing/testOffices';

import { formatKilometres, getDistanceKm, sortOfficesByDistance } from './distance';

const MOSCOW = { latitude: 55.7558, longitude: 37.6173 };

test('getDistanceKm gives 633 km from Moscow to Saint Petersburg', () => {
  expect(Math.round(getDistanceKm(MOSCOW, { latitude: 59.9343, longitude: 30.3351 }))).toBe(633);
});

test('getDistanceKm is the same both ways, and at most half the equator', () => {
  const point = fc.record({
    latitude: fc.double({ min: -90, max: 90, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(getDistanceKm(from, to)).toBeCloseTo(getDistanceKm(to, from));
      expect(getDistanceKm(from, to)).toBeLessThan(20_016);
    }),
    { seed: 1 },
  );
});

test('sortOfficesByDistance measures across the 180th meridian', () => {
  const west = createTestOffice({ lat: 65, lng: 170 });
  const east = createTestOffice({ lat: 65, lng: -179 });

  expect(sortOfficesByDistance([west, east], { latitude: 65, longitude: 178 })).toEqual([
    east,
    west,
  ]);
});

test.each([
  [0.004, '0,1'],
  [2.34, '2,3'],
  [633.4, '633'],
])('formatKilometres shows %d as %s', (distanceKm, expected) => {
  expect(formatKilometres(distanceKm, 'ru')).toBe(expected);
});
