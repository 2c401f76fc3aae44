use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::{ApiClient, wait_for};

pub struct TestSocket {
    pub stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl TestSocket {
    pub async fn connect(client: &ApiClient, path: &str) -> Self {
        Self { stream: connect_async(format!("ws://{}{path}", client.address)).await.unwrap().0 }
    }

    /// Returns once the server has confirmed the subscription.
    pub async fn connect_to_events(client: &ApiClient) -> Self {
        let mut socket = Self::connect(client, "/events").await;
        socket.send_json(json!({ "token": client.token })).await;
        assert_eq!(socket.receive_json().await, json!({ "type": "sync_required" }));
        socket
    }

    pub async fn send_json(&mut self, value: Value) {
        self.stream.send(Message::text(value.to_string())).await.unwrap();
    }

    /// Returns `None` once the connection has ended.
    pub async fn receive_message(&mut self) -> Option<Message> {
        wait_for(self.stream.next()).await?.ok()
    }

    pub async fn receive_json(&mut self) -> Value {
        loop {
            if let Message::Text(text) = self.receive_message().await.expect("the socket is open") {
                return serde_json::from_str(&text).unwrap();
            }
        }
    }

    /// Skips messages until one satisfies `predicate`.
    pub async fn wait_for_json(&mut self, predicate: impl Fn(&Value) -> bool) {
        wait_for(async { while !predicate(&self.receive_json().await) {} }).await;
    }

    /// Returns the close code, or `None` if the server dropped the connection without one.
    pub async fn wait_for_close(&mut self) -> Option<u16> {
        wait_for(async {
            loop {
                if let Message::Close(frame) = self.receive_message().await? {
                    return frame.map(|frame| frame.code.into());
                }
            }
        })
        .await
    }
}
