import type { DocumentList } from '@/src/api/generated/sdk';
import { createTestDocument } from '@/testing/testContent';

import { listCategoryRows, listSearchRows } from './browserRows';

const list: DocumentList = {
  categories: [
    { id: 'guides', collection: 'library', title: 'Памятки' },
    { id: 'family', collection: 'library', title: 'Семья', parentId: 'guides' },
    { id: 'business', collection: 'library', title: 'Бизнес' },
  ],
  items: [
    createTestDocument({ id: 'fraud', categoryId: 'guides', title: 'Мошенники' }),
    createTestDocument({ id: 'school', categoryId: 'family', title: 'Права ребёнка' }),
    createTestDocument({ id: 'audit', categoryId: 'business', title: 'Права при проверке' }),
  ],
};

test('a category counts the documents of its subcategories', () => {
  expect(listCategoryRows(list)[0]).toMatchObject({ id: 'guides', documentCount: 2 });
});

test('a category lists its subcategories and then its own documents', () => {
  expect(listCategoryRows(list, 'guides').map(({ id }) => id)).toEqual([
    'family',
    'documents',
    'fraud',
  ]);
});

test('a search in a category covers only its subtree', () => {
  expect(listSearchRows(list, 'права', 'guides')).toMatchObject([{ id: 'school' }]);
});

test('a search takes е for ё', () => {
  expect(listSearchRows(list, 'ребенка')).toMatchObject([{ id: 'school' }]);
});
