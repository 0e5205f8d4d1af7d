-- A news item, story or document is public when is_published is set and published_at has passed.
-- Its version rises with each change, so that one editor does not overwrite another unawares.
CREATE TABLE news (
    id           uuid PRIMARY KEY,
    version      integer NOT NULL DEFAULT 1,
    title        text NOT NULL,
    -- The title, normalised in Go: lower() fails on Cyrillic in the C locale.
    search_text  text NOT NULL,
    body         text NOT NULL DEFAULT '',
    -- Empty for national news.
    region       text NOT NULL DEFAULT '',
    is_published boolean NOT NULL,
    published_at timestamptz CHECK (published_at IS NOT NULL OR NOT is_published),
    updated_at   timestamptz NOT NULL
);

CREATE INDEX news_feed_idx ON news (published_at, id) WHERE is_published;
CREATE INDEX news_region_feed_idx ON news (region, published_at, id) WHERE is_published;
CREATE INDEX news_editor_list_idx ON news (published_at, updated_at, id);
CREATE INDEX news_draft_idx ON news (published_at, updated_at, id) WHERE NOT is_published;

CREATE TABLE stories (
    id           uuid PRIMARY KEY,
    version      integer NOT NULL DEFAULT 1,
    title        text NOT NULL,
    search_text  text NOT NULL,
    is_published boolean NOT NULL,
    published_at timestamptz CHECK (published_at IS NOT NULL OR NOT is_published),
    updated_at   timestamptz NOT NULL
);

CREATE INDEX stories_feed_idx ON stories (published_at, id) WHERE is_published;

CREATE TABLE document_categories (
    id         uuid PRIMARY KEY,
    collection text NOT NULL CHECK (collection IN ('library', 'samples')),
    parent_id  uuid,
    title      text NOT NULL,
    UNIQUE (id, collection),
    FOREIGN KEY (parent_id, collection) REFERENCES document_categories (id, collection)
);

CREATE TABLE documents (
    id           uuid PRIMARY KEY,
    version      integer NOT NULL DEFAULT 1,
    title        text NOT NULL,
    search_text  text NOT NULL,
    category_id  uuid NOT NULL REFERENCES document_categories (id),
    appeal_text  text NOT NULL,
    is_published boolean NOT NULL,
    published_at timestamptz CHECK (published_at IS NOT NULL OR NOT is_published),
    updated_at   timestamptz NOT NULL
);

CREATE INDEX documents_category_id_idx ON documents (category_id);

-- A row is inserted before its blobs are written and deleted after they are, so every blob has a row.
CREATE TABLE media (
    id           uuid PRIMARY KEY,
    -- The id under which the thumbnail is served.
    thumbnail_id uuid UNIQUE CHECK ((thumbnail_id IS NULL) = (kind = 'document')),
    kind         text NOT NULL CHECK (kind IN ('photo', 'video', 'document')),
    mime         text NOT NULL,
    file_name    text NOT NULL,
    size_bytes   bigint NOT NULL,
    news_id      uuid REFERENCES news (id),
    story_id     uuid REFERENCES stories (id),
    document_id  uuid REFERENCES documents (id),
    position     integer NOT NULL DEFAULT 0,
    caption      text NOT NULL DEFAULT '',
    -- Set while the file has no owner: its form is not saved yet, or it was removed.
    expires_at   timestamptz,
    CONSTRAINT media_has_owner_or_expiry
        CHECK (num_nonnulls(news_id, story_id, document_id, expires_at) = 1)
);

CREATE INDEX media_news_id_idx ON media (news_id, position) WHERE news_id IS NOT NULL;
CREATE INDEX media_story_id_idx ON media (story_id, position) WHERE story_id IS NOT NULL;
CREATE INDEX media_document_id_idx ON media (document_id) WHERE document_id IS NOT NULL;
CREATE INDEX media_expires_at_idx ON media (expires_at) WHERE expires_at IS NOT NULL;
