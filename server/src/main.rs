use std::{env, io::IsTerminal, process::ExitCode};

use tallywood_server::{Config, Server};
use tokio::signal::unix::{SignalKind, signal};
use tracing::Level;
use tracing_subscriber::{filter::Targets, fmt, prelude::*};

#[tokio::main]
async fn main() -> ExitCode {
    match run_server().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("tallywood-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_server() -> anyhow::Result<()> {
    let config = Config::from_variables(&|name| env::var(name).ok())?;
    install_logger(config.log_level);

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown_signal = async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    };
    Server::bind(config).await?.serve(shutdown_signal).await
}

fn install_logger(log_level: Level) {
    // Other crates stay at WARN, because their debug output quotes tokens and addresses.
    let filter = Targets::new()
        .with_default(Level::WARN)
        .with_target("tallywood_server", log_level)
        .with_target("tower_http::trace", log_level);
    let output = fmt::layer().with_ansi(std::io::stdout().is_terminal());
    tracing_subscriber::registry().with(output).with(filter).init();
}
