use serde_json::json;
use uuid::Uuid;

use crate::support::{PASSWORD, ServerProcess, TestClassroom, TestDatabase, TestSocket, TestTeacher};

const NICKNAME: &str = "Zephyrine";

#[tokio::test]
async fn most_verbose_log_holds_no_token_code_email_or_nickname() {
    let database = TestDatabase::create().await;
    let process = ServerProcess::start(&database.url).await;
    let owner = TestTeacher::sign_up(&process.client).await;
    let classroom = TestClassroom::create(&owner).await;
    let display_path = classroom.get_display_path(&owner).await;

    let creations = [Uuid::new_v4(), classroom.ana_id].map(|id| classroom.build_student_creation(id, NICKNAME));
    owner.post_operations(&creations).await;
    owner.client.post("/ops", json!({ "operations": NICKNAME })).await;
    owner.sign_in("wrong password").await;
    TestSocket::connect_to_events(&owner.client).await;
    TestSocket::connect(&owner.client, &format!("{display_path}/events")).await.receive_json().await;
    let mut malformed_socket = TestSocket::connect(&owner.client, "/events").await;
    malformed_socket.send_json(json!(owner.client.token)).await;
    malformed_socket.wait_for_close().await;
    owner.client.get(&display_path.replace("display", "live")).await;
    owner.client.post("/auth/forgot", json!({ "email": owner.email })).await;
    let reset_code = process.smtp.receive_mail().await.get_code();
    owner.client.get(&format!("/reset-password?email={}&code={reset_code}", owner.email)).await;
    let invitation = classroom.invite_teacher(&owner, "okafor@refused.example.com").await.get_json();
    // PostgreSQL's message for this failure quotes the nickname.
    database.execute("ALTER TABLE students ADD CHECK (nickname::integer > 0) NOT VALID").await;
    owner.post_operation(classroom.build_student_creation(Uuid::new_v4(), NICKNAME)).await;
    database.execute("DROP TABLE students CASCADE").await;
    assert_eq!(owner.client.get(&display_path).await.get_outcome(), "500 internal_error");

    let log = process.kill().await;

    assert!(log.contains("/display/{token}") && log.contains("SMTP replied 550"), "{log}");
    let display_token = display_path.trim_start_matches("/display/");
    let session_token = owner.client.token.as_deref().unwrap();
    for secret in [
        session_token,
        display_token,
        &reset_code,
        invitation["code"].as_str().unwrap(),
        PASSWORD,
        "example.com",
        NICKNAME,
    ] {
        assert!(!log.contains(secret), "the log contains {secret}: {log}");
    }
}
