import type { Document, DocumentCategory, DocumentList } from '@/src/api/generated/sdk';
import { filterByText } from '@/src/utils/textSearch';

const RECENT_DOCUMENT_COUNT = 3;

export type BrowserRow =
  | { type: 'heading'; id: 'documents' | 'recent' }
  | { type: 'category'; id: string; title: string; documentCount: number }
  | { type: 'document'; id: string; document: Document };

function listChildren({ categories }: DocumentList, parentId?: string): DocumentCategory[] {
  return categories.filter((category) => category.parentId === parentId);
}

function listDescendantIds(list: DocumentList, parentId?: string): string[] {
  return listChildren(list, parentId).flatMap(({ id }) => [id, ...listDescendantIds(list, id)]);
}

function listSubtreeDocuments(list: DocumentList, categoryId?: string): Document[] {
  const categoryIds = new Set([categoryId, ...listDescendantIds(list, categoryId)]);
  return list.items.filter((document) => categoryIds.has(document.categoryId));
}

function listRecentDocuments({ items }: DocumentList): Document[] {
  return [...items]
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
    .slice(0, RECENT_DOCUMENT_COUNT);
}

function createDocumentRow(document: Document): BrowserRow {
  return { type: 'document', id: document.id, document };
}

/** Lists a category's subcategories and documents. The root lists the latest documents instead. */
export function listCategoryRows(list: DocumentList, categoryId?: string): BrowserRow[] {
  const rows = listChildren(list, categoryId).map(({ id, title }): BrowserRow => ({
    type: 'category',
    id,
    title,
    documentCount: listSubtreeDocuments(list, id).length,
  }));
  const documents = categoryId
    ? list.items.filter((document) => document.categoryId === categoryId)
    : listRecentDocuments(list);
  if (rows.length > 0 && documents.length > 0) {
    rows.push({ type: 'heading', id: categoryId ? 'documents' : 'recent' });
  }
  return [...rows, ...documents.map(createDocumentRow)];
}

/** Searches the titles in a category and below it, or in the whole collection at the root. */
export function listSearchRows(
  list: DocumentList,
  text: string,
  categoryId?: string,
): BrowserRow[] {
  const documents = listSubtreeDocuments(list, categoryId);
  return filterByText(documents, text, ({ title }) => title).map(createDocumentRow);
}
