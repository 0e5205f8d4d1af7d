CREATE SEQUENCE appeal_serial_no_seq;

-- PostgreSQL starts a new timeline after each archive recovery and each promotion of a standby.
CREATE FUNCTION get_wal_timeline() RETURNS integer LANGUAGE sql
    RETURN ('x' || left(pg_walfile_name(pg_current_wal_insert_lsn()), 8))::bit(32)::integer;

-- One row: the timeline on which the last number was issued.
CREATE TABLE appeal_numbering (timeline integer NOT NULL);
INSERT INTO appeal_numbering VALUES (get_wal_timeline());

-- A recovery can lose the last appeals, whose numbers their senders already hold, so each new
-- timeline skips 100,000 numbers. A second recovery from the same backup is two timelines ahead.
-- The row lock makes parallel callers wait for the skip.
CREATE FUNCTION issue_appeal_serial_no() RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
    current_timeline integer := get_wal_timeline();
    last_timeline integer;
BEGIN
    SELECT timeline INTO last_timeline FROM appeal_numbering WHERE timeline <> current_timeline FOR UPDATE;
    IF FOUND THEN
        PERFORM setval('appeal_serial_no_seq',
            nextval('appeal_serial_no_seq') + 100000::bigint * abs(current_timeline - last_timeline));
        UPDATE appeal_numbering SET timeline = current_timeline;
    END IF;
    RETURN nextval('appeal_serial_no_seq');
END
$$;

CREATE TABLE appeals (
    id                     uuid PRIMARY KEY,
    serial_no              bigint NOT NULL UNIQUE DEFAULT issue_appeal_serial_no(),
    registration_no        text NOT NULL GENERATED ALWAYS AS (
        extract(year FROM submitted_on)::text || '-'
            || lpad(serial_no::text, greatest(7, length(serial_no::text)), '0')) STORED,
    -- NULL once the account is deleted: the appeal is then archived.
    user_id                uuid REFERENCES users (id) ON DELETE SET NULL,
    -- SHA-256 of the filed content. NULL for an appeal that a redirection opened.
    content_hash           bytea,
    type                   text NOT NULL
        CHECK (type IN ('general', 'serviceFamily', 'minors', 'extremism', 'entrepreneur')),
    office_id              uuid NOT NULL REFERENCES offices (id),
    topic                  text NOT NULL REFERENCES topics (id),
    surname                text NOT NULL,
    -- The surname normalised in Go: lower() fails on Cyrillic in the C locale.
    surname_key            text COLLATE "C" NOT NULL,
    given_name             text NOT NULL,
    patronymic             text NOT NULL DEFAULT '',
    email                  text NOT NULL,
    phone                  text NOT NULL DEFAULT '',
    postal_address         text NOT NULL,
    company_name           text NOT NULL DEFAULT '',
    tax_id                 text NOT NULL DEFAULT '',
    inspection_registry_no text NOT NULL DEFAULT '',
    link_or_location       text NOT NULL DEFAULT '',
    text                   text NOT NULL,
    consent_version        integer NOT NULL REFERENCES consent_texts (version),
    escalates_id           uuid REFERENCES appeals (id) ON DELETE SET NULL,
    redirected_from_id     uuid REFERENCES appeals (id) ON DELETE SET NULL,

    status                 text NOT NULL DEFAULT 'submitted' CHECK (status IN
        ('submitted', 'registered', 'inReview', 'answered', 'redirected', 'rejected', 'withdrawn')),
    assignee_id            uuid REFERENCES staff (id),
    -- The office of the current reply's author: office_id, or one above it.
    reply_office_id        uuid REFERENCES offices (id),
    has_unread_additions   boolean NOT NULL DEFAULT false,
    -- Incremented by each change, so that an action on a stale page is refused.
    version                integer NOT NULL DEFAULT 1,

    -- Dates are in the office's time zone. The periods are the settings at the time of filing.
    submitted_on           date NOT NULL,
    registered_on          date,
    extended_until         date,
    registration_days      integer NOT NULL,
    answer_days            integer NOT NULL,
    -- Derived from the five columns above and the holidays.
    registration_due_date  date NOT NULL,
    due_date               date NOT NULL,

    created_at             timestamptz NOT NULL,
    updated_at             timestamptz NOT NULL,
    closed_at              timestamptz,
    CONSTRAINT appeals_closed_at_matches_status
        CHECK ((closed_at IS NULL) = (status IN ('submitted', 'registered', 'inReview')))
);

ALTER SEQUENCE appeal_serial_no_seq OWNED BY appeals.serial_no;

