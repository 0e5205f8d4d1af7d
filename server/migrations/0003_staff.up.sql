CREATE TABLE staff (
    id         uuid PRIMARY KEY,
    email      text NOT NULL UNIQUE,
    name       text NOT NULL,
    role       text NOT NULL CHECK (role IN ('admin', 'editor', 'officer')),
    office_id  uuid REFERENCES offices (id),
    is_active  boolean NOT NULL DEFAULT true,
    -- The name and address, normalised in Go: lower() fails on Cyrillic in the C locale.
    search_text text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    CONSTRAINT staff_office_matches_role CHECK ((role = 'officer') = (office_id IS NOT NULL))
);

CREATE INDEX staff_office_id_idx ON staff (office_id);

CREATE TABLE staff_sessions (
    id         uuid PRIMARY KEY,
    staff_id   uuid NOT NULL REFERENCES staff (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX staff_sessions_staff_id_idx ON staff_sessions (staff_id);

CREATE TABLE audit_log (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    at           timestamptz NOT NULL,
    -- NULL when the command line or a scheduled job acted.
    staff_id     uuid REFERENCES staff (id),
    action       text NOT NULL,
    target_id    text NOT NULL,
    target_label text NOT NULL
);

CREATE INDEX audit_log_at_idx ON audit_log (at, id);
CREATE INDEX audit_log_staff_id_idx ON audit_log (staff_id, at, id);
CREATE INDEX audit_log_action_idx ON audit_log (action, at, id);
CREATE INDEX audit_log_target_id_idx ON audit_log (target_id, at, id);
CREATE INDEX audit_log_target_label_idx ON audit_log (target_label, at, id);

CREATE FUNCTION reject_audit_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_log is append-only: % is not allowed', TG_OP
        USING ERRCODE = 'insufficient_privilege';
END;
$$;

CREATE TRIGGER audit_log_append_only
    BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_log_change();
