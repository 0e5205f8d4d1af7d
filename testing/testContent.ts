import { randomUUID } from 'node:crypto';

import type { Document, MediaItem, NewsItem } from '@/src/api/generated/sdk';

export function createTestMediaUrl() {
  return `/api/v1/media/${randomUUID()}`;
}

export function createTestMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  return {
    id: randomUUID(),
    kind: 'photo',
    mime: 'image/jpeg',
    url: createTestMediaUrl(),
    thumbUrl: createTestMediaUrl(),
    ...overrides,
  };
}

export function createTestNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  const photo = createTestMediaItem();
  return {
    id: randomUUID(),
    title: 'Работникам выплатили долг',
    body: 'Долг по зарплате погашен.',
    publishedAt: '2026-03-02T09:00:00Z',
    coverUrl: photo.thumbUrl,
    media: [photo],
    shareUrl: 'https://otklik.example/news/1',
    ...overrides,
  };
}

export function createTestDocument(overrides: Partial<Document> = {}): Document {
  return {
    id: randomUUID(),
    collection: 'library',
    categoryId: randomUUID(),
    category: 'Памятки',
    title: 'Права ребёнка в школе',
    fileName: 'Памятка №1.pdf',
    fileUrl: createTestMediaUrl(),
    mime: 'application/pdf',
    sizeBytes: 1024,
    updatedAt: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}
