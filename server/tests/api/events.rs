use std::time::Duration;

use futures_util::SinkExt;
use serde_json::json;
use tokio::io::AsyncReadExt;
use tokio_tungstenite::tungstenite::Message;
use uuid::Uuid;

use crate::support::{ClassroomFixture, PASSWORD, TestServer, TestSocket, TestTeacher, wait_for, wait_until};

const SHORT_TIMEOUT: Duration = Duration::from_secs(1);

async fn connect_teacher() -> (TestServer, TestTeacher, TestSocket) {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let socket = TestSocket::connect_to_events(&teacher.client).await;
    (server, teacher, socket)
}

async fn connect_display_with_short_timeout() -> (ClassroomFixture, TestSocket) {
    let server = TestServer::start_with(|config| config.socket_timeout = SHORT_TIMEOUT).await;
    let fixture = ClassroomFixture::create_on(server).await;
    let socket = fixture.classroom.connect_display(&fixture.owner).await;
    (fixture, socket)
}

#[tokio::test]
async fn award_notifies_every_member() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let sockets = [
        TestSocket::connect_to_events(&fixture.owner.client).await,
        TestSocket::connect_to_events(&coteacher.client).await,
    ];

    coteacher.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;

    for mut socket in sockets {
        assert_eq!(socket.receive_json().await, json!({ "type": "sync_required" }));
    }
}

#[tokio::test]
async fn invitee_is_notified_of_the_invitation_and_of_nothing_before_it() {
    let fixture = ClassroomFixture::create().await;
    let invitee = fixture.server.create_teacher().await;
    let mut socket = TestSocket::connect_to_events(&invitee.client).await;

    fixture.owner.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;
    fixture.classroom.invite_teacher(&fixture.owner, &invitee.email).await;

    assert_eq!(socket.receive_json().await, json!({ "type": "invitation_received" }));
}

#[tokio::test]
async fn removed_coteacher_is_notified() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let mut socket = TestSocket::connect_to_events(&coteacher.client).await;

    fixture.classroom.remove_member(&fixture.owner, &coteacher).await;

    assert_eq!(socket.receive_json().await, json!({ "type": "sync_required" }));
}

#[tokio::test]
async fn unknown_token_closes_the_socket() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect(&server.client, "/events").await;

    socket.send_json(json!({ "token": "unknown" })).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let (_server, teacher, mut socket) = connect_teacher().await;

    teacher.client.post("/auth/logout", json!({})).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn password_change_on_another_device_closes_the_socket() {
    let (_server, teacher, mut socket) = connect_teacher().await;
    let other_device = teacher.add_device().await;

    other_device.post("/account/password", json!({ "currentPassword": PASSWORD, "newPassword": PASSWORD })).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn sign_out_on_another_device_keeps_the_socket_open() {
    let (_server, teacher, mut socket) = connect_teacher().await;

    teacher.add_device().await.post("/auth/logout", json!({})).await;

    assert_eq!(socket.receive_json().await, json!({ "type": "sync_required" }));
}

#[tokio::test]
async fn password_reset_closes_the_socket() {
    let (server, teacher, mut socket) = connect_teacher().await;
    server.client.post("/auth/forgot", json!({ "email": teacher.email })).await;
    let code = server.smtp.receive_mail().await.get_code();

    server.client.post("/auth/reset", json!({ "email": teacher.email, "code": code, "password": PASSWORD })).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn account_deletion_closes_the_socket() {
    let (_server, teacher, mut socket) = connect_teacher().await;

    teacher.delete_account(PASSWORD).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn client_that_sends_no_token_is_dropped() {
    let server = TestServer::start_with(|config| config.socket_timeout = SHORT_TIMEOUT).await;

    let mut socket = TestSocket::connect(&server.client, "/events").await;

    assert_eq!(socket.wait_for_close().await, None);
}

#[tokio::test]
async fn client_that_sends_an_oversized_message_is_dropped() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect_to_events(&server.create_teacher().await.client).await;

    socket.send_json(json!("x".repeat(2000))).await;

    assert_eq!(socket.wait_for_close().await, None);
}

#[tokio::test]
async fn client_that_ignores_pings_is_dropped() {
    let (_fixture, mut socket) = connect_display_with_short_timeout().await;

    // Reading the TCP stream directly bypasses the library's automatic pongs.
    let result = wait_for(socket.stream.get_mut().read_to_end(&mut Vec::new())).await;

    assert!(result.is_ok());
}

#[tokio::test]
async fn client_that_answers_pings_stays_connected() {
    let (_fixture, mut socket) = connect_display_with_short_timeout().await;

    for _ in 0..3 {
        assert!(matches!(socket.receive_message().await, Some(Message::Ping(_))));
    }
}

#[tokio::test]
async fn client_that_sends_pongs_but_never_reads_is_dropped() {
    let (fixture, mut socket) = connect_display_with_short_timeout().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    // The longest nicknames make each message 70 KB, which soon fills the TCP buffers.
    let nickname = format!("a{}", "\u{301}".repeat(31)).repeat(20);
    let creations: Vec<_> = (0..58).map(|_| classroom.build_student_creation(Uuid::new_v4(), &nickname)).collect();
    owner.apply_operations(&creations).await;

    wait_until(async || {
        owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 1)]).await;
        socket.stream.send(Message::Pong(Default::default())).await.is_err()
    })
    .await;
}

#[tokio::test]
async fn pongs_are_discarded_for_a_client_that_sends_pings_but_does_not_read() {
    const PING_COUNT: usize = 300_000;
    let fixture = ClassroomFixture::create().await;
    let mut socket = TestSocket::connect_to_events(&fixture.owner.client).await;
    for _ in 0..PING_COUNT {
        socket.stream.feed(Message::Ping(vec![0; 125].into())).await.unwrap();
    }

    // The award's event marks the end of the queued pongs.
    fixture.owner.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 1)]).await;
    let mut pong_count = 0;
    while let Some(Message::Pong(_)) = socket.receive_message().await {
        pong_count += 1;
    }

    assert!(pong_count < PING_COUNT / 2, "pong_count is {pong_count}");
}
