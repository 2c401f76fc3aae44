use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use crate::{
    auth::Session,
    classrooms::{Role, get_role, increment_versions, lock_classroom, lock_teacher},
    display::replace_display_token,
    error::ApiResult,
    extract::Path,
    rejection::RejectionCode,
    state::AppState,
};

/// Removes a co-teacher: the owner removes any, and a co-teacher leaves. Voids the display link.
#[utoipa::path(delete, path = "/classrooms/{id}/members/{teacherId}",
    params(("id" = Uuid, Path), ("teacherId" = Uuid, Path)), responses((status = NO_CONTENT)))]
pub async fn remove_member(
    State(state): State<AppState>,
    session: Session,
    Path((class_id, member_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let is_self = member_id == session.teacher_id;
    match get_role(&mut *transaction, session.teacher_id, class_id).await? {
        Role::Owner if !is_self => {}
        Role::Coteacher if is_self => {}
        _ => return Err(RejectionCode::Forbidden.into()),
    }

    lock_teacher(&mut transaction, member_id).await?;
    lock_classroom(&mut transaction, class_id).await?;
    // Before the deletion, so that the removed teacher's devices are notified too.
    let events = increment_versions(&mut transaction, &[class_id]).await?;
    sqlx::query!(
        "DELETE FROM memberships WHERE class_id = $1 AND teacher_id = $2 RETURNING teacher_id",
        class_id,
        member_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(RejectionCode::EntityNotFound)?;
    replace_display_token(&mut transaction, class_id).await?;
    transaction.commit().await?;

    state.events.publish(events);
    Ok(StatusCode::NO_CONTENT)
}
