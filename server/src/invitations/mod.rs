pub mod accept;
pub mod send;

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::Session,
    classrooms::{get_role, lock_owned_classroom},
    error::{ApiError, ApiResult, ErrorCode},
    extract::{Json, Path},
    state::AppState,
};

pub const INVITATION_LIFETIME_DAYS: i32 = 7;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invitation_status", rename_all = "snake_case")]
enum InvitationStatus {
    Pending,
    Accepted,
    Revoked,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    id: Uuid,
    email: String,
    code: String,
    status: InvitationStatus,
    expires_at: DateTime<Utc>,
    #[serde(skip)]
    class_id: Uuid,
}

impl Invitation {
    /// Fails for an invitation that is accepted or revoked.
    fn require_unresolved(&self) -> ApiResult<()> {
        match self.status {
            InvitationStatus::Pending | InvitationStatus::Expired => Ok(()),
            InvitationStatus::Accepted => Err(ErrorCode::InvitationUsed.with_message("the invitation was accepted")),
            InvitationStatus::Revoked => Err(ErrorCode::InvitationRevoked.with_message("the invitation was revoked")),
        }
    }
}

/// Lists a class's pending and expired invitations. Only the owner may.
#[utoipa::path(get, path = "/classrooms/{id}/invitations", params(("id" = Uuid, Path)),
    responses((status = OK, body = Vec<Invitation>)))]
pub async fn list_invitations(
    State(state): State<AppState>,
    session: Session,
    Path(class_id): Path<Uuid>,
) -> ApiResult<Json<Vec<Invitation>>> {
    let mut connection = state.pool.acquire().await?;
    get_role(&mut *connection, session.teacher_id, class_id).await?.require_owner()?;
    let mut invitations = get_invitations(&mut connection, class_id).await?;
    invitations.retain(|invitation| invitation.require_unresolved().is_ok());
    Ok(Json(invitations))
}

/// Revokes an invitation that has not been accepted. Only the owner may.
#[utoipa::path(delete, path = "/invitations/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
pub async fn revoke_invitation(
    State(state): State<AppState>,
    session: Session,
    Path(invitation_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let invitation = lock_owned_invitation(&mut transaction, session.teacher_id, invitation_id).await?;
    if invitation.status != InvitationStatus::Revoked {
        invitation.require_unresolved()?;
        set_status(&mut transaction, invitation_id, InvitationStatus::Revoked).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// A pending invitation past `expires_at` is returned as expired, whether or not a job has marked it.
async fn get_invitations(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Invitation>> {
    sqlx::query_as!(
        Invitation,
        r#"SELECT id, class_id, email, code, expires_at,
               CASE WHEN status = 'pending' AND expires_at <= now() THEN 'expired' ELSE status END AS "status!: _"
           FROM invitations WHERE class_id = $1 ORDER BY created_at, id"#,
        class_id,
    )
    .fetch_all(connection)
    .await
}

async fn lock_owned_invitation(connection: &mut PgConnection, teacher_id: Uuid, id: Uuid) -> ApiResult<Invitation> {
    let class_id = sqlx::query_scalar!(
        "SELECT class_id FROM invitations JOIN memberships USING (class_id) WHERE id = $1 AND teacher_id = $2",
        id,
        teacher_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(build_not_found_error)?;
    lock_owned_classroom(connection, teacher_id, class_id).await?;
    let invitations = get_invitations(connection, class_id).await?;
    invitations.into_iter().find(|invitation| invitation.id == id).ok_or_else(build_not_found_error)
}

async fn set_status(connection: &mut PgConnection, id: Uuid, status: InvitationStatus) -> sqlx::Result<()> {
    sqlx::query!("UPDATE invitations SET status = $2 WHERE id = $1", id, status as InvitationStatus)
        .execute(connection)
        .await?;
    Ok(())
}

fn build_not_found_error() -> ApiError {
    ErrorCode::InvitationNotFound.with_message("no invitation has this id or code")
}
