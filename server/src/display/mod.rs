//! The read-only display, which anyone with a class's display token can see.

mod content;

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

use self::content::{DisplayContent, DisplayState, find_display_content};
use crate::{
    auth::Session,
    classrooms::{increment_versions, lock_owned_classroom},
    database::retry_query,
    error::{ApiResult, ErrorCode},
    events::{ClientSocket, Delivery, Event, Topic, upgrade_socket},
    extract::{Json, Path},
    secrets::generate_display_token,
    state::AppState,
};

const CLOSE_CODE_DISPLAY_NOT_FOUND: u16 = 4404;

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
    Ok(Json(require_display_content(&state.pool, &token).await?.state))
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
    let class_id = require_display_content(&state.pool, &token).await?.class_id;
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
    while let Some(mut content) = retry_query(|| find_display_content(&state.pool, &token)).await? {
        if sent_state.as_ref() != Some(&content.state) {
            socket.send_json(&content.state).await?;
        }
        // An award needs no query, unless some other change came before it.
        while let Delivery::Event(Event::ClassroomChanged(_, Some(totals))) =
            socket.wait_for_delivery(&mut subscription).await?
            && totals.version == content.version + 1
        {
            content.apply_totals(&totals);
            socket.send_json(&content.state).await?;
        }
        sent_state = Some(content.state);
    }
    socket.close(CLOSE_CODE_DISPLAY_NOT_FOUND, "display_not_found").await
}

async fn require_display_content(pool: &PgPool, token: &str) -> ApiResult<DisplayContent> {
    let content = find_display_content(pool, token).await?;
    content.ok_or_else(|| ErrorCode::DisplayNotFound.with_message("no class has this display token"))
}
