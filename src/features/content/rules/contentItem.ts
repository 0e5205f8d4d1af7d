import type { Document, NewsItem } from '@/src/api/generated/sdk';

export type ContentItem = NewsItem | Document;

export function isDocument(item: ContentItem): item is Document {
  return 'collection' in item;
}

export function isNewsItem(item: ContentItem): item is NewsItem {
  return !isDocument(item);
}

export function getFormatName({ mime }: Document): 'PDF' | 'DOCX' {
  return mime === 'application/pdf' ? 'PDF' : 'DOCX';
}
