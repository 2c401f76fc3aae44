mod password;
pub mod reset;
mod session;
mod sign_in_attempts;

use axum::{extract::State, http::StatusCode};
use chrono_tz::Tz;
use secrecy::SecretString;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::{
    password::{NewPassword, PasswordHasher},
    session::{Session, TokenHash, build_unauthorized_error, find_teacher_id, renew_session, replace_password},
};
use self::{
    session::create_session,
    sign_in_attempts::{ClientAddress, clear_sign_in_attempts, count_sign_in_attempt},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    extract::Json,
    state::AppState,
    values::{Email, Name},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[schema(value_type = String)]
    email: Email,
    #[schema(value_type = String)]
    password: NewPassword,
    #[schema(value_type = String)]
    display_name: Name,
    #[schema(value_type = String)]
    time_zone: Tz,
}

#[derive(Deserialize, ToSchema)]
pub struct SignInRequest {
    email: String,
    #[schema(value_type = String)]
    password: SecretString,
}

#[derive(Serialize, ToSchema)]
pub struct TokenResponse {
    token: String,
}

/// Creates an account with a 14-day trial, and signs it in.
#[utoipa::path(post, path = "/auth/signup", security(()), request_body = SignUpRequest,
    responses((status = OK, body = TokenResponse)))]
pub async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Json<TokenResponse>> {
    let password_hash = state.password_hasher.hash_password(request.password).await?;
    let teacher_id = sqlx::query_scalar!(
        "INSERT INTO teachers (email, password_hash, display_name, time_zone) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING RETURNING id",
        &*request.email,
        password_hash,
        &*request.display_name,
        request.time_zone.name(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ErrorCode::EmailTaken.with_message("an account with this email exists"))?;

    let token = create_session(&state.pool, teacher_id, &password_hash).await?;
    Ok(Json(TokenResponse { token: token.ok_or_else(build_credentials_error)? }))
}

/// Starts a session.
#[utoipa::path(post, path = "/auth/login", security(()), request_body = SignInRequest,
    responses((status = OK, body = TokenResponse)))]
pub async fn sign_in(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<TokenResponse>> {
    let email = Email::try_from(request.email).map_err(|_| build_credentials_error())?;
    // The attempt is counted after the wait for a permit, so queued valid sign-ins are not throttled.
    let permit = state.password_hasher.acquire_permit().await?;
    count_sign_in_attempt(&state.pool, &email, &address).await?;
    let teacher = sqlx::query!("SELECT id, password_hash FROM teachers WHERE email = $1", &*email)
        .fetch_optional(&state.pool)
        .await?;

    let password_hash = teacher.as_ref().map(|teacher| teacher.password_hash.clone());
    let is_verified = permit.verify_password(request.password, password_hash).await?;
    let teacher = teacher.filter(|_| is_verified).ok_or_else(build_credentials_error)?;

    clear_sign_in_attempts(&state.pool, &email, &address).await?;
    let token = create_session(&state.pool, teacher.id, &teacher.password_hash).await?;
    Ok(Json(TokenResponse { token: token.ok_or_else(build_credentials_error)? }))
}

/// Ends the caller's session.
#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT)))]
pub async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE token_hash = $1", session.token_hash).execute(&state.pool).await?;
    state.events.publish([Event::SessionEnded(session.teacher_id)]);
    Ok(StatusCode::NO_CONTENT)
}

fn build_credentials_error() -> ApiError {
    ErrorCode::InvalidCredentials.with_message("email or password is incorrect")
}
