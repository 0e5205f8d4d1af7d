import type { User } from '@/src/api/generated/sdk';

export const TEST_API_URL = 'https://otklik.test';
export const TEST_TOKEN = 'test-token';

export const TEST_USER: User = {
  id: '0b8f4a52-6c1d-4e37-9a20-5d3c7e9f1a64',
  email: 'ivan.petrov@example.org',
  displayName: 'Участник 4821',
  language: 'en',
  createdAt: '2026-01-15T09:00:00Z',
};
