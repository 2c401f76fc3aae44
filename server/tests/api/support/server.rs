use std::{collections::HashMap, future::pending};

use tallywood_server::{Config, Server};

use super::{ApiClient, TestDatabase, TestTeacher, smtp::SmtpSink};

pub const BILLING_SECRET: &str = "billing-secret-for-tests";
const MIN_BCRYPT_COST: u32 = 4;

/// A server that runs in the test's own process.
pub struct TestServer {
    /// Signed out.
    pub client: ApiClient,
    pub smtp: SmtpSink,
    pub database: TestDatabase,
}

pub fn build_variables(database_url: &str, smtp_url: &str) -> HashMap<&'static str, String> {
    let variables = [
        ("DATABASE_URL", database_url),
        ("DATABASE_POOL_SIZE", "4"),
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", "https://points.example.com"),
        ("SMTP_URL", smtp_url),
        ("MAIL_FROM", "Tallywood <hello@example.com>"),
        ("BILLING_SECRET", BILLING_SECRET),
    ];
    variables.into_iter().map(|(name, value)| (name, value.to_owned())).collect()
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(|_| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config)) -> Self {
        let database = TestDatabase::create().await;
        let smtp = SmtpSink::start().await;
        let client = start_instance(&database, &smtp, configure).await;
        Self { client, smtp, database }
    }

    /// Starts another instance on the same database, and returns its signed-out client.
    pub async fn start_second_instance(&self) -> ApiClient {
        self.start_second_instance_with(|_| {}).await
    }

    pub async fn start_second_instance_with(&self, configure: impl FnOnce(&mut Config)) -> ApiClient {
        start_instance(&self.database, &self.smtp, configure).await
    }

    pub async fn create_teacher(&self) -> TestTeacher {
        TestTeacher::sign_up(&self.client).await
    }
}

async fn start_instance(database: &TestDatabase, smtp: &SmtpSink, configure: impl FnOnce(&mut Config)) -> ApiClient {
    let variables = build_variables(&database.url, &smtp.url);
    let mut config = Config::from_variables(&|name| variables.get(name).cloned()).unwrap();
    config.password_hash_cost = MIN_BCRYPT_COST;
    configure(&mut config);

    let server = Server::bind(config).await.unwrap();
    let client = ApiClient::new(server.get_address().unwrap());
    tokio::spawn(server.serve(pending()));
    client
}
