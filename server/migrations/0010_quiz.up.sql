CREATE TABLE quiz_sets (
    id           uuid PRIMARY KEY,
    -- Incremented by each save, so that a stale form is refused.
    version      integer NOT NULL DEFAULT 1,
    title        text NOT NULL,
    description  text NOT NULL,
    -- An array of quiz.Question. A set is always read and written whole.
    questions    jsonb NOT NULL,
    is_published boolean NOT NULL,
    created_at   timestamptz NOT NULL
);

-- A user's best result in a set.
CREATE TABLE quiz_results (
    user_id      uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    set_id       uuid NOT NULL REFERENCES quiz_sets (id),
    score        integer NOT NULL,
    duration_sec integer NOT NULL,
    at           timestamptz NOT NULL,
    PRIMARY KEY (user_id, set_id)
);

CREATE INDEX quiz_results_set_id_idx ON quiz_results (set_id);

-- The sums of a user's quiz_results.
CREATE TABLE quiz_totals (
    user_id      uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    -- Breaks a tie of both score and duration, and identifies the player to an editor.
    player_no    bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    score        integer NOT NULL,
    duration_sec integer NOT NULL
);

CREATE INDEX quiz_totals_rank_idx ON quiz_totals (score DESC, duration_sec, player_no);

-- A rank sums one row of this table for each higher score, instead of counting each higher player.
CREATE TABLE quiz_score_counts (
    score        integer PRIMARY KEY,
    player_count integer NOT NULL
);

-- A total never decreases, so every transaction locks the lower score first and none deadlock.
CREATE FUNCTION update_quiz_score_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        UPDATE quiz_score_counts stored SET player_count = stored.player_count - removed.player_count
        FROM (SELECT score, count(*) AS player_count FROM old_totals GROUP BY score) removed
        WHERE stored.score = removed.score;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO quiz_score_counts AS stored SELECT score, count(*) FROM new_totals GROUP BY score
        ON CONFLICT (score) DO UPDATE SET player_count = stored.player_count + excluded.player_count;
    END IF;
    RETURN NULL;
END;
$$;

CREATE TRIGGER quiz_totals_inserted AFTER INSERT ON quiz_totals
    REFERENCING NEW TABLE AS new_totals
    FOR EACH STATEMENT EXECUTE FUNCTION update_quiz_score_counts();
CREATE TRIGGER quiz_totals_updated AFTER UPDATE ON quiz_totals
    REFERENCING OLD TABLE AS old_totals NEW TABLE AS new_totals
    FOR EACH STATEMENT EXECUTE FUNCTION update_quiz_score_counts();
CREATE TRIGGER quiz_totals_deleted AFTER DELETE ON quiz_totals
    REFERENCING OLD TABLE AS old_totals
    FOR EACH STATEMENT EXECUTE FUNCTION update_quiz_score_counts();
