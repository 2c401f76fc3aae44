//! A WebSocket that drops clients that are silent or slow.

use std::time::Duration;

use anyhow::{Context, bail, ensure};
use axum::{
    extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade},
    response::Response,
};
use serde::{Serialize, de::DeserializeOwned};
use tokio::time::{Instant, sleep_until, timeout};

use super::hub::{Delivery, Subscription};

/// The only message that a client sends is its token.
const MAX_MESSAGE_BYTES: usize = 1024;
/// Bounds the pongs queued for a client that sends pings and never reads. A `DisplayState` is under 100 KB.
const MAX_WRITE_BUFFER_BYTES: usize = 256 * 1024;

pub struct ClientSocket {
    socket: WebSocket,
    timeout: Duration,
    next_ping_at: Instant,
    is_awaiting_pong: bool,
}

/// Completes the handshake and runs `serve`. An error from `serve` drops the connection.
pub fn upgrade_socket<F: Future<Output = anyhow::Result<()>> + Send>(
    upgrade: WebSocketUpgrade,
    timeout: Duration,
    serve: impl FnOnce(ClientSocket) -> F + Send + 'static,
) -> Response {
    upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_write_buffer_size(MAX_WRITE_BUFFER_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| async move {
            let socket =
                ClientSocket { socket, timeout, next_ping_at: Instant::now() + timeout, is_awaiting_pong: false };
            if let Err(error) = serve(socket).await {
                tracing::debug!(%error, "WebSocket dropped");
            }
        })
}

impl ClientSocket {
    pub async fn receive_json<T: DeserializeOwned>(&mut self) -> anyhow::Result<T> {
        let message = timeout(self.timeout, self.socket.recv()).await?.context("the client disconnected")??;
        serde_json::from_slice(&message.into_data()).context("the message is not the expected JSON")
    }

    pub async fn send_json(&mut self, value: &impl Serialize) -> anyhow::Result<()> {
        self.send_message(Message::text(serde_json::to_string(value)?)).await
    }

    pub async fn close(mut self, code: u16, reason: &'static str) -> anyhow::Result<()> {
        self.send_message(Message::Close(Some(CloseFrame { code, reason: reason.into() }))).await
    }

    /// Waits for the subscription's next delivery, and meanwhile checks that the client answers pings.
    pub async fn wait_for_delivery(&mut self, subscription: &mut Subscription<'_>) -> anyhow::Result<Delivery> {
        loop {
            tokio::select! {
                delivery = subscription.receive_delivery() => return Ok(delivery),
                message = self.socket.recv() => match message.transpose()? {
                    Some(Message::Pong(_)) => self.is_awaiting_pong = false,
                    Some(_) => {}
                    None => bail!("the client disconnected"),
                },
                () = sleep_until(self.next_ping_at) => self.send_ping().await?,
            }
        }
    }

    async fn send_ping(&mut self) -> anyhow::Result<()> {
        ensure!(!self.is_awaiting_pong, "the client did not answer a ping within {:?}", self.timeout);
        self.is_awaiting_pong = true;
        self.next_ping_at = Instant::now() + self.timeout;
        self.send_message(Message::Ping(Default::default())).await
    }

    async fn send_message(&mut self, message: Message) -> anyhow::Result<()> {
        Ok(timeout(self.timeout, self.socket.send(message)).await.context("the client stopped reading")??)
    }
}
