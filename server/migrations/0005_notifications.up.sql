CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    -- Orders the notifications that have the same created_at.
    position   bigint GENERATED ALWAYS AS IDENTITY,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind       text NOT NULL,
    -- The fields of notifications.Subject that apply to the kind.
    subject    jsonb NOT NULL,
    is_read    boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE INDEX notifications_user_id_idx ON notifications (user_id, created_at, position);

-- A row is deleted when its mail has been sent. The address and the language are read from
-- the account at that time.
CREATE TABLE mail_queue (
    notification_id uuid PRIMARY KEY REFERENCES notifications (id) ON DELETE CASCADE,
    calendar_file   bytea,
    -- Bulk mail is sent last, so that an import does not delay mail about an appeal.
    is_bulk         boolean NOT NULL,
    failure_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX mail_queue_order_idx ON mail_queue (is_bulk, next_attempt_at);