CREATE INDEX appeals_user_id_idx ON appeals (user_id, created_at, serial_no);
CREATE INDEX appeals_escalates_id_idx ON appeals (escalates_id) WHERE escalates_id IS NOT NULL;
CREATE UNIQUE INDEX appeals_redirected_from_id_idx ON appeals (redirected_from_id)
    WHERE redirected_from_id IS NOT NULL;
CREATE INDEX appeals_archived_idx ON appeals (closed_at) WHERE user_id IS NULL;

-- The staff queue reads these with index-only scans. Each order has one index for a scope of
-- many offices and one for a scope of few.
CREATE INDEX appeals_open_idx ON appeals (due_date, serial_no)
    INCLUDE (office_id, status, assignee_id) WHERE closed_at IS NULL;
CREATE INDEX appeals_open_office_idx ON appeals (office_id, due_date, serial_no)
    INCLUDE (status, assignee_id) WHERE closed_at IS NULL;
CREATE INDEX appeals_open_status_idx ON appeals (status, due_date, serial_no)
    INCLUDE (office_id, assignee_id) WHERE closed_at IS NULL;
CREATE INDEX appeals_closed_idx ON appeals (status, closed_at, serial_no)
    INCLUDE (office_id, assignee_id) WHERE closed_at IS NOT NULL;
CREATE INDEX appeals_closed_office_idx ON appeals (office_id, status, closed_at, serial_no)
    INCLUDE (assignee_id) WHERE closed_at IS NOT NULL;
CREATE INDEX appeals_assignee_id_idx ON appeals (assignee_id, closed_at)
    WHERE assignee_id IS NOT NULL;
CREATE INDEX appeals_unassigned_idx ON appeals (due_date, serial_no)
    INCLUDE (office_id, status, closed_at) WHERE assignee_id IS NULL;
CREATE INDEX appeals_unread_idx ON appeals (due_date, serial_no) INCLUDE (office_id)
    WHERE has_unread_additions;
CREATE INDEX appeals_surname_key_idx ON appeals (surname_key, serial_no DESC) INCLUDE (office_id);

CREATE TABLE attachments (
    -- No foreign key: a file is uploaded before its appeal exists.
    appeal_id  uuid NOT NULL,
    id         uuid NOT NULL,
    role       text NOT NULL CHECK (role IN ('unbound', 'applicant', 'reply')),
    -- The uploader of an unbound file: a citizen, or an officer who is preparing a reply.
    user_id    uuid REFERENCES users (id),
    staff_id   uuid REFERENCES staff (id),
    position   integer NOT NULL DEFAULT 0,
    file_name  text NOT NULL,
    mime       text NOT NULL,
    size_bytes integer NOT NULL,
    sha256     text NOT NULL,
    -- A redirected appeal and its linked appeal share their blobs.
    blob_key   text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (appeal_id, id),
    CONSTRAINT attachments_uploader_matches_role
        CHECK ((role = 'unbound') = (user_id IS NOT NULL OR staff_id IS NOT NULL))
);

CREATE INDEX attachments_user_id_idx ON attachments (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX attachments_unbound_idx ON attachments (created_at) WHERE role = 'unbound';
CREATE INDEX attachments_blob_key_idx ON attachments (blob_key);

-- Blobs to delete unless an attachment refers to them. A key is added before its blob is
-- written and when its row is deleted, so a crash or a bucket outage leaves no file behind.
CREATE TABLE orphan_blob_candidates (
    blob_key     text PRIMARY KEY,
    delete_after timestamptz NOT NULL
);

CREATE TABLE appeal_events (
    appeal_id     uuid NOT NULL REFERENCES appeals (id) ON DELETE CASCADE,
    id            uuid NOT NULL DEFAULT gen_random_uuid(),
    position      bigint GENERATED ALWAYS AS IDENTITY,
    kind          text NOT NULL CHECK (kind IN
        ('statusChanged', 'messageAdded', 'attachmentAdded', 'extended', 'replyRetracted')),
    -- The appeal's status after the event.
    status        text NOT NULL,
    note          text NOT NULL DEFAULT '',
    attachment_id uuid,
    due_date      date,
    is_retracted  boolean NOT NULL DEFAULT false,
    -- The officer and their office, as named at the time. Empty for the applicant's events.
    author_name   text NOT NULL DEFAULT '',
    office_name   text NOT NULL DEFAULT '',
    at            timestamptz NOT NULL,
    PRIMARY KEY (appeal_id, id)
);
