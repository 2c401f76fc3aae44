use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{INVITATION_LIFETIME_DAYS, InvitationStatus, get_invitations, lock_owned_invitation};
use crate::{
    auth::Session,
    classrooms::lock_owned_classroom,
    error::{ApiResult, ErrorCode},
    events::Event,
    extract::{Json, Path},
    limits::LimitName,
    mail::InvitationDetails,
    secrets::generate_code,
    state::AppState,
    throttle,
    values::Email,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateInvitationRequest {
    class_id: Uuid,
    #[schema(value_type = String)]
    email: Email,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SentInvitation {
    id: Uuid,
    code: String,
    expires_at: DateTime<Utc>,
    /// False if the SMTP server did not accept the mail. The code works either way.
    mail_sent: bool,
}

/// Invites a co-teacher by email. Only the owner may.
#[utoipa::path(post, path = "/invitations", request_body = CreateInvitationRequest,
    responses((status = OK, body = SentInvitation)))]
pub async fn create_invitation(
    State(state): State<AppState>,
    session: Session,
    Json(CreateInvitationRequest { class_id, email }): Json<CreateInvitationRequest>,
) -> ApiResult<Json<SentInvitation>> {
    let mut transaction = state.pool.begin().await?;
    lock_owned_classroom(&mut transaction, session.teacher_id, class_id).await?;
    check_invitable(&mut transaction, class_id, &email).await?;
    // The new invitation replaces an expired one for the same address.
    let id = sqlx::query_scalar!(
        "WITH replaced AS (
             UPDATE invitations SET status = 'revoked'
             WHERE class_id = $1 AND email = $2 AND status IN ('pending', 'expired')
         )
         INSERT INTO invitations (class_id, email, code, expires_at) VALUES ($1, $2, $3, now()) RETURNING id",
        class_id,
        &*email,
        generate_code(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    issue_invitation(&state, transaction, &session, id).await.map(Json)
}

/// Mails an invitation's code again and restarts its 7 days. Only the owner may.
#[utoipa::path(post, path = "/invitations/{id}/resend", params(("id" = Uuid, Path)),
    responses((status = OK, body = SentInvitation)))]
pub async fn resend_invitation(
    State(state): State<AppState>,
    session: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<SentInvitation>> {
    let mut transaction = state.pool.begin().await?;
    let invitation = lock_owned_invitation(&mut transaction, session.teacher_id, id).await?;
    invitation.require_unresolved()?;
    if invitation.status == InvitationStatus::Expired {
        check_invitable(&mut transaction, invitation.class_id, &invitation.email).await?;
    }
    issue_invitation(&state, transaction, &session, id).await.map(Json)
}

/// Checks that a locked class can have one more pending invitation, addressed to `email`.
async fn check_invitable(connection: &mut PgConnection, class_id: Uuid, email: &str) -> ApiResult<()> {
    let member_emails = sqlx::query_scalar!(
        "SELECT email FROM memberships JOIN teachers ON id = teacher_id WHERE class_id = $1",
        class_id
    )
    .fetch_all(&mut *connection)
    .await?;
    if member_emails.iter().any(|member_email| member_email == email) {
        return Err(ErrorCode::AlreadyMember.with_message("email belongs to a member of the class"));
    }
    let mut pending_invitations = get_invitations(connection, class_id).await?;
    pending_invitations.retain(|invitation| invitation.status == InvitationStatus::Pending);
    if pending_invitations.iter().any(|invitation| invitation.email == email) {
        return Err(ErrorCode::AlreadyInvited.with_message("email has a pending invitation to the class"));
    }
    let coteacher_count = member_emails.len() - 1 + pending_invitations.len();
    Ok(LimitName::Coteachers.check_count(coteacher_count as i64 + 1)?)
}

/// Starts the invitation's lifetime, commits, and then notifies the invitee.
async fn issue_invitation(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    session: &Session,
    id: Uuid,
) -> ApiResult<SentInvitation> {
    throttle::INVITATION_MAIL.count_attempt(&mut *transaction, &session.teacher_id.to_string()).await?;
    let row = sqlx::query!(
        "UPDATE invitations SET status = 'pending', expires_at = now() + make_interval(days => $2)
         FROM classrooms JOIN teachers AS owner ON owner.id = owner_id
         WHERE invitations.id = $1 AND classrooms.id = class_id
         RETURNING invitations.email, code, expires_at, classrooms.name, owner.display_name,
             (SELECT id FROM teachers WHERE email = invitations.email) AS invitee_id",
        id,
        INVITATION_LIFETIME_DAYS,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;

    state.events.publish(row.invitee_id.map(Event::InvitationReceived));
    let details = InvitationDetails { owner_name: &row.display_name, class_name: &row.name, code: &row.code };
    let mail_sent = state.mailer.send_invitation(&row.email, &details).await;
    Ok(SentInvitation { id, code: row.code, expires_at: row.expires_at, mail_sent })
}
