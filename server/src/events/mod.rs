//! Live updates. A device's event carries no data: it tells the device to call `/sync`.

mod hub;
mod relay;
mod socket;

use axum::{
    extract::{
        State,
        ws::{WebSocketUpgrade, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::{
    hub::{AwardTotals, Delivery, Event, EventHub, Topic},
    relay::EventRelay,
    socket::{ClientSocket, upgrade_socket},
};
use crate::{
    auth::{find_teacher_id, renew_session},
    database::retry_query,
    error::ApiResult,
    secrets::hash_secret,
    state::AppState,
};

const CLOSE_CODE_UNAUTHORIZED: u16 = 4401;

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerEvent {
    SyncRequired,
    InvitationReceived,
}

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

/// Opens a WebSocket that sends a `ServerEvent` for each change.
///
/// The client's first message is `{ token }`, which the server confirms with `sync_required`.
/// The socket closes with code 4401 when the session ends.
#[utoipa::path(get, path = "/events", security(()), responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_event_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    Ok(upgrade_socket(upgrade?, state.config.socket_timeout, |socket| send_events(state, socket)))
}

async fn send_events(state: AppState, mut socket: ClientSocket) -> anyhow::Result<()> {
    let message: AuthenticationMessage = socket.receive_json().await?;
    let token_hash = hash_secret(&message.token);
    let Some(teacher_id) = retry_query(|| renew_session(&state.pool, &token_hash)).await? else {
        return socket.close(CLOSE_CODE_UNAUTHORIZED, "unauthorized").await;
    };

    let mut subscription = state.events.subscribe(Topic::Teacher(teacher_id));
    // Events from before the subscription were missed.
    let mut delivery = Delivery::Gap;
    loop {
        let may_have_ended = matches!(delivery, Delivery::Gap | Delivery::Event(Event::SessionEnded(_)));
        if may_have_ended && retry_query(|| find_teacher_id(&state.pool, &token_hash)).await?.is_none() {
            return socket.close(CLOSE_CODE_UNAUTHORIZED, "unauthorized").await;
        }
        let event = match delivery {
            Delivery::Event(Event::InvitationReceived(_)) => ServerEvent::InvitationReceived,
            _ => ServerEvent::SyncRequired,
        };
        socket.send_json(&event).await?;
        delivery = socket.wait_for_delivery(&mut subscription).await?;
    }
}
