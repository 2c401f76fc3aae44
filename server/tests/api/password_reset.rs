use futures_util::future::join_all;
use serde_json::json;

use crate::support::{ApiResponse, PASSWORD, TestServer, TestTeacher};

const NEW_PASSWORD: &str = "battery staple";

async fn request_code(server: &TestServer, teacher: &TestTeacher) -> String {
    server.client.post("/auth/forgot", json!({ "email": teacher.email })).await;
    server.smtp.receive_mail().await.get_code()
}

async fn reset_password(teacher: &TestTeacher, code: &str) -> ApiResponse {
    teacher.client.post("/auth/reset", json!({ "email": teacher.email, "code": code, "password": NEW_PASSWORD })).await
}

#[tokio::test]
async fn reset_replaces_the_password_and_ends_every_session() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let code = request_code(&server, &teacher).await;

    let response = reset_password(&teacher, &format!(" {} {}", code[..4].to_lowercase(), &code[4..])).await;

    assert_eq!(response.get_outcome(), "204");
    assert_eq!(teacher.client.get("/sync").await.get_outcome(), "401 unauthorized");
    assert_eq!(teacher.sign_in(PASSWORD).await.get_outcome(), "401 invalid_credentials");
    assert_eq!(teacher.sign_in(NEW_PASSWORD).await.get_outcome(), "200");
}

#[tokio::test]
async fn reset_mail_links_to_the_reset_screen() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    server.client.post("/auth/forgot", json!({ "email": teacher.email })).await;

    let mail = server.smtp.receive_mail().await;
    let query = format!("email={}&code={}", teacher.email.replace('@', "%40"), mail.get_code());
    assert_eq!(mail.recipient, teacher.email);
    assert!(mail.text.contains(&format!("https://points.example.com/reset-password?{query}")));
    assert!(mail.html.contains(&mail.get_code()));
}

#[tokio::test]
async fn forgot_succeeds_for_an_unknown_email() {
    let server = TestServer::start().await;

    let response = server.client.post("/auth/forgot", json!({ "email": "nobody@example.com" })).await;

    assert_eq!(response.get_outcome(), "204");
    assert_eq!(server.database.count_rows("password_resets").await, 0);
}

#[tokio::test]
async fn reset_code_works_once_under_a_race() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let code = request_code(&server, &teacher).await;

    let responses = join_all((0..4).map(|_| reset_password(&teacher, &code))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 204).count(), 1);
}

#[tokio::test]
async fn reset_code_allows_five_attempts() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    for (wrong_attempt_count, expected_outcome) in [(4, "204"), (5, "400 invalid_reset_code")] {
        let code = request_code(&server, &teacher).await;
        join_all((0..wrong_attempt_count).map(|_| reset_password(&teacher, "00000000"))).await;
        assert_eq!(reset_password(&teacher, &code).await.get_outcome(), expected_outcome);
    }
}

#[tokio::test]
async fn reset_code_expires_after_30_minutes() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let code = request_code(&server, &teacher).await;

    server.database.execute("UPDATE password_resets SET expires_at = expires_at - interval '30 minutes'").await;

    assert_eq!(reset_password(&teacher, &code).await.get_outcome(), "400 invalid_reset_code");
}

#[tokio::test]
async fn reset_lifts_the_sign_in_throttle() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    join_all((0..11).map(|_| teacher.sign_in("wrong password"))).await;

    reset_password(&teacher, &request_code(&server, &teacher).await).await;

    assert_eq!(teacher.sign_in(NEW_PASSWORD).await.get_outcome(), "200");
}

#[tokio::test]
async fn reset_mail_is_throttled_alike_for_known_and_unknown_emails() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    for email in [teacher.email.as_str(), "nobody@example.com"] {
        let mut statuses = Vec::new();
        for _ in 0..6 {
            statuses.push(server.client.post("/auth/forgot", json!({ "email": email })).await.status);
        }
        assert_eq!(statuses, [204, 204, 204, 204, 204, 429]);
    }
}
