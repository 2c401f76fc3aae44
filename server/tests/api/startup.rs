use serde_json::json;
use tallywood_server::Config;
use tokio::{
    io::AsyncWriteExt,
    join,
    net::{TcpListener, TcpStream},
    process::Command,
};

use crate::support::{ServerProcess, TestDatabase, TestSocket, TestTeacher, build_command, wait_for};

/// These tests send no mail, so nothing connects to it.
const SMTP_URL: &str = "smtp://127.0.0.1";

async fn get_startup_error(command: &mut Command) -> String {
    let output = wait_for(command.output()).await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

fn parse_config(extra_variables: &[(&str, &str)]) -> Config {
    let command = build_command("postgres://127.0.0.1/unused", SMTP_URL);
    let get_variable = |name: &str| match extra_variables.iter().find(|(key, _)| *key == name) {
        Some((_, value)) => Some((*value).to_owned()),
        None => Some(command.as_std().get_envs().find(|(key, _)| *key == name)?.1?.to_str()?.to_owned()),
    };
    Config::from_variables(&get_variable).unwrap()
}

#[tokio::test]
async fn missing_setting_is_named() {
    let database = TestDatabase::create().await;

    for name in ["DATABASE_URL", "LISTEN_ADDRESS", "PUBLIC_URL", "SMTP_URL", "MAIL_FROM"] {
        let error = get_startup_error(build_command(&database.url, SMTP_URL).env_remove(name)).await;
        assert_eq!(error, format!("tallywood-server: {name} is not set\n"));
    }
}

#[tokio::test]
async fn wrong_setting_is_named_without_its_password() {
    let database = TestDatabase::create().await;
    let occupied_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();

    for (name, value) in [
        ("DATABASE_URL", "mysql://user:hunter2@127.0.0.1/points"),
        ("DATABASE_URL", &database.url.replace("tallywood_test", "tallywood_missing")),
        ("DATABASE_POOL_SIZE", "0"),
        ("LISTEN_ADDRESS", "8080"),
        ("LISTEN_ADDRESS", &occupied_listener.local_addr().unwrap().to_string()),
        ("PUBLIC_URL", "points.example.com"),
        ("PUBLIC_URL", "https://example.com/points"),
        ("SMTP_URL", "smtp://user:hunter2@127.0.0.1"),
        ("SMTP_URL", "smtp://127.0.0.1?tls=maybe"),
        ("MAIL_FROM", "Tallywood"),
        ("WEB_DIRECTORY", "no-such-directory"),
        ("CHECKOUT_URL", "javascript:alert(1)"),
        ("LOG_LEVEL", "loud"),
    ] {
        let error = get_startup_error(build_command(&database.url, SMTP_URL).env(name, value)).await;
        assert!(error.contains(name) && !error.contains("hunter2"), "{name}={value}: {error}");
    }
}

#[tokio::test]
async fn checkout_url_requires_both_prices() {
    let mut command = build_command("postgres://127.0.0.1/unused", SMTP_URL);

    command.env("CHECKOUT_URL", "https://pay.example.com").env("MONTHLY_PRICE", "£4");

    assert!(get_startup_error(&mut command).await.contains("YEARLY_PRICE is not set"));
}

#[test]
fn checkout_settings_become_the_checkout_of_sync() {
    let config = parse_config(&[
        ("CHECKOUT_URL", "https://pay.example.com/a"),
        ("MONTHLY_PRICE", "£4"),
        ("YEARLY_PRICE", "£30"),
    ]);

    assert_eq!(
        json!(config.checkout),
        json!({ "url": "https://pay.example.com/a", "monthlyPrice": "£4", "yearlyPrice": "£30" })
    );
}

#[test]
fn empty_billing_secret_is_no_secret() {
    assert!(parse_config(&[("BILLING_SECRET", "")]).billing_secret.is_none());
}

#[tokio::test]
async fn two_instances_start_at_once_on_an_empty_database() {
    let database = TestDatabase::create().await;

    let (first, second) = join!(ServerProcess::start(&database.url), ServerProcess::start(&database.url));

    assert_eq!([first.client.get("/health").await.status, second.client.get("/health").await.status], [200, 200]);
}

#[tokio::test]
async fn sigterm_stops_the_server_despite_an_open_socket_and_a_half_sent_request() {
    let database = TestDatabase::create().await;
    let process = ServerProcess::start(&database.url).await;
    let mut stream = TcpStream::connect(process.client.address).await.unwrap();
    stream.write_all(b"POST /auth/login HTTP/1.1\r\n").await.unwrap();
    let _socket = TestSocket::connect_to_events(&TestTeacher::sign_up(&process.client).await.client).await;

    assert!(process.terminate().await);
}
