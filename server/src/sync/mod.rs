//! `GET /sync`: the caller's account, and each class that differs from the device's copy.

mod snapshot;
mod snapshot_types;
mod teacher;

use std::collections::HashMap;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use self::{
    snapshot::get_snapshot,
    snapshot_types::ClassroomSnapshot,
    teacher::{Teacher, get_teacher},
};
use crate::{
    auth::TokenHash,
    database::begin_snapshot,
    error::{ApiResult, ErrorCode},
    extract::{Json, Query},
    limits::RESTORE_PERIOD_DAYS,
    state::AppState,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SyncQuery {
    /// The device's versions, as comma-separated `<classId>:<version>` pairs.
    since: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncResponse {
    teacher: Teacher,
    /// Every class that the teacher can open, in creation order.
    class_ids: Vec<Uuid>,
    /// The classes whose version differs from `since`.
    classrooms: Vec<ClassroomSnapshot>,
    deleted_classrooms: Vec<DeletedClassroom>,
}

/// A class that its owner can restore.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletedClassroom {
    id: Uuid,
    name: String,
    deleted_at: DateTime<Utc>,
}

/// Returns the teacher and the changed classes, all from one database snapshot.
#[utoipa::path(get, path = "/sync", params(SyncQuery), responses((status = OK, body = SyncResponse)))]
pub async fn get_changes(
    State(state): State<AppState>,
    token_hash: TokenHash,
    Query(query): Query<SyncQuery>,
) -> ApiResult<Json<SyncResponse>> {
    let device_versions = parse_versions(&query.since.unwrap_or_default())
        .ok_or_else(|| ErrorCode::InvalidRequest.with_message("since must be a list of <classId>:<version>"))?;

    let mut transaction = begin_snapshot(&state.pool).await?;
    let teacher = get_teacher(&mut transaction, &token_hash, state.config.checkout.clone()).await?;
    let classrooms = sqlx::query!(
        "SELECT id, version, name, deleted_at FROM memberships JOIN classrooms ON id = class_id
         WHERE teacher_id = $1
             AND (deleted_at IS NULL OR (role = 'owner' AND deleted_at > now() - make_interval(days => $2)))
         ORDER BY deleted_at DESC, creation_order",
        teacher.id,
        RESTORE_PERIOD_DAYS,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let mut response =
        SyncResponse { teacher, class_ids: Vec::new(), classrooms: Vec::new(), deleted_classrooms: Vec::new() };
    for classroom in classrooms {
        let id = classroom.id;
        if let Some(deleted_at) = classroom.deleted_at {
            response.deleted_classrooms.push(DeletedClassroom { id, name: classroom.name, deleted_at });
            continue;
        }
        response.class_ids.push(id);
        if device_versions.get(&id) != Some(&classroom.version) {
            response.classrooms.push(get_snapshot(&mut transaction, id).await?);
        }
    }
    Ok(Json(response))
}

fn parse_versions(since: &str) -> Option<HashMap<Uuid, i64>> {
    since
        .split_terminator(',')
        .map(|pair| {
            let (class_id, version) = pair.split_once(':')?;
            Some((class_id.parse().ok()?, version.parse().ok()?))
        })
        .collect()
}
