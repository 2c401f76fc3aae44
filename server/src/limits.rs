use serde::Serialize;
use utoipa::ToSchema;

use crate::rejection::Rejection;

pub const MAX_REQUEST_BYTES: usize = 1024 * 1024;
pub const MAX_OPERATIONS_PER_REQUEST: usize = 200;
/// Archived students and deleted classes do not count towards a limit, but `/sync` returns them.
/// Together with the others, they may reach this multiple of the limit.
const STORED_COUNT_FACTOR: i64 = 10;
/// How long a deleted class or student can be restored.
pub const RESTORE_PERIOD_DAYS: i32 = 30;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "limit_name", rename_all = "snake_case")]
pub enum LimitName {
    Classrooms,
    Students,
    Groups,
    Behaviours,
    Rewards,
    ToolListItems,
    Coteachers,
}

impl LimitName {
    pub fn get_maximum(self) -> i64 {
        match self {
            Self::Classrooms | Self::ToolListItems => 50,
            Self::Students => 60,
            Self::Groups => 20,
            Self::Behaviours | Self::Rewards => 100,
            Self::Coteachers => 5,
        }
    }

    /// Rejects a change after which there would be `count` items, if that exceeds the limit.
    pub fn check_count(self, count: i64) -> Result<(), Rejection> {
        if count > self.get_maximum() {
            return Err(Rejection::from(self));
        }
        Ok(())
    }

    /// Rejects a change after which `stored_count` items would be stored, restorable ones included.
    pub fn check_stored_count(self, stored_count: i64) -> Result<(), Rejection> {
        if stored_count > self.get_maximum() * STORED_COUNT_FACTOR {
            return Err(Rejection::from(self));
        }
        Ok(())
    }
}
