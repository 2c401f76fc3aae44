use std::{net::SocketAddr, process::Stdio};

use tokio::{
    io::{AsyncBufReadExt, AsyncReadExt, BufReader},
    process::{Child, Command},
    task::JoinHandle,
};

use super::{ApiClient, server::build_variables, smtp::SmtpSink, wait_for};

/// The server binary as a child process, which is killed when this is dropped.
pub struct ServerProcess {
    pub client: ApiClient,
    pub smtp: SmtpSink,
    child: Child,
    log: JoinHandle<String>,
}

/// Returns a command that runs the server binary with valid settings and the most verbose log.
pub fn build_command(database_url: &str, smtp_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_tallywood-server"));
    command.envs(build_variables(database_url, smtp_url)).env("LOG_LEVEL", "trace").kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn start(database_url: &str) -> Self {
        let smtp = SmtpSink::start().await;
        let mut child = build_command(database_url, &smtp.url).stdout(Stdio::piped()).spawn().unwrap();
        let mut output = BufReader::new(child.stdout.take().unwrap());

        let mut log = String::new();
        let address: SocketAddr = loop {
            let byte_count = wait_for(output.read_line(&mut log)).await.unwrap();
            assert!(byte_count > 0, "the server exited: {log}");
            if let Some((_, address)) = log.split_once("listening on http://") {
                break address.trim().parse().unwrap();
            }
        };
        let log = tokio::spawn(async move {
            output.read_to_string(&mut log).await.unwrap();
            log
        });
        Self { client: ApiClient::new(address), smtp, child, log }
    }

    /// Sends SIGKILL, and returns everything that the server logged.
    pub async fn kill(mut self) -> String {
        self.child.kill().await.unwrap();
        self.log.await.unwrap()
    }

    /// Sends SIGTERM, and returns whether the server exited successfully.
    pub async fn terminate(mut self) -> bool {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh").args(["-c", &script]).status().await.unwrap();
        wait_for(self.child.wait()).await.unwrap().success()
    }
}
