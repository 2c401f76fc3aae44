use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::Semaphore;

use crate::{auth::PasswordHasher, config::Config, events::EventHub, mail::Mailer};

pub type AppState = Arc<Services>;

/// What every request handler shares.
pub struct Services {
    pub config: Config,
    pub pool: PgPool,
    pub events: EventHub,
    pub mailer: Mailer,
    pub password_hasher: PasswordHasher,
    pub export_permits: Arc<Semaphore>,
}
