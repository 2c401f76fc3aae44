use futures_util::future::join_all;
use serde_json::json;

use crate::support::{ClassroomFixture, PASSWORD, TestServer, get_field_values};

#[tokio::test]
async fn password_change_ends_only_the_other_sessions() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let other_device = teacher.add_device().await;

    teacher
        .client
        .post("/account/password", json!({ "currentPassword": PASSWORD, "newPassword": "battery staple" }))
        .await;

    assert_eq!(teacher.client.get("/sync").await.get_outcome(), "200");
    assert_eq!(other_device.get("/sync").await.get_outcome(), "401 unauthorized");
    assert_eq!(teacher.sign_in("battery staple").await.get_outcome(), "200");
}

#[tokio::test]
async fn wrong_password_on_an_account_route_is_403() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    let change =
        teacher.client.post("/account/password", json!({ "currentPassword": "wrong", "newPassword": PASSWORD })).await;
    let deletion = teacher.delete_account("wrong").await;

    assert_eq!(change.get_outcome(), "403 wrong_password");
    assert_eq!(deletion.get_outcome(), "403 wrong_password");
}

#[tokio::test]
async fn wrong_passwords_on_account_routes_are_throttled() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;

    join_all((0..10).map(|_| teacher.delete_account("wrong"))).await;

    assert_eq!(teacher.delete_account(PASSWORD).await.get_outcome(), "429 too_many_attempts");
}

#[tokio::test]
async fn account_deletion_leaves_no_row_in_any_table() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    owner.apply_operations(&classroom.build_member_operations()).await;
    classroom.invite_teacher(&owner, "okafor@example.com").await.get_json();
    server.client.post("/auth/forgot", json!({ "email": owner.email })).await;

    assert_eq!(owner.delete_account(PASSWORD).await.get_outcome(), "204");

    // Throttle counters hold only hashes, and expire within an hour.
    let sql = "SELECT tablename::text FROM pg_tables
               WHERE schemaname = 'public' AND tablename NOT IN ('_sqlx_migrations', 'throttle_counters')";
    let tables: Vec<String> = sqlx::query_scalar(sql).fetch_all(&server.database.pool).await.unwrap();
    assert!(tables.contains(&"awards".to_owned()));
    for table in tables {
        assert_eq!(server.database.count_rows(&table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn owner_deletion_removes_the_class_from_coteachers() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;

    fixture.owner.delete_account(PASSWORD).await;

    assert_eq!(coteacher.sync().await["classIds"], json!([]));
}

#[tokio::test]
async fn coteacher_deletion_keeps_their_awards_without_a_teacher() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    coteacher.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;

    coteacher.delete_account(PASSWORD).await;

    assert_eq!(fixture.get_earned_points().await, [2, 0]);
    assert_eq!(get_field_values(&fixture.get_snapshot().await["recentBatches"], "awardedBy"), json!([null]));
}

#[tokio::test]
async fn coteacher_deletion_voids_the_display_link() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let display_path = fixture.classroom.get_display_path(&coteacher).await;

    coteacher.delete_account(PASSWORD).await;

    assert_eq!(fixture.server.client.get(&display_path).await.get_outcome(), "404 display_not_found");
}

#[tokio::test]
async fn deletion_of_a_former_coteacher_changes_the_version_of_classes_with_their_awards() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    coteacher.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;
    fixture.classroom.remove_member(&coteacher, &coteacher).await;
    let previous_snapshot = fixture.get_snapshot().await;

    coteacher.delete_account(PASSWORD).await;

    assert_ne!(fixture.get_snapshot().await["version"], previous_snapshot["version"]);
}

#[tokio::test]
async fn coteacher_deletion_erases_the_accepted_invitation_that_holds_their_email() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;

    coteacher.delete_account(PASSWORD).await;

    assert_eq!(fixture.server.database.count_rows("invitations").await, 0);
}
