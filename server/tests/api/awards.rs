use chrono::{DateTime, Utc};
use serde_json::json;
use uuid::Uuid;

use crate::support::{ClassroomFixture, with_fields};

#[tokio::test]
async fn undoing_a_batch_removes_the_stored_points_after_the_behaviour_is_edited() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let mut student_ids = vec![classroom.ana_id, classroom.ben_id];
    for nickname in ["Cai", "Dev", "Eli"] {
        let student_id = Uuid::new_v4();
        owner.apply_operations(&[classroom.build_student_creation(student_id, nickname)]).await;
        student_ids.push(student_id);
    }
    let award = classroom.build_award(&student_ids, 2);
    let edit =
        classroom.build_operation("update_behaviour", json!({ "behaviourId": classroom.behaviour_id, "points": 5 }));
    owner.apply_operations(&[classroom.build_award(&student_ids, 7), award.clone(), edit]).await;

    owner.apply_operations(&[with_fields(classroom.build_revocation(&award), json!({ "points": 5 }))]).await;

    assert_eq!(classroom.get_earned_points(&owner).await, [7; 5]);
}

#[tokio::test]
async fn award_older_than_the_snapshot_can_be_revoked() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    let mut operations = vec![award.clone()];
    operations.extend((0..200).map(|_| classroom.build_award(&[classroom.ben_id], 1)));
    owner.apply_operations(&operations).await;

    owner.apply_operations(&[classroom.build_revocation(&award)]).await;

    assert_eq!(classroom.get_earned_points(&owner).await, [0, 200]);
}

#[tokio::test]
async fn revocation_succeeds_when_the_points_are_spent() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 3);
    owner.apply_operations(&[award.clone(), classroom.build_redemption(classroom.ana_id, 3)]).await;

    owner.apply_operations(&[classroom.build_revocation(&award)]).await;

    let ana = classroom.get_snapshot(&owner).await["students"][0].take();
    assert_eq!([&ana["earnedPoints"], &ana["spentPoints"]], [0, 3]);
}

#[tokio::test]
async fn award_applies_to_an_archived_student_and_behaviour() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let archival = classroom
        .build_operation("update_behaviour", json!({ "behaviourId": classroom.behaviour_id, "archived": true }));
    owner.apply_operations(&[archival, classroom.build_student_archival(classroom.ana_id, true)]).await;

    owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 2)]).await;

    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
}

#[tokio::test]
async fn future_award_time_is_clamped_to_the_server_clock() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;

    owner.apply_operations(&[classroom.build_award_at("2999-01-01T00:00:00Z", 2)]).await;

    let batch = classroom.get_snapshot(&owner).await["recentBatches"][0].take();
    assert!(batch["awardedAt"].as_str().unwrap().parse::<DateTime<Utc>>().unwrap() <= Utc::now());
}

#[tokio::test]
async fn revocation_restores_the_previous_individual_award_time() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let class_award = with_fields(classroom.build_award_at("2025-03-04T09:00:00Z", 1), json!({ "scope": "class" }));
    let latest_award = classroom.build_award_at("2025-03-05T09:00:00Z", 1);
    owner
        .apply_operations(&[classroom.build_award_at("2025-03-03T09:00:00Z", 1), class_award, latest_award.clone()])
        .await;

    owner.apply_operations(&[classroom.build_revocation(&latest_award)]).await;

    assert_eq!(classroom.get_snapshot(&owner).await["students"][0]["lastIndividualAwardAt"], "2025-03-03T09:00:00Z");
}
