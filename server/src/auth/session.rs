use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    secrets::{generate_session_token, hash_secret},
    state::AppState,
};

/// The hash of a request's bearer token, not yet looked up.
///
/// `/ops` and `/sync` take this instead of a `Session`, and look it up in a query that they need anyway.
pub struct TokenHash(pub Vec<u8>);

/// The signed-in caller.
pub struct Session {
    pub teacher_id: Uuid,
    pub token_hash: Vec<u8>,
}

impl FromRequestParts<AppState> for TokenHash {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &AppState) -> ApiResult<Self> {
        let authorization = parts.headers.get(header::AUTHORIZATION).and_then(|value| value.to_str().ok());
        match authorization.and_then(|value| value.split_once(' ')) {
            Some((scheme, token)) if scheme.eq_ignore_ascii_case("bearer") => Ok(Self(hash_secret(token))),
            _ => Err(build_unauthorized_error()),
        }
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let TokenHash(token_hash) = TokenHash::from_request_parts(parts, state).await?;
        let teacher_id = find_teacher_id(&state.pool, &token_hash).await?.ok_or_else(build_unauthorized_error)?;
        Ok(Self { teacher_id, token_hash })
    }
}

pub fn build_unauthorized_error() -> ApiError {
    ErrorCode::Unauthorized.with_message("the bearer token is missing or invalid")
}

/// Returns the new session's token, or `None` if the password changed after it was verified.
pub async fn create_session(
    executor: impl PgExecutor<'_>,
    teacher_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<Option<String>> {
    let token = generate_session_token();
    let result = sqlx::query!(
        "INSERT INTO sessions (token_hash, teacher_id)
         SELECT $1, id FROM teachers WHERE id = $2 AND password_hash = $3 FOR SHARE",
        hash_secret(&token),
        teacher_id,
        password_hash,
    )
    .execute(executor)
    .await?;
    Ok((result.rows_affected() == 1).then_some(token))
}

/// Returns a session's teacher, or `None` if the session has ended.
pub async fn find_teacher_id(executor: impl PgExecutor<'_>, token_hash: &[u8]) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT teacher_id FROM sessions WHERE token_hash = $1", token_hash)
        .fetch_optional(executor)
        .await
}

/// Postpones a session's expiry and returns its teacher, or `None` if the session has ended.
pub async fn renew_session(executor: impl PgExecutor<'_>, token_hash: &[u8]) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE sessions SET last_connected_at = now() WHERE token_hash = $1 RETURNING teacher_id",
        token_hash,
    )
    .fetch_optional(executor)
    .await
}

/// Stores a password, voids any reset code, and ends every session except `kept_token_hash`.
pub async fn replace_password(
    connection: &mut PgConnection,
    teacher_id: Uuid,
    password_hash: &str,
    kept_token_hash: Option<&[u8]>,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE teachers SET password_hash = $2 WHERE id = $1", teacher_id, password_hash)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM password_resets WHERE teacher_id = $1", teacher_id).execute(&mut *connection).await?;
    sqlx::query!(
        "DELETE FROM sessions WHERE teacher_id = $1 AND token_hash IS DISTINCT FROM $2",
        teacher_id,
        kept_token_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}
