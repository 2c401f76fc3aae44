//! Shares events between instances by `LISTEN` and `NOTIFY`.
//!
//! `NOTIFY` runs outside the writing transaction, because notifying transactions commit one at a time.
//! The clients' polls cover a notification that is lost.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::{
    PgPool,
    postgres::{PgConnectOptions, PgListener, PgPoolOptions},
    types::Json,
};
use tokio::{sync::mpsc, time::sleep};
use uuid::Uuid;

use super::{Event, EventHub};
use crate::{database::describe_database_error, state::Services};

const CHANNEL: &str = "tallywood_events";
/// Keeps a payload below PostgreSQL's limit of 8,000 bytes.
const MAX_EVENTS_PER_NOTIFICATION: usize = 100;
/// Events published within this interval share one notification.
const NOTIFY_INTERVAL: Duration = Duration::from_millis(10);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Deserialize, Serialize)]
struct Notification {
    instance_id: Uuid,
    events: Vec<Event>,
}

pub struct EventRelay {
    listener: PgListener,
    outgoing_events: mpsc::Receiver<Event>,
}

impl EventRelay {
    pub async fn connect(options: &PgConnectOptions, outgoing_events: mpsc::Receiver<Event>) -> sqlx::Result<Self> {
        // The listener keeps its connection, so it does not take one from the requests' pool.
        let pool = PgPoolOptions::new().max_connections(1).connect_lazy_with(options.clone());
        let mut listener = PgListener::connect_with(&pool).await?;
        listener.listen(CHANNEL).await?;
        Ok(Self { listener, outgoing_events })
    }

    /// Runs until it is dropped.
    pub async fn run(self, services: &Services) {
        let instance_id = Uuid::new_v4();
        tokio::join!(
            send_notifications(self.outgoing_events, &services.pool, instance_id),
            receive_notifications(self.listener, &services.events, instance_id),
        );
    }
}

async fn send_notifications(mut outgoing_events: mpsc::Receiver<Event>, pool: &PgPool, instance_id: Uuid) {
    let mut notification = Notification { instance_id, events: Vec::new() };
    while outgoing_events.recv_many(&mut notification.events, MAX_EVENTS_PER_NOTIFICATION).await > 0 {
        let query = sqlx::query!("SELECT pg_notify($1, $2::jsonb::text)", CHANNEL, Json(&notification) as _);
        if let Err(error) = query.execute(pool).await {
            tracing::warn!(error = describe_database_error(&error), "NOTIFY failed");
        }
        if notification.events.len() < MAX_EVENTS_PER_NOTIFICATION {
            sleep(NOTIFY_INTERVAL).await;
        }
        notification.events.clear();
    }
}

async fn receive_notifications(mut listener: PgListener, hub: &EventHub, instance_id: Uuid) {
    loop {
        match listener.try_recv().await {
            Ok(Some(message)) => deliver_notification(message.payload(), hub, instance_id),
            // The listener lost its connection and has subscribed again.
            Ok(None) => hub.deliver_gap(),
            Err(error) => {
                tracing::warn!(error = describe_database_error(&error), "LISTEN failed");
                sleep(RECONNECT_DELAY).await;
                if listener.listen(CHANNEL).await.is_ok() {
                    hub.deliver_gap();
                }
            }
        }
    }
}

fn deliver_notification(payload: &str, hub: &EventHub, instance_id: Uuid) {
    match serde_json::from_str::<Notification>(payload) {
        // `EventHub::publish` has already delivered this instance's own events.
        Ok(notification) if notification.instance_id == instance_id => {}
        Ok(notification) => notification.events.into_iter().for_each(|event| hub.deliver_event(event)),
        Err(error) => tracing::warn!(%error, "cannot parse a notification"),
    }
}
