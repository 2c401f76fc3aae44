CREATE TYPE member_role AS ENUM ('owner', 'coteacher');
CREATE TYPE invitation_status AS ENUM ('pending', 'accepted', 'revoked', 'expired');
CREATE TYPE group_colour AS ENUM ('orange', 'blue', 'green', 'pink', 'teal', 'purple');
CREATE TYPE tool_list_kind AS ENUM ('reward', 'game', 'directions');

CREATE TABLE classrooms (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES teachers ON DELETE CASCADE,
    version bigint NOT NULL DEFAULT 0,
    name text NOT NULL,
    display_token text NOT NULL UNIQUE CHECK (length(display_token) = 32),
    display_opacity integer NOT NULL DEFAULT 0 CHECK (display_opacity BETWEEN 0 AND 100),
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    deleted_at timestamptz(3)
);
CREATE INDEX ON classrooms (owner_id);

CREATE TABLE memberships (
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    teacher_id uuid NOT NULL REFERENCES teachers ON DELETE CASCADE,
    role member_role NOT NULL,
    joined_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (class_id, teacher_id)
);
CREATE INDEX ON memberships (teacher_id);

CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    email text NOT NULL,
    code text NOT NULL UNIQUE CHECK (length(code) = 8),
    status invitation_status NOT NULL DEFAULT 'pending',
    expires_at timestamptz(3) NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON invitations (class_id);

-- Tables below are referenced by (class_id, id), so a row can never point into another class.

CREATE TABLE groups (
    id uuid PRIMARY KEY,
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    name text NOT NULL,
    colour group_colour NOT NULL,
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    UNIQUE (class_id, id)
);

CREATE TABLE students (
    id uuid PRIMARY KEY,
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    nickname text NOT NULL,
    avatar_id text NOT NULL,
    group_id uuid,
    sort_order integer NOT NULL,
    archived_at timestamptz(3),
    earned_points integer NOT NULL DEFAULT 0 CHECK (earned_points >= 0),
    spent_points integer NOT NULL DEFAULT 0 CHECK (spent_points >= 0),
    last_individual_award_at timestamptz(3),
    UNIQUE (class_id, id),
    FOREIGN KEY (class_id, group_id) REFERENCES groups (class_id, id)
);

CREATE TABLE behaviours (
    id uuid PRIMARY KEY,
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    name text NOT NULL,
    points integer NOT NULL CHECK (points BETWEEN 1 AND 10),
    icon text NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    sort_order integer NOT NULL,
    UNIQUE (class_id, id)
);

CREATE TABLE rewards (
    id uuid PRIMARY KEY,
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    name text NOT NULL,
    cost integer NOT NULL CHECK (cost BETWEEN 1 AND 999),
    icon text NOT NULL,
    archived boolean NOT NULL DEFAULT false,
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    UNIQUE (class_id, id)
);

CREATE TABLE absences (
    class_id uuid NOT NULL,
    student_id uuid NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (class_id, student_id, local_date),
    FOREIGN KEY (class_id, student_id) REFERENCES students (class_id, id) ON DELETE CASCADE
);

CREATE TABLE tool_lists (
    class_id uuid NOT NULL REFERENCES classrooms ON DELETE CASCADE,
    kind tool_list_kind NOT NULL,
    items text[] NOT NULL,
    PRIMARY KEY (class_id, kind)
);

CREATE TABLE goals (
    class_id uuid PRIMARY KEY REFERENCES classrooms ON DELETE CASCADE,
    name text NOT NULL,
    target_points integer NOT NULL CHECK (target_points BETWEEN 1 AND 100000),
    started_at timestamptz(3) NOT NULL,
    -- A running total, so that erasing a student's awards does not change it.
    progress_points integer NOT NULL CHECK (progress_points >= 0)
);
