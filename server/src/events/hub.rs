//! Delivers events to this instance's WebSockets.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, PoisonError},
};

use serde::{Deserialize, Serialize};
use tokio::sync::{broadcast, mpsc};
use uuid::Uuid;

const SUBSCRIPTION_CAPACITY: usize = 8;
const OUTGOING_CAPACITY: usize = 4096;

/// Something that was committed. Each variant holds the id of its teacher or class.
#[derive(Clone, Deserialize, Serialize)]
pub enum Event {
    SyncRequired(Uuid),
    InvitationReceived(Uuid),
    /// One or more of the teacher's sessions ended. Each socket checks its own.
    SessionEnded(Uuid),
    /// Has totals if the change was one award. Other instances get none, since a notification's size is limited.
    ClassroomChanged(Uuid, #[serde(skip)] Option<Arc<AwardTotals>>),
}

/// The class's `version` after an award, and the new totals of its recipients by student id.
pub struct AwardTotals {
    pub version: i64,
    pub earned_points: HashMap<Uuid, i32>,
}

#[derive(Clone, Copy, Eq, Hash, PartialEq)]
pub enum Topic {
    Teacher(Uuid),
    Classroom(Uuid),
}

#[derive(Clone)]
pub enum Delivery {
    Event(Event),
    /// Events may have been lost, so the subscriber must assume that anything changed.
    Gap,
}

pub struct EventHub {
    topics: Mutex<HashMap<Topic, broadcast::Sender<Delivery>>>,
    outgoing_events: mpsc::Sender<Event>,
}

pub struct Subscription<'a> {
    hub: &'a EventHub,
    topic: Topic,
    receiver: broadcast::Receiver<Delivery>,
}

impl Event {
    fn get_topic(&self) -> Topic {
        match *self {
            Self::SyncRequired(id) | Self::InvitationReceived(id) | Self::SessionEnded(id) => Topic::Teacher(id),
            Self::ClassroomChanged(id, _) => Topic::Classroom(id),
        }
    }
}

impl EventHub {
    /// Also returns the queue of events for the other instances.
    pub fn new() -> (Self, mpsc::Receiver<Event>) {
        let (outgoing_events, receiver) = mpsc::channel(OUTGOING_CAPACITY);
        (Self { topics: Mutex::default(), outgoing_events }, receiver)
    }

    /// Sends events to the subscribers of every instance. Call it after the commit.
    pub fn publish(&self, events: impl IntoIterator<Item = Event>) {
        for event in events {
            self.deliver_event(event.clone());
            if self.outgoing_events.try_send(event).is_err() {
                tracing::debug!("the relay queue is full; clients of other instances rely on their poll");
            }
        }
    }

    pub fn subscribe(&self, topic: Topic) -> Subscription<'_> {
        let mut topics = self.lock_topics();
        let sender = topics.entry(topic).or_insert_with(|| broadcast::Sender::new(SUBSCRIPTION_CAPACITY));
        Subscription { hub: self, topic, receiver: sender.subscribe() }
    }

    pub(super) fn deliver_event(&self, event: Event) {
        if let Some(sender) = self.lock_topics().get(&event.get_topic()) {
            // `send` fails only when there is no receiver left to notify.
            sender.send(Delivery::Event(event)).ok();
        }
    }

    pub(super) fn deliver_gap(&self) {
        for sender in self.lock_topics().values() {
            sender.send(Delivery::Gap).ok();
        }
    }

    fn lock_topics(&self) -> MutexGuard<'_, HashMap<Topic, broadcast::Sender<Delivery>>> {
        self.topics.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription<'_> {
    pub async fn receive_delivery(&mut self) -> Delivery {
        self.receiver.recv().await.unwrap_or(Delivery::Gap)
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut topics = self.hub.lock_topics();
        // The receiver is detached under the lock, so the last of two concurrent drops counts zero.
        self.receiver = broadcast::channel(1).1;
        if topics.get(&self.topic).is_some_and(|sender| sender.receiver_count() == 0) {
            topics.remove(&self.topic);
        }
    }
}
