use std::{net::SocketAddr, sync::Arc, time::Duration};

use anyhow::Context;
use axum::serve::ListenerExt;
use futures_util::FutureExt;
use tokio::{net::TcpListener, sync::Semaphore, time::sleep};

use crate::{
    auth::PasswordHasher,
    config::Config,
    database::connect_database,
    events::{EventHub, EventRelay},
    export::MAX_CONCURRENT_EXPORTS,
    jobs::start_scheduler,
    mail::Mailer,
    router::build_router,
    state::{AppState, Services},
};

/// The time that requests in progress have to finish after the shutdown signal.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Server {
    listener: TcpListener,
    relay: EventRelay,
    state: AppState,
}

impl Server {
    /// Migrates the database and binds the listening socket.
    pub async fn bind(config: Config) -> anyhow::Result<Self> {
        let mailer = Mailer::new(&config)?;
        let pool = connect_database(&config).await?;
        let (events, outgoing_events) = EventHub::new();
        let relay =
            EventRelay::connect(&config.database, outgoing_events).await.context("cannot LISTEN on DATABASE_URL")?;
        let listener = TcpListener::bind(config.listen_address)
            .await
            .with_context(|| format!("cannot bind LISTEN_ADDRESS {}", config.listen_address))?;
        let state = Arc::new(Services {
            pool,
            events,
            mailer,
            password_hasher: PasswordHasher::new(config.password_hash_cost),
            export_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_EXPORTS)),
            config,
        });
        Ok(Self { listener, relay, state })
    }

    pub fn get_address(&self) -> std::io::Result<SocketAddr> {
        self.listener.local_addr()
    }

    /// Serves requests until `shutdown_signal` completes.
    pub async fn serve(self, shutdown_signal: impl Future<Output = ()> + Send + 'static) -> anyhow::Result<()> {
        let mut scheduler = start_scheduler(self.state.pool.clone(), self.state.config.job_schedule).await?;
        tracing::info!("listening on http://{}", self.get_address()?);

        let listener = self.listener.tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::warn!(%error, "cannot set TCP_NODELAY");
            }
        });
        // Given the `Router` itself, axum rebuilds its routes for every connection.
        let service = build_router(self.state.clone()).into_make_service();
        let shutdown_signal = shutdown_signal.shared();
        let http_server = axum::serve(listener, service).with_graceful_shutdown(shutdown_signal.clone());
        tokio::select! {
            result = http_server => result?,
            () = self.relay.run(&self.state) => {}
            () = shutdown_signal.then(|()| sleep(SHUTDOWN_TIMEOUT)) => {
                tracing::warn!("requests were still in progress at the shutdown deadline");
            }
        }
        Ok(scheduler.shutdown().await?)
    }
}
