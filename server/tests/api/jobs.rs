use chrono::{TimeDelta, Utc};
use serde_json::json;
use tallywood_server::erase_expired_data;
use tokio::try_join;

use crate::support::{ClassroomFixture, TestClassroom, TestServer, format_hours_ago, get_field_values, wait_until};

const EVERY_SECOND: &str = "* * * * * *";

/// Runs the job twice at once, as two instances do.
async fn run_jobs(server: &TestServer) {
    try_join!(erase_expired_data(&server.database.pool), erase_expired_data(&server.database.pool)).unwrap();
}

#[tokio::test]
async fn deleted_class_is_erased_after_30_days() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let recent = TestClassroom::create(&owner).await;
    owner.apply_operations(&classroom.build_member_operations()).await;
    owner.apply_operations(&[classroom.build_operation("delete_classroom", json!({}))]).await;
    server.database.execute("UPDATE classrooms SET deleted_at = deleted_at - interval '2 days'").await;
    owner.apply_operations(&[recent.build_operation("delete_classroom", json!({}))]).await;
    server.database.execute("UPDATE classrooms SET deleted_at = deleted_at - interval '29 days'").await;

    run_jobs(&server).await;

    assert_eq!(server.database.count_rows("classrooms").await, 1);
    assert_eq!(server.database.count_rows("awards").await, 0);
    assert_eq!(owner.post_operation(recent.build_operation("restore_classroom", json!({}))).await, "applied");
}

#[tokio::test]
async fn archived_student_is_erased_with_their_awards_after_30_days() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let operations = [
        classroom.build_award(&[classroom.ana_id, classroom.ben_id], 2),
        classroom.build_award(&[classroom.ana_id], 5),
        classroom.build_redemption(classroom.ana_id, 3),
        classroom.build_student_archival(classroom.ana_id, true),
    ];
    owner.apply_operations(&operations).await;
    server.database.execute("UPDATE students SET archived_at = archived_at - interval '29 days'").await;
    run_jobs(&server).await;
    let previous_snapshot = classroom.get_snapshot(&owner).await;
    server.database.execute("UPDATE students SET archived_at = archived_at - interval '2 days'").await;

    run_jobs(&server).await;

    let snapshot = classroom.get_snapshot(&owner).await;
    assert_eq!(get_field_values(&previous_snapshot["students"], "nickname"), json!(["Ana", "Ben"]));
    assert_eq!(get_field_values(&snapshot["students"], "nickname"), json!(["Ben"]));
    assert_eq!(get_field_values(&snapshot["recentBatches"], "studentIds"), json!([[classroom.ben_id]]));
    assert_eq!(snapshot["recentRedemptions"], json!([]));
    assert_ne!(snapshot["version"], previous_snapshot["version"]);
}

#[tokio::test]
async fn erasing_a_student_keeps_goal_progress_even_when_the_goal_is_edited() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let started_at = format_hours_ago(1);
    let operations = [
        classroom.build_goal(&started_at),
        classroom.build_award(&[classroom.ana_id], 5),
        classroom.build_student_archival(classroom.ana_id, true),
    ];
    owner.apply_operations(&operations).await;
    server.database.execute("UPDATE students SET archived_at = archived_at - interval '31 days'").await;

    run_jobs(&server).await;
    owner.apply_operations(&[classroom.build_goal(&started_at)]).await;

    assert_eq!(classroom.get_snapshot(&owner).await["goal"]["progressPoints"], 5);
}

#[tokio::test]
async fn absences_are_erased_after_two_days() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let dates = [-2, 0, 1].map(|days| (Utc::now() + TimeDelta::days(days)).date_naive().to_string());
    owner.apply_operations(&dates.each_ref().map(|date| classroom.build_absence(classroom.ana_id, date))).await;

    run_jobs(&server).await;

    assert_eq!(get_field_values(&classroom.get_snapshot(&owner).await["absences"], "localDate"), json!(dates[1..]));
}

#[tokio::test]
async fn expired_codes_counters_invitations_and_sessions_are_erased() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    classroom.invite_teacher(&owner, "okafor@example.com").await;
    server.client.post("/auth/forgot", json!({ "email": owner.email })).await;
    let tables = ["password_resets", "throttle_counters", "invitations", "sessions"];
    run_jobs(&server).await;
    for table in tables {
        assert_ne!(server.database.count_rows(table).await, 0, "{table}");
    }
    let expire_everything = "UPDATE password_resets SET expires_at = now() - interval '1 second';
        UPDATE throttle_counters SET window_ends_at = now() - interval '1 second';
        UPDATE invitations SET expires_at = now() - interval '31 days';
        UPDATE sessions SET last_connected_at = now() - interval '181 days'";
    server.database.execute(expire_everything).await;

    run_jobs(&server).await;

    for table in tables {
        assert_eq!(server.database.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn scheduler_runs_the_job() {
    let server = TestServer::start_with(|config| config.job_schedule = EVERY_SECOND).await;
    let teacher = server.create_teacher().await;

    server.database.execute("UPDATE sessions SET last_connected_at = now() - interval '181 days'").await;

    wait_until(async || teacher.client.get("/sync").await.get_outcome() == "401 unauthorized").await;
}
