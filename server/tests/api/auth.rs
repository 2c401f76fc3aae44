use chrono::{DateTime, TimeDelta, Utc};
use serde_json::{Value, json};

use crate::support::{PASSWORD, TestServer, with_fields};

fn build_sign_up(fields: Value) -> Value {
    let body =
        json!({ "email": "rivera@example.com", "password": PASSWORD, "displayName": "Ms Rivera", "timeZone": "UTC" });
    with_fields(body, fields)
}

#[tokio::test]
async fn sign_up_starts_a_14_day_trial() {
    let server = TestServer::start().await;

    let teacher = server.create_teacher().await.sync().await["teacher"].take();

    let trial_ends_at: DateTime<Utc> = teacher["trialEndsAt"].as_str().unwrap().parse().unwrap();
    assert_eq!(teacher["entitlement"], "trial");
    assert_eq!((trial_ends_at - Utc::now() + TimeDelta::hours(12)).num_days(), 14);
}

#[tokio::test]
async fn email_is_trimmed_and_case_insensitive() {
    let server = TestServer::start().await;
    server.client.post("/auth/signup", build_sign_up(json!({ "email": " Rivera@Example.com " }))).await.get_json();

    let sign_in =
        server.client.post("/auth/login", json!({ "email": "RIVERA@example.com\n", "password": PASSWORD })).await;
    let second_sign_up = server.client.post("/auth/signup", build_sign_up(json!({}))).await;

    assert_eq!(sign_in.get_outcome(), "200");
    assert_eq!(second_sign_up.get_outcome(), "409 email_taken");
}

#[tokio::test]
async fn sign_up_refuses_invalid_fields() {
    let server = TestServer::start().await;

    for fields in [
        json!({ "email": "rivera" }),
        json!({ "email": "rivera@example.com\r\nBcc: other@example.com" }),
        json!({ "password": "1234567" }),
        json!({ "password": "x".repeat(72) }),
        json!({ "password": "pass\0word1" }),
        json!({ "displayName": " " }),
        json!({ "displayName": "x".repeat(41) }),
        json!({ "timeZone": "Foo3" }),
        json!({ "timeZone": "+05:30" }),
    ] {
        let response = server.client.post("/auth/signup", build_sign_up(fields.clone())).await;
        assert_eq!(response.get_outcome(), "400 invalid_request", "{fields}");
    }
}

#[tokio::test]
async fn password_of_71_bytes_is_not_truncated() {
    let server = TestServer::start().await;
    let password = "x".repeat(71);
    server.client.post("/auth/signup", build_sign_up(json!({ "password": password }))).await.get_json();

    for (attempt, expected_status) in [(password.clone(), 200), ("x".repeat(70), 401), ("x".repeat(72), 401)] {
        let body = json!({ "email": "rivera@example.com", "password": attempt });
        assert_eq!(server.client.post("/auth/login", body).await.status, expected_status);
    }
}

#[tokio::test]
async fn unknown_email_and_wrong_password_get_the_same_response() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    let wrong_password = teacher.sign_in("wrong password").await;
    let unknown_email =
        server.client.post("/auth/login", json!({ "email": "nobody@example.com", "password": PASSWORD })).await;

    assert_eq!(wrong_password.get_outcome(), "401 invalid_credentials");
    assert_eq!(unknown_email.text, wrong_password.text);
}

#[tokio::test]
async fn sign_out_ends_only_its_own_session() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let other_device = teacher.add_device().await;

    teacher.client.post("/auth/logout", json!({})).await;

    assert_eq!(teacher.client.get("/sync").await.get_outcome(), "401 unauthorized");
    assert_eq!(other_device.get("/sync").await.get_outcome(), "200");
}

#[tokio::test]
async fn token_and_password_are_not_stored_in_clear() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    let sql = "SELECT teachers::text || encode(token_hash, 'escape') FROM teachers, sessions";
    let stored_text: String = sqlx::query_scalar(sql).fetch_one(&server.database.pool).await.unwrap();

    assert!(!stored_text.contains(PASSWORD));
    assert!(!stored_text.contains(teacher.client.token.as_ref().unwrap()));
}
