use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::support::{ApiResponse, PASSWORD, TestServer, TestTeacher};

const TEACHER_ADDRESS: &str = "192.0.2.1";

/// Signs in as a proxy's client, and returns the outcome.
async fn sign_in_from(teacher: &TestTeacher, forwarded_for: &str, password: &str) -> String {
    let request = teacher.client.build_request(Method::POST, "/auth/login").header("x-forwarded-for", forwarded_for);
    ApiResponse::receive(request.json(&json!({ "email": teacher.email, "password": password }))).await.get_outcome()
}

/// Sends 60 wrong passwords, and returns how many of them were checked.
async fn count_checked_guesses(teacher: &TestTeacher, get_forwarded_for: impl Fn(usize) -> String) -> usize {
    let headers: Vec<_> = (0..60).map(get_forwarded_for).collect();
    let outcomes = join_all(headers.iter().map(|header| sign_in_from(teacher, header, "wrong password"))).await;
    outcomes.iter().filter(|outcome| *outcome == "401 invalid_credentials").count()
}

#[tokio::test]
async fn concurrent_failed_sign_ins_are_throttled_after_ten() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    let responses = join_all((0..15).map(|_| teacher.sign_in("wrong password"))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 401).count(), 10);
    assert_eq!(teacher.sign_in(PASSWORD).await.get_outcome(), "429 too_many_attempts");
}

#[tokio::test]
async fn throttled_teacher_keeps_sessions_and_can_sign_in_after_five_minutes() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    join_all((0..30).map(|_| teacher.sign_in("wrong password"))).await;
    assert_eq!(teacher.client.get("/sync").await.get_outcome(), "200");

    server
        .database
        .execute("UPDATE throttle_counters SET window_ends_at = window_ends_at - interval '5 minutes'")
        .await;

    assert_eq!(teacher.sign_in(PASSWORD).await.get_outcome(), "200");
}

#[tokio::test]
async fn a_hundred_teachers_sign_in_at_once_from_one_address() {
    let server = TestServer::start().await;
    let teachers = join_all((0..100).map(|_| server.create_teacher())).await;

    let responses = join_all(teachers.iter().map(|teacher| teacher.sign_in(PASSWORD))).await;

    assert!(responses.iter().all(|response| response.status == 200));
}

#[tokio::test]
async fn guesses_from_another_address_do_not_lock_the_teacher_out() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    count_checked_guesses(&teacher, |_| "203.0.113.7".to_owned()).await;

    assert_eq!(sign_in_from(&teacher, TEACHER_ADDRESS, PASSWORD).await, "200");
}

#[tokio::test]
async fn guesses_from_many_addresses_are_throttled_after_50() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    assert_eq!(count_checked_guesses(&teacher, |index| format!("203.0.113.{index}")).await, 50);
}

#[tokio::test]
async fn only_the_address_that_the_proxy_appended_counts() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    assert_eq!(count_checked_guesses(&teacher, |index| format!("198.51.100.{index}, 203.0.113.7")).await, 10);
}

#[tokio::test]
async fn addresses_of_one_ipv6_network_share_their_attempts() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    assert_eq!(count_checked_guesses(&teacher, |index| format!("2001:db8::{index}")).await, 10);
}
