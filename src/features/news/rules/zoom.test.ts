import * as fc from 'fast-check';

import { clampZoom, NO_ZOOM, scaleZoom } from './zoom';

const FRAME = { width: 400, height: 800 };

test('scaleZoom keeps the part of the photo at the focus in position', () => {
  const coordinate = fc.integer({ min: -400, max: 400 });
  const factor = fc.double({ min: 0.1, max: 10, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, factor, (x, focusX, scaleFactor) => {
      const zoom = scaleZoom({ scale: 2, x, y: 0 }, scaleFactor, { x: focusX, y: 0 });

      expect((focusX - zoom.x) / zoom.scale).toBeCloseTo((focusX - x) / 2);
    }),
    { seed: 1 },
  );
});

test('scaleZoom makes no photo smaller than its frame', () => {
  expect(scaleZoom(NO_ZOOM, 0.5, { x: 30, y: 30 })).toEqual(NO_ZOOM);
});

test('clampZoom stops a drag at the edge of the photo', () => {
  expect(clampZoom({ scale: 2, x: 900, y: 0 }, 2, FRAME).x).toBe(200);
});

test('clampZoom centres a photo that is shorter than its frame', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 100 }, 2, FRAME).y).toBe(0);
});
