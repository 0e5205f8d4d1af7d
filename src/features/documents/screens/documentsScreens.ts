import type { ScreenDefinition } from '@/src/types/routes';

import { DocumentCategoryScreen } from './DocumentCategoryScreen';
import { DocumentDetailScreen } from './DocumentDetailScreen';

export const documentsScreens: ScreenDefinition[] = [
  { name: 'DocumentCategory', component: DocumentCategoryScreen, titleKey: 'documents:category' },
  {
    name: 'DocumentDetail',
    component: DocumentDetailScreen,
    titleKey: 'documents:detail.title',
    path: 'documents/:documentId',
  },
];
