use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use subtle::ConstantTimeEq;
use utoipa::ToSchema;

use super::{ClientAddress, NewPassword, clear_sign_in_attempts, replace_password};
use crate::{
    classrooms::lock_teacher,
    error::{ApiError, ApiResult, ErrorCode},
    events::Event,
    extract::Json,
    secrets::{generate_code, hash_secret, normalize_code},
    state::AppState,
    throttle,
    values::Email,
};

pub const RESET_CODE_LIFETIME_MINUTES: i32 = 30;
const MAX_RESET_ATTEMPTS: i32 = 5;

#[derive(Deserialize, ToSchema)]
pub struct ForgotPasswordRequest {
    #[schema(value_type = String)]
    email: Email,
}

#[derive(Deserialize, ToSchema)]
pub struct ResetPasswordRequest {
    #[schema(value_type = String)]
    email: Email,
    code: String,
    #[schema(value_type = String)]
    password: NewPassword,
}

/// Mails a reset code. The response is the same whether or not the account exists.
#[utoipa::path(post, path = "/auth/forgot", security(()), request_body = ForgotPasswordRequest,
    responses((status = NO_CONTENT)))]
pub async fn send_reset_code(
    State(state): State<AppState>,
    Json(ForgotPasswordRequest { email }): Json<ForgotPasswordRequest>,
) -> ApiResult<StatusCode> {
    throttle::RESET_MAIL.count_attempt(&state.pool, &email).await?;
    let code = generate_code();
    let result = sqlx::query!(
        "INSERT INTO password_resets (teacher_id, code_hash, expires_at)
         SELECT id, $2, now() + make_interval(mins => $3) FROM teachers WHERE email = $1 FOR KEY SHARE
         ON CONFLICT (teacher_id) DO UPDATE
             SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        &*email,
        hash_secret(&code),
        RESET_CODE_LIFETIME_MINUTES,
    )
    .execute(&state.pool)
    .await?;

    if result.rows_affected() == 1 {
        // Not awaited, because the duration of the delivery would reveal that the account exists.
        tokio::spawn(async move { state.mailer.send_reset_code(&email, &code).await });
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Sets a new password with a reset code, and ends every session.
#[utoipa::path(post, path = "/auth/reset", security(()), request_body = ResetPasswordRequest,
    responses((status = NO_CONTENT)))]
pub async fn reset_password(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(request): Json<ResetPasswordRequest>,
) -> ApiResult<StatusCode> {
    let code_hash = hash_secret(&normalize_code(&request.code));
    let teacher_id = sqlx::query!(
        "UPDATE password_resets SET attempt_count = attempt_count + 1
         WHERE teacher_id = (SELECT id FROM teachers WHERE email = $1)
             AND expires_at > now() AND attempt_count < $2
         RETURNING teacher_id, code_hash",
        &*request.email,
        MAX_RESET_ATTEMPTS,
    )
    .fetch_optional(&state.pool)
    .await?
    .filter(|reset| reset.code_hash.ct_eq(&code_hash).into())
    .ok_or_else(build_code_error)?
    .teacher_id;
    let password_hash = state.password_hasher.hash_password(request.password).await?;

    let mut transaction = state.pool.begin().await?;
    lock_teacher(&mut transaction, teacher_id).await?;
    // Of two concurrent requests with the same code, only one finds it here.
    sqlx::query_scalar!(
        "SELECT teacher_id FROM password_resets WHERE teacher_id = $1 AND code_hash = $2",
        teacher_id,
        code_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_code_error)?;
    replace_password(&mut transaction, teacher_id, &password_hash, None).await?;
    transaction.commit().await?;

    state.events.publish([Event::SessionEnded(teacher_id)]);
    clear_sign_in_attempts(&state.pool, &request.email, &address).await?;
    Ok(StatusCode::NO_CONTENT)
}

fn build_code_error() -> ApiError {
    ErrorCode::InvalidResetCode.with_message("code is wrong, used, expired or out of attempts")
}
