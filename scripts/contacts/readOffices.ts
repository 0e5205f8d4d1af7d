import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { zOffice } from '@/src/api/generated/schemas/zod.gen';
import type { Office } from '@/src/api/generated/sdk';

// A comma that is followed by an even number of quotes.
const SEPARATOR_PATTERN = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;
const COPY_OFFSET_DEGREES = 0.01;

function splitLine(line: string): string[] {
  return line.split(SEPARATOR_PATTERN).map((value) => value.replace(/^"|"$/g, ''));
}

/** Reads a comma-separated office file that has every import column, `copyCount` times over. */
export function readOffices(filePath: string, copyCount: number): Office[] {
  const [columns = [], ...rows] = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(splitLine);
  return rows.flatMap((values) => {
    const row = Object.fromEntries(columns.map((column, index) => [column, values[index]]));
    return Array.from({ length: copyCount }, (_, copyIndex) =>
      zOffice.parse({
        ...row,
        id: randomUUID(),
        name: copyIndex === 0 ? row.name : `${row.name} № ${copyIndex}`,
        lat: Number(row.lat) + copyIndex * COPY_OFFSET_DEGREES,
        lng: Number(row.lng),
        phones: [row.phones],
        acceptsBookings: Boolean(row.bookingWeekdays),
      }),
    );
  });
}
