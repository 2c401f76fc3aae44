CREATE TYPE entitlement AS ENUM ('none', 'trial', 'monthly', 'yearly');

CREATE TABLE teachers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lowercased by the server.
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    time_zone text NOT NULL,
    entitlement entitlement NOT NULL DEFAULT 'trial',
    trial_ends_at timestamptz(3) NOT NULL DEFAULT now() + interval '14 days',
    access_ended_at timestamptz(3),
    sound_prefs jsonb NOT NULL DEFAULT '{}',
    created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    teacher_id uuid NOT NULL REFERENCES teachers ON DELETE CASCADE,
    last_connected_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (teacher_id);

CREATE TABLE password_resets (
    teacher_id uuid PRIMARY KEY REFERENCES teachers ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz(3) NOT NULL
);

-- The key is a hash of an action and its subject, so no email address is stored here.
CREATE TABLE throttle_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    window_ends_at timestamptz(3) NOT NULL
);
