// The server enforces the same values. Lengths count graphemes; see `countCharacters`.

export const MAX_CLASSROOMS_PER_TEACHER = 50;
export const MAX_STUDENTS_PER_CLASSROOM = 60;
export const MAX_COTEACHERS_PER_CLASSROOM = 5;
export const MAX_GROUPS_PER_CLASSROOM = 20;
export const MAX_BEHAVIOURS_PER_CLASSROOM = 100;
export const MAX_REWARDS_PER_CLASSROOM = 100;
export const MAX_TOOL_LIST_ITEMS = 50;

export const MAX_NICKNAME_LENGTH = 20;
export const MAX_BEHAVIOUR_NAME_LENGTH = 30;
/** Applies to class, group, reward, goal and display names. */
export const MAX_NAME_LENGTH = 40;
export const MAX_TOOL_ITEM_LENGTH = 200;

export const MIN_BEHAVIOUR_POINTS = 1;
export const MAX_BEHAVIOUR_POINTS = 10;
export const MIN_REWARD_COST = 1;
export const MAX_REWARD_COST = 999;
export const MIN_GOAL_TARGET_POINTS = 1;
export const MAX_GOAL_TARGET_POINTS = 100_000;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 71;
/** Applies to invitation codes and password reset codes. */
export const CODE_LENGTH = 8;

export const RESTORE_PERIOD_DAYS = 30;
/** The number of batches, and of redemptions, that a snapshot from the server holds at most. */
export const RECENT_ENTRY_COUNT = 25;

export const MAX_OPERATIONS_PER_REQUEST = 200;
export const MAX_REQUEST_BYTES = 1_000_000;
