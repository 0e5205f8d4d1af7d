CREATE TABLE users (
    id           uuid PRIMARY KEY,
    -- Normalised in Go: lower() fails on Cyrillic in the C locale.
    email        text COLLATE "C" NOT NULL UNIQUE,
    display_name text NOT NULL,
    language     text NOT NULL DEFAULT 'ru' CHECK (language IN ('ru', 'en')),
    push_token   text,
    created_at   timestamptz NOT NULL,
    -- The display names that an editor has reset, folded in Go.
    refused_names text[] NOT NULL DEFAULT '{}'
);

-- A hash index, because a token can exceed the size limit of a B-tree entry.
CREATE INDEX users_push_token_idx ON users USING hash (push_token);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    -- NULL once the account is deleted: the token then gets account_deleted,
    -- and the row identifies nobody.
    user_id      uuid REFERENCES users (id) ON DELETE SET NULL,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email         text COLLATE "C" NOT NULL,
    audience      text NOT NULL CHECK (audience IN ('user', 'staff')),
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    issued_at     timestamptz NOT NULL,
    PRIMARY KEY (email, audience)
);

CREATE TABLE rate_limits (
    -- A keyed hash of the limit's name and its subject, an e-mail or IP address.
    key_hash       bytea PRIMARY KEY,
    request_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
