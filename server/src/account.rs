use axum::{extract::State, http::StatusCode};
use secrecy::SecretString;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::{NewPassword, Session, build_unauthorized_error, replace_password},
    classrooms::{increment_versions, lock_teacher},
    display::replace_display_token,
    error::{ApiResult, ErrorCode},
    events::Event,
    extract::Json,
    state::AppState,
    throttle,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[schema(value_type = String)]
    current_password: SecretString,
    #[schema(value_type = String)]
    new_password: NewPassword,
}

#[derive(Deserialize, ToSchema)]
pub struct DeleteAccountRequest {
    #[schema(value_type = String)]
    password: SecretString,
}

/// Changes the password, and ends the sessions of the caller's other devices.
#[utoipa::path(post, path = "/account/password", request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT)))]
pub async fn change_password(
    State(state): State<AppState>,
    session: Session,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, session.teacher_id, request.current_password).await?;
    let password_hash = state.password_hasher.hash_password(request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(&mut transaction, session.teacher_id, &password_hash, Some(&session.token_hash)).await?;
    transaction.commit().await?;

    state.events.publish([Event::SessionEnded(session.teacher_id)]);
    Ok(StatusCode::NO_CONTENT)
}

/// Erases the account and the classes that it owns. Its awards in other classes stay.
#[utoipa::path(delete, path = "/account", request_body = DeleteAccountRequest, responses((status = NO_CONTENT)))]
pub async fn delete_account(
    State(state): State<AppState>,
    Session { teacher_id, .. }: Session,
    Json(request): Json<DeleteAccountRequest>,
) -> ApiResult<StatusCode> {
    confirm_password(&state, teacher_id, request.password).await?;

    let mut transaction = state.pool.begin().await?;
    lock_teacher(&mut transaction, teacher_id).await?;
    // Includes classes that the teacher has left: their snapshots can name the teacher in `awardedBy`.
    let class_ids = sqlx::query_scalar!(
        "SELECT id FROM classrooms WHERE id IN (
             SELECT class_id FROM memberships WHERE teacher_id = $1
             UNION SELECT class_id FROM award_batches WHERE awarded_by = $1
             UNION SELECT class_id FROM redemptions WHERE redeemed_by = $1
         )
         ORDER BY id FOR NO KEY UPDATE",
        teacher_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let cotaught_class_ids = sqlx::query_scalar!(
        "SELECT class_id FROM memberships WHERE teacher_id = $1 AND role = 'coteacher'",
        teacher_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for class_id in cotaught_class_ids {
        replace_display_token(&mut transaction, class_id).await?;
    }
    let events = increment_versions(&mut transaction, &class_ids).await?;
    // A pending invitation stays: it belongs to its class's owner, and its code works for any account.
    sqlx::query!(
        "DELETE FROM invitations
         WHERE status <> 'pending' AND email = (SELECT email FROM teachers WHERE id = $1)",
        teacher_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM teachers WHERE id = $1", teacher_id).execute(&mut *transaction).await?;
    transaction.commit().await?;

    state.events.publish([Event::SessionEnded(teacher_id)]);
    state.events.publish(events);
    Ok(StatusCode::NO_CONTENT)
}

async fn confirm_password(state: &AppState, teacher_id: Uuid, password: SecretString) -> ApiResult<()> {
    let subject = teacher_id.to_string();
    throttle::PASSWORD_CONFIRMATION.count_attempt(&state.pool, &subject).await?;
    let password_hash = sqlx::query_scalar!("SELECT password_hash FROM teachers WHERE id = $1", teacher_id)
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(build_unauthorized_error)?;

    let permit = state.password_hasher.acquire_permit().await?;
    if !permit.verify_password(password, Some(password_hash)).await? {
        return Err(ErrorCode::WrongPassword.with_message("password is incorrect"));
    }
    Ok(throttle::PASSWORD_CONFIRMATION.clear_attempts(&state.pool, &subject).await?)
}
