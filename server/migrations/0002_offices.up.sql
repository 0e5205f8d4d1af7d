CREATE TABLE offices (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code         text NOT NULL UNIQUE,
    parent_id    uuid REFERENCES offices (id) CHECK (parent_id <> id),
    name         text NOT NULL,
    kind         text NOT NULL DEFAULT 'prosecutor' CHECK (kind IN ('prosecutor', 'governmentBody')),
    level        text NOT NULL CHECK (level IN ('federal', 'regional', 'district')),
    region       text NOT NULL,
    address      text NOT NULL,
    lat          double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng          double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    time_zone    text NOT NULL,
    phones       text[] NOT NULL DEFAULT '{}',
    email        text NOT NULL DEFAULT '',
    hours        text NOT NULL DEFAULT '',
    slot_minutes integer NOT NULL DEFAULT 30 CHECK (slot_minutes BETWEEN 5 AND 480),
    -- No slot is offered between these times on any day. Equal times mean no break.
    break_start  time NOT NULL DEFAULT '00:00',
    break_end    time NOT NULL DEFAULT '00:00' CHECK (break_end >= break_start),
    is_active    boolean NOT NULL DEFAULT true,
    creation_no  integer GENERATED ALWAYS AS IDENTITY
);

CREATE INDEX offices_parent_id_idx ON offices (parent_id);
CREATE INDEX offices_federal_idx ON offices (creation_no) WHERE level = 'federal';

-- The root of the tree. The oldest candidate wins, so that adding an office never moves the root.
CREATE VIEW federal_office AS
SELECT id FROM offices
WHERE level = 'federal' AND kind = 'prosecutor' AND parent_id IS NULL AND is_active
ORDER BY creation_no
LIMIT 1;

-- The effective parent of each office: one with no parent falls under the federal office.
CREATE VIEW office_tree AS
SELECT id, parent_id FROM offices WHERE parent_id IS NOT NULL
UNION ALL
SELECT id, nullif((SELECT id FROM federal_office), id) FROM offices WHERE parent_id IS NULL;

-- The weekly booking schedule, in the office's time zone. An office with no row takes no bookings.
CREATE TABLE office_schedules (
    office_id  uuid NOT NULL REFERENCES offices (id) ON DELETE CASCADE,
    weekday    integer NOT NULL CHECK (weekday BETWEEN 1 AND 7), -- ISO 8601: Monday is 1
    start_time time NOT NULL,
    end_time   time NOT NULL CHECK (end_time > start_time),
    PRIMARY KEY (office_id, weekday)
);

CREATE TABLE office_closed_days (
    office_id uuid NOT NULL REFERENCES offices (id) ON DELETE CASCADE,
    date      date NOT NULL,
    reason    text NOT NULL DEFAULT '',
    PRIMARY KEY (office_id, date)
);

-- Non-working days of the whole country.
CREATE TABLE holidays (
    date date PRIMARY KEY,
    name text NOT NULL
);

-- Changes with every write to the directory, so that a replica knows when its cached copy is stale.
-- The row's lock also serialises the writers.
CREATE TABLE office_directory (version uuid NOT NULL);
INSERT INTO office_directory VALUES (gen_random_uuid());

CREATE FUNCTION update_office_directory_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Once a transaction: an import would otherwise chain thousands of row versions.
    UPDATE office_directory SET version = gen_random_uuid() WHERE xmin <> pg_current_xact_id()::xid;
    RETURN NULL;
END
$$;

CREATE TRIGGER update_directory_version BEFORE INSERT OR UPDATE OR DELETE ON offices
FOR EACH STATEMENT EXECUTE FUNCTION update_office_directory_version();

CREATE TRIGGER update_directory_version BEFORE INSERT OR UPDATE OR DELETE ON office_schedules
FOR EACH STATEMENT EXECUTE FUNCTION update_office_directory_version();
