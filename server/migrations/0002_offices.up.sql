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
    is_active    boolean NOT NULL DEFAULT true
);

CREATE INDEX offices_parent_id_idx ON offices (parent_id);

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
