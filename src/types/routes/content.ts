import type { DocumentCollection } from '@/src/api/generated/sdk';

export type ContentRoutes = {
  NewsDetail: { newsId: string };
  MediaViewer: { newsId: string; mediaId: string };
  StoryViewer: { storyId: string };
  DocumentCategory: { collection: DocumentCollection; categoryId: string };
  DocumentDetail: { documentId: string };
};
