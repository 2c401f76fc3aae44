use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{InvitationStatus, build_not_found_error, get_invitations, set_status};
use crate::{
    auth::Session,
    classrooms::{check_classroom_limit, increment_versions, lock_classroom, lock_teacher},
    error::{ApiResult, ErrorCode},
    extract::Json,
    secrets::normalize_code,
    state::AppState,
    throttle,
};

#[derive(Deserialize, ToSchema)]
pub struct AcceptInvitationRequest {
    /// In any letter case, with or without spaces.
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptInvitationResponse {
    class_id: Uuid,
}

/// Makes the caller a co-teacher. A code works once, for whichever account enters it.
#[utoipa::path(post, path = "/invitations/accept", request_body = AcceptInvitationRequest,
    responses((status = OK, body = AcceptInvitationResponse)))]
pub async fn accept_invitation(
    State(state): State<AppState>,
    Session { teacher_id, .. }: Session,
    Json(request): Json<AcceptInvitationRequest>,
) -> ApiResult<Json<AcceptInvitationResponse>> {
    let code = normalize_code(&request.code);
    let class_id = find_invited_class(&state, teacher_id, &code).await?;

    let mut transaction = state.pool.begin().await?;
    lock_teacher(&mut transaction, teacher_id).await?;
    if !lock_classroom(&mut transaction, class_id).await? {
        return Err(build_not_found_error());
    }
    let invitations = get_invitations(&mut transaction, class_id).await?;
    let invitation = invitations.iter().find(|invitation| invitation.code == code).ok_or_else(build_not_found_error)?;
    invitation.require_unresolved()?;
    if invitation.status == InvitationStatus::Expired {
        return Err(ErrorCode::InvitationExpired.with_message("the invitation has expired"));
    }

    check_classroom_limit(&mut transaction, teacher_id, class_id).await?;
    sqlx::query!(
        "INSERT INTO memberships (class_id, teacher_id, role) VALUES ($1, $2, 'coteacher')
         ON CONFLICT DO NOTHING RETURNING class_id",
        class_id,
        teacher_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ErrorCode::AlreadyMember.with_message("the caller is a member of the class"))?;
    set_status(&mut transaction, invitation.id, InvitationStatus::Accepted).await?;
    let events = increment_versions(&mut transaction, &[class_id]).await?;
    transaction.commit().await?;

    state.events.publish(events);
    Ok(Json(AcceptInvitationResponse { class_id }))
}

/// Looks a code up. Only unknown codes count towards the throttle.
async fn find_invited_class(state: &AppState, teacher_id: Uuid, code: &str) -> ApiResult<Uuid> {
    let subject = teacher_id.to_string();
    throttle::INVITATION_CODE.count_attempt(&state.pool, &subject).await?;
    let class_id = sqlx::query_scalar!("SELECT class_id FROM invitations WHERE code = $1", code)
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(build_not_found_error)?;
    throttle::INVITATION_CODE.refund_attempt(&state.pool, &subject).await?;
    Ok(class_id)
}
