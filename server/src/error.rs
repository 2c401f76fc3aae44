use axum::{
    Json,
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    database::{describe_database_error, is_temporary},
    limits::LimitName,
    rejection::{Rejection, RejectionCode},
};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{1}")]
    Request(ErrorCode, String),
    #[error("rejected with {0:?}")]
    Rejected(Rejection),
    #[error("{}", describe_database_error(.0))]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidOperation,
    ClassNotFound,
    EntityNotFound,
    Forbidden,
    LimitExceeded,
    InsufficientBalance,
    SubscriptionRequired,
    InvalidRequest,
    InvalidCredentials,
    Unauthorized,
    WrongPassword,
    EmailTaken,
    InvalidResetCode,
    TooManyAttempts,
    InvitationNotFound,
    InvitationUsed,
    InvitationRevoked,
    InvitationExpired,
    AlreadyMember,
    AlreadyInvited,
    DisplayNotFound,
    PayloadTooLarge,
    NotFound,
    MethodNotAllowed,
    ServiceUnavailable,
    InternalError,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorResponse {
    code: ErrorCode,
    /// Technical English. The app words each `code` for teachers.
    message: String,
    /// Present when `code` is `limit_exceeded`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    limit_name: Option<LimitName>,
}

impl ErrorCode {
    pub fn with_message(self, message: impl Into<String>) -> ApiError {
        ApiError::Request(self, message.into())
    }

    fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidOperation | InvalidRequest | InvalidResetCode => StatusCode::BAD_REQUEST,
            InvalidCredentials | Unauthorized => StatusCode::UNAUTHORIZED,
            Forbidden | WrongPassword | SubscriptionRequired => StatusCode::FORBIDDEN,
            ClassNotFound | EntityNotFound | InvitationNotFound | DisplayNotFound | NotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            LimitExceeded | InsufficientBalance | EmailTaken | AlreadyMember | AlreadyInvited => StatusCode::CONFLICT,
            InvitationUsed | InvitationRevoked | InvitationExpired => StatusCode::GONE,
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            TooManyAttempts => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

impl From<Rejection> for ApiError {
    fn from(rejection: Rejection) -> Self {
        Self::Rejected(rejection)
    }
}

impl From<RejectionCode> for ApiError {
    fn from(code: RejectionCode) -> Self {
        Self::Rejected(code.into())
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if matches!(self, Self::Database(_) | Self::Internal(_)) {
            tracing::error!(error = %self, "request failed");
        }
        let (code, message, limit_name) = match self {
            Self::Request(code, message) => (code, message, None),
            Self::Rejected(rejection) => {
                let (code, message) = describe_rejection(rejection);
                (code, message, rejection.limit_name)
            }
            Self::Database(error) if is_temporary(&error) => {
                (ErrorCode::ServiceUnavailable, "the database is unavailable".to_owned(), None)
            }
            Self::Database(_) | Self::Internal(_) => (ErrorCode::InternalError, "internal error".to_owned(), None),
        };
        (code.get_status(), Json(ErrorResponse { code, message, limit_name })).into_response()
    }
}

fn describe_rejection(rejection: Rejection) -> (ErrorCode, String) {
    let (code, message) = match rejection.code {
        RejectionCode::InvalidOperation => (ErrorCode::InvalidOperation, "the operation is invalid"),
        RejectionCode::ClassNotFound => (ErrorCode::ClassNotFound, "the caller has no class with this id"),
        RejectionCode::EntityNotFound => (ErrorCode::EntityNotFound, "the class has no entity with this id"),
        RejectionCode::Forbidden => (ErrorCode::Forbidden, "the caller's role does not allow this"),
        RejectionCode::LimitExceeded => (ErrorCode::LimitExceeded, "limit exceeded"),
        RejectionCode::InsufficientBalance => (ErrorCode::InsufficientBalance, "cost exceeds the balance"),
        RejectionCode::SubscriptionRequired => (ErrorCode::SubscriptionRequired, "the caller's access has ended"),
    };
    match rejection.limit_name {
        Some(name) => (code, format!("{message}: {name:?} allows at most {}", name.get_maximum())),
        None => (code, message.to_owned()),
    }
}
