CREATE TABLE appointments (
    id                  uuid PRIMARY KEY,
    -- NULL once the account is deleted.
    user_id             uuid REFERENCES users (id) ON DELETE SET NULL,
    office_id           uuid NOT NULL REFERENCES offices (id),
    slot_start          timestamptz NOT NULL,
    -- Stored, because the office can change its slot length after the booking.
    slot_end            timestamptz NOT NULL CHECK (slot_end > slot_start),
    reason              text NOT NULL,
    visitor_name        text NOT NULL,
    status              text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'cancelled', 'attended', 'missed')),
    -- Empty unless the office cancelled.
    cancellation_reason text NOT NULL DEFAULT '',
    -- The appointments.Conflict in spite of which the office keeps the booking.
    accepted_conflict   text NOT NULL DEFAULT '',
    -- NULL when no reminder is pending.
    remind_at           timestamptz,
    created_at          timestamptz NOT NULL
);

CREATE UNIQUE INDEX appointments_slot_key ON appointments (office_id, slot_start) WHERE status <> 'cancelled';
CREATE INDEX appointments_office_id_idx ON appointments (office_id, slot_start);
CREATE INDEX appointments_user_id_idx ON appointments (user_id, slot_start);
CREATE INDEX appointments_remind_at_idx ON appointments (remind_at) WHERE remind_at IS NOT NULL;
