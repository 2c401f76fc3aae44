CREATE TYPE award_scope AS ENUM ('student', 'group', 'class');
CREATE TYPE rejection_code AS ENUM (
    'invalid_operation', 'class_not_found', 'entity_not_found', 'forbidden',
    'limit_exceeded', 'insufficient_balance', 'subscription_required'
);
CREATE TYPE limit_name AS ENUM (
    'classrooms', 'students', 'groups', 'behaviours', 'rewards', 'tool_list_items', 'coteachers'
);

-- Orders batches and redemptions that have the same timestamp.
CREATE SEQUENCE history_order;

CREATE TABLE award_batches (
    id uuid PRIMARY KEY,
    class_id uuid NOT NULL,
    behaviour_id uuid NOT NULL,
    points integer NOT NULL CHECK (points BETWEEN 1 AND 10),
    scope award_scope NOT NULL,
    awarded_by uuid REFERENCES teachers ON DELETE SET NULL,
    awarded_at timestamptz(3) NOT NULL,
    history_order bigint NOT NULL DEFAULT nextval('history_order'),
    FOREIGN KEY (class_id, behaviour_id) REFERENCES behaviours (class_id, id) ON DELETE CASCADE
);
CREATE INDEX ON award_batches (class_id, awarded_at, history_order);
CREATE INDEX ON award_batches (awarded_by);

CREATE TABLE awards (
    batch_id uuid NOT NULL REFERENCES award_batches ON DELETE CASCADE,
    student_id uuid NOT NULL,
    class_id uuid NOT NULL,
    -- The student's index in the operation's studentIds.
    sort_order integer NOT NULL,
    -- behaviour_id, points and awarded_at repeat the batch's, so that stats read one index.
    behaviour_id uuid NOT NULL,
    points integer NOT NULL,
    awarded_at timestamptz(3) NOT NULL,
    revoked_at timestamptz(3),
    PRIMARY KEY (batch_id, student_id),
    FOREIGN KEY (class_id, student_id) REFERENCES students (class_id, id) ON DELETE CASCADE
);
CREATE INDEX ON awards (student_id, awarded_at) INCLUDE (behaviour_id, points, revoked_at);

CREATE TABLE redemptions (
    id uuid PRIMARY KEY,
    class_id uuid NOT NULL,
    student_id uuid NOT NULL,
    reward_id uuid NOT NULL,
    cost integer NOT NULL CHECK (cost BETWEEN 1 AND 999),
    redeemed_by uuid REFERENCES teachers ON DELETE SET NULL,
    created_at timestamptz(3) NOT NULL,
    revoked_at timestamptz(3),
    history_order bigint NOT NULL DEFAULT nextval('history_order'),
    FOREIGN KEY (class_id, student_id) REFERENCES students (class_id, id) ON DELETE CASCADE,
    FOREIGN KEY (class_id, reward_id) REFERENCES rewards (class_id, id) ON DELETE CASCADE
);
CREATE INDEX ON redemptions (class_id, created_at, history_order);
CREATE INDEX ON redemptions (student_id, created_at);
CREATE INDEX ON redemptions (redeemed_by);

-- One row per operation received. A null rejection_code means that it was applied.
CREATE TABLE operation_results (
    teacher_id uuid NOT NULL REFERENCES teachers ON DELETE CASCADE,
    client_id uuid NOT NULL,
    rejection_code rejection_code,
    limit_name limit_name,
    PRIMARY KEY (teacher_id, client_id)
);
