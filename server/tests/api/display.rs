use futures_util::future::join_all;
use serde_json::json;

use crate::support::{ClassroomFixture, get_field_values};

#[tokio::test]
async fn display_holds_only_opacity_nicknames_avatars_and_earned_points() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let operations = [
        classroom.build_award(&[classroom.ana_id], 5),
        classroom.build_redemption(classroom.ana_id, 3),
        classroom.build_student_archival(classroom.ben_id, true),
    ];
    owner.apply_operations(&operations).await;

    let display = server.client.get(&classroom.get_display_path(&owner).await).await.get_json();

    assert_eq!(
        display,
        json!({ "opacity": 0, "students": [{ "nickname": "Ana", "avatarId": "fox-1", "earnedPoints": 5 }] })
    );
}

#[tokio::test]
async fn display_of_a_class_without_students_is_empty() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    owner
        .apply_operations(&[classroom.ana_id, classroom.ben_id].map(|id| classroom.build_student_archival(id, true)))
        .await;

    let display = server.client.get(&classroom.get_display_path(&owner).await).await.get_json();

    assert_eq!(display["students"], json!([]));
}

#[tokio::test]
async fn socket_sends_the_state_after_an_award() {
    let fixture = ClassroomFixture::create().await;
    let mut socket = fixture.classroom.connect_display(&fixture.owner).await;

    fixture.owner.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;

    assert_eq!(socket.receive_json().await["students"][0]["earnedPoints"], 2);
}

#[tokio::test]
async fn socket_sends_every_change_of_a_request_that_includes_an_award() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let mut socket = classroom.connect_display(&owner).await;

    owner
        .apply_operations(&[
            classroom.build_student_archival(classroom.ben_id, true),
            classroom.build_award(&[classroom.ana_id], 2),
        ])
        .await;

    assert_eq!(
        socket.receive_json().await["students"],
        json!([{ "nickname": "Ana", "avatarId": "fox-1", "earnedPoints": 2 }])
    );
}

#[tokio::test]
async fn award_after_a_missed_event_sends_the_missed_change_too() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let mut socket = classroom.connect_display(&owner).await;
    sqlx::query("UPDATE classrooms SET display_opacity = 40, version = version + 1")
        .execute(&server.database.pool)
        .await
        .unwrap();

    owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 2)]).await;

    assert_eq!(socket.receive_json().await["opacity"], 40);
}

#[tokio::test]
async fn socket_ends_on_the_totals_of_concurrent_awards() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    let mut socket = classroom.connect_display(owner).await;

    join_all((0..20).flat_map(|_| {
        [
            owner.post_operation(classroom.build_award(&[classroom.ana_id], 1)),
            coteacher.post_operation(classroom.build_award(&[classroom.ben_id], 2)),
        ]
    }))
    .await;

    socket.wait_for_json(|state| get_field_values(&state["students"], "earnedPoints") == json!([20, 40])).await;
}

#[tokio::test]
async fn regenerating_the_token_voids_the_old_link_and_closes_its_socket() {
    let fixture = ClassroomFixture::create().await;
    let old_path = fixture.classroom.get_display_path(&fixture.owner).await;
    let mut socket = fixture.classroom.connect_display(&fixture.owner).await;

    let response = fixture.owner.client.post(&fixture.classroom.build_path("display-token"), json!({})).await;

    assert_eq!(socket.wait_for_close().await, Some(4404));
    assert_eq!(fixture.server.client.get(&old_path).await.get_outcome(), "404 display_not_found");
    assert_eq!(response.get_json()["displayToken"], fixture.get_snapshot().await["displayToken"]);
}

#[tokio::test]
async fn deleting_the_class_closes_its_display() {
    let fixture = ClassroomFixture::create().await;
    let mut socket = fixture.classroom.connect_display(&fixture.owner).await;

    fixture.owner.apply_operations(&[fixture.classroom.build_operation("delete_classroom", json!({}))]).await;

    assert_eq!(socket.wait_for_close().await, Some(4404));
}
