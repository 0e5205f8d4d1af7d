import { randomUUID } from 'node:crypto';

import type { Office } from '@/src/api/generated/sdk';

export function createTestOffice(overrides: Partial<Office> = {}): Office {
  return {
    id: randomUUID(),
    code: 'T1',
    name: 'Прокуратура Лесного района',
    kind: 'prosecutor',
    level: 'district',
    region: 'Озёрная область',
    address: 'г. Светлогорье, ул. Садовая, д. 1',
    lat: 56,
    lng: 38,
    timeZone: 'Europe/Moscow',
    phones: [],
    email: '',
    hours: '',
    acceptsBookings: true,
    ...overrides,
  };
}
