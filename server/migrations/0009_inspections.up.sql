-- A text that the register does not publish is an empty string.
CREATE TABLE inspections (
    -- A hash of the import's key: registry_no with tax_id.
    id               uuid PRIMARY KEY,
    -- Identifies the inspected organisation or person: by tax ID, or without one by name.
    subject_key      bigint NOT NULL,
    start_date       date NOT NULL,
    end_date         date,
    plan_year        integer,
    registry_no      text COLLATE "C" NOT NULL,
    tax_id           text COLLATE "C" NOT NULL,
    kind             text COLLATE "C" NOT NULL CHECK (kind IN ('inspection', 'preventive')),
    subject_type     text COLLATE "C" NOT NULL
        CHECK (subject_type IN ('', 'legalEntity', 'entrepreneur', 'governmentBody', 'official')),
    region           text COLLATE "C" NOT NULL,
    subject_name     text COLLATE "C" NOT NULL,
    supervising_body text NOT NULL,
    legal_basis      text NOT NULL,
    status           text NOT NULL
);

CREATE INDEX inspections_registry_no_idx ON inspections (registry_no);
CREATE INDEX inspections_subject_idx ON inspections (subject_key, start_date, id);

-- A search by filters alone reads one range of one of these for each kind and subject type.
CREATE INDEX inspections_newest_idx ON inspections (kind, subject_type, start_date, id);
CREATE INDEX inspections_region_idx ON inspections (region, kind, subject_type, start_date, id);
CREATE INDEX inspections_plan_idx ON inspections (plan_year, kind, subject_type, start_date, id)
    WHERE plan_year IS NOT NULL;
CREATE INDEX inspections_plan_region_idx ON inspections (plan_year, region, kind, subject_type, start_date, id)
    WHERE plan_year IS NOT NULL;

-- The search index: one row for each distinct name of each subject. The import derives it from inspections.
CREATE TABLE inspection_names (
    subject_key      bigint NOT NULL,
    inspection_count integer NOT NULL,
    tokens           tsvector NOT NULL
);

CREATE INDEX inspection_names_subject_idx ON inspection_names (subject_key);
CREATE INDEX inspection_names_tokens_idx ON inspection_names USING gin (tokens);

-- What the register holds, kept by the import so that no request has to count inspections.
CREATE TABLE inspection_counts (
    year      integer NOT NULL,
    plan_year integer NOT NULL, -- 0 outside the plan
    region    text COLLATE "C" NOT NULL,
    row_count bigint NOT NULL,
    PRIMARY KEY (year, plan_year, region)
);

-- One row for each import that changed the register.
CREATE TABLE inspection_imports (
    id          integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    finished_at timestamptz NOT NULL
);

CREATE TABLE subscriptions (
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    tax_id      text COLLATE "C" NOT NULL,
    subject_key bigint NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, tax_id)
);
