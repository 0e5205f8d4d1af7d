DROP TABLE media, documents, document_categories, stories, news;
