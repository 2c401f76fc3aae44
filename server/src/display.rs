//! The read-only display, which anyone with a class's display token can see.

use axum::{
    extract::{
        State,
        ws::{WebSocketUpgrade, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::Session,
    classrooms::{increment_versions, lock_owned_classroom},
    database::retry_query,
    error::{ApiResult, ErrorCode},
    events::{ClientSocket, Topic, upgrade_socket},
    extract::{Json, Path},
    secrets::generate_display_token,
    state::AppState,
};

const CLOSE_CODE_DISPLAY_NOT_FOUND: u16 = 4404;

#[derive(PartialEq, Serialize, ToSchema)]
pub struct DisplayState {
    opacity: i32,
    /// Unarchived students, in creation order.
    students: Vec<DisplayStudent>,
    #[serde(skip)]
    class_id: Uuid,
}

#[derive(PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DisplayStudent {
    nickname: String,
    avatar_id: String,
    earned_points: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DisplayTokenResponse {
    display_token: String,
}

/// Replaces the display token, which voids the old link. Only the owner may.
#[utoipa::path(post, path = "/classrooms/{id}/display-token", params(("id" = Uuid, Path)),
    responses((status = OK, body = DisplayTokenResponse)))]
pub async fn regenerate_display_token(
    State(state): State<AppState>,
    session: Session,
    Path(class_id): Path<Uuid>,
) -> ApiResult<Json<DisplayTokenResponse>> {
    let mut transaction = state.pool.begin().await?;
    lock_owned_classroom(&mut transaction, session.teacher_id, class_id).await?;
    let display_token = replace_display_token(&mut transaction, class_id).await?;
    let events = increment_versions(&mut transaction, &[class_id]).await?;
    transaction.commit().await?;

    state.events.publish(events);
    Ok(Json(DisplayTokenResponse { display_token }))
}

/// Returns nicknames, avatars and earned points.
#[utoipa::path(get, path = "/display/{token}", security(()), params(("token" = String, Path)),
    responses((status = OK, body = DisplayState)))]
pub async fn get_display(State(state): State<AppState>, Path(token): Path<String>) -> ApiResult<Json<DisplayState>> {
    Ok(Json(require_display_state(&state.pool, &token).await?))
}

/// Opens a WebSocket that sends the `DisplayState` at once and after each change.
///
/// The socket closes with code 4404 when the link is voided.
#[utoipa::path(get, path = "/display/{token}/events", security(()), params(("token" = String, Path)),
    responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_display_socket(
    State(state): State<AppState>,
    Path(token): Path<String>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let class_id = require_display_state(&state.pool, &token).await?.class_id;
    Ok(upgrade_socket(upgrade?, state.config.socket_timeout, move |socket| {
        send_display_states(state, socket, class_id, token)
    }))
}

pub async fn replace_display_token(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<String> {
    let token = generate_display_token();
    sqlx::query!("UPDATE classrooms SET display_token = $2 WHERE id = $1", class_id, token).execute(connection).await?;
    Ok(token)
}

async fn send_display_states(
    state: AppState,
    mut socket: ClientSocket,
    class_id: Uuid,
    token: String,
) -> anyhow::Result<()> {
    let mut subscription = state.events.subscribe(Topic::Classroom(class_id));
    let mut sent_state = None;
    while let Some(display_state) = retry_query(|| find_display_state(&state.pool, &token)).await? {
        if sent_state.as_ref() != Some(&display_state) {
            socket.send_json(&display_state).await?;
            sent_state = Some(display_state);
        }
        socket.wait_for_delivery(&mut subscription).await?;
    }
    socket.close(CLOSE_CODE_DISPLAY_NOT_FOUND, "display_not_found").await
}

async fn require_display_state(pool: &PgPool, token: &str) -> ApiResult<DisplayState> {
    let display_state = find_display_state(pool, token).await?;
    display_state.ok_or_else(|| ErrorCode::DisplayNotFound.with_message("no class has this display token"))
}

async fn find_display_state(pool: &PgPool, token: &str) -> sqlx::Result<Option<DisplayState>> {
    // PostgreSQL fails on a NUL in a parameter.
    if token.contains('\0') {
        return Ok(None);
    }
    // A class without students yields one row, whose student columns are null.
    let rows = sqlx::query!(
        r#"SELECT classrooms.id, display_opacity,
               nickname AS "nickname?", avatar_id AS "avatar_id?", earned_points AS "earned_points?"
           FROM classrooms LEFT JOIN students ON class_id = classrooms.id AND archived_at IS NULL
           WHERE display_token = $1 AND deleted_at IS NULL ORDER BY sort_order"#,
        token,
    )
    .fetch_all(pool)
    .await?;
    let Some((class_id, opacity)) = rows.first().map(|row| (row.id, row.display_opacity)) else {
        return Ok(None);
    };
    let students = rows.into_iter().filter_map(|row| {
        Some(DisplayStudent { nickname: row.nickname?, avatar_id: row.avatar_id?, earned_points: row.earned_points? })
    });
    Ok(Some(DisplayState { opacity, students: students.collect(), class_id }))
}
