use serde::Serialize;
use utoipa::ToSchema;

use crate::limits::LimitName;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "rejection_code", rename_all = "snake_case")]
pub enum RejectionCode {
    InvalidOperation,
    ClassNotFound,
    EntityNotFound,
    Forbidden,
    LimitExceeded,
    InsufficientBalance,
    SubscriptionRequired,
}

/// The reason that a change to a class is refused: an operation's result, or a route's error.
#[derive(Clone, Copy, Debug)]
pub struct Rejection {
    pub code: RejectionCode,
    pub limit_name: Option<LimitName>,
}

impl From<RejectionCode> for Rejection {
    fn from(code: RejectionCode) -> Self {
        Self { code, limit_name: None }
    }
}

impl From<LimitName> for Rejection {
    fn from(limit_name: LimitName) -> Self {
        Self { code: RejectionCode::LimitExceeded, limit_name: Some(limit_name) }
    }
}
