import { getHoursAheadOfPhone } from './slotTime';

test.each([
  ['+12:00', 120, 10],
  ['+02:00', 720, -10],
  ['+03:00', 180, 0],
  ['+03:00', 330, -2.5],
  ['Z', 180, -3],
])(
  'an office at %s and a phone at %d minutes differ by %d hours',
  (offset, phoneOffsetMinutes, expected) => {
    expect(getHoursAheadOfPhone(`2027-03-15T09:30:00${offset}`, phoneOffsetMinutes)).toBe(expected);
  },
);
