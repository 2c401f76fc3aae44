use serde_json::{Value, json};

use crate::support::{ClassroomFixture, TestClassroom, TestTeacher, add_client_id, get_field_values};

async fn get_changed_class_ids(teacher: &TestTeacher, snapshots: &[&Value]) -> Value {
    let pairs: Vec<_> = snapshots
        .iter()
        .map(|snapshot| format!("{}:{}", snapshot["id"].as_str().unwrap(), snapshot["version"]))
        .collect();
    let response = teacher.client.get(&format!("/sync?since={}", pairs.join(","))).await.get_json();
    get_field_values(&response["classrooms"], "id")
}

#[tokio::test]
async fn sync_returns_only_changed_classes() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let other = TestClassroom::create(&owner).await;
    let snapshots = [&classroom.get_snapshot(&owner).await, &other.get_snapshot(&owner).await];

    owner.apply_operations(&[other.build_award(&[other.ana_id], 2)]).await;

    assert_eq!(get_changed_class_ids(&owner, &snapshots).await, json!([other.id]));
}

#[tokio::test]
async fn sync_returns_a_class_whose_device_version_is_ahead() {
    let fixture = ClassroomFixture::create().await;

    let changed_ids =
        get_changed_class_ids(&fixture.owner, &[&json!({ "id": fixture.classroom.id, "version": 999 })]).await;

    assert_eq!(changed_ids, json!([fixture.classroom.id]));
}

#[tokio::test]
async fn every_applied_operation_changes_the_version() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let mut operations = classroom.build_member_operations();
    operations.push(add_client_id(json!({ "type": "update_teacher", "displayName": "Mr Okafor" })));

    for operation in operations {
        let snapshot = classroom.get_snapshot(&owner).await;
        owner.post_operation(operation.clone()).await;
        assert_eq!(get_changed_class_ids(&owner, &[&snapshot]).await, json!([classroom.id]), "{operation}");
    }
}

#[tokio::test]
async fn request_that_changes_nothing_in_a_class_keeps_its_version() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    owner.post_operation(award.clone()).await;
    let snapshot = classroom.get_snapshot(&owner).await;
    let unaffordable_redemption = classroom.build_redemption(classroom.ana_id, 3);
    let time_zone_change = add_client_id(json!({ "type": "update_teacher", "timeZone": "Europe/Paris" }));

    for operation in [award, unaffordable_redemption, time_zone_change] {
        owner.post_operation(operation.clone()).await;
        assert_eq!(get_changed_class_ids(&owner, &[&snapshot]).await, json!([]), "{operation}");
    }
}

#[tokio::test]
async fn joining_and_leaving_change_the_version() {
    let fixture = ClassroomFixture::create().await;
    let initial_snapshot = fixture.get_snapshot().await;
    let coteacher = fixture.create_coteacher().await;
    let shared_snapshot = fixture.get_snapshot().await;

    fixture.classroom.remove_member(&coteacher, &coteacher).await;

    assert_ne!(shared_snapshot["version"], initial_snapshot["version"]);
    assert_ne!(fixture.get_snapshot().await["version"], shared_snapshot["version"]);
}

#[tokio::test]
async fn snapshot_holds_the_latest_25_batches_and_redemptions() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let awards: Vec<_> = (0..30).map(|_| classroom.build_award(&[classroom.ana_id], 1)).collect();
    let redemptions: Vec<_> = (0..30).map(|_| classroom.build_redemption(classroom.ana_id, 1)).collect();

    owner.apply_operations(&[awards.clone(), redemptions.clone()].concat()).await;

    let snapshot = classroom.get_snapshot(&owner).await;
    let get_latest = |operations: Vec<Value>| operations.into_iter().rev().take(25).collect::<Value>();
    assert_eq!(get_field_values(&snapshot["recentBatches"], "id"), get_field_values(&get_latest(awards), "batchId"));
    assert_eq!(
        get_field_values(&snapshot["recentRedemptions"], "id"),
        get_field_values(&get_latest(redemptions), "redemptionId")
    );
}

#[tokio::test]
async fn deleted_class_is_listed_only_for_its_owner() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;

    fixture.owner.apply_operations(&[fixture.classroom.build_operation("delete_classroom", json!({}))]).await;

    let (owner_state, coteacher_state) = (fixture.owner.sync().await, coteacher.sync().await);
    assert_eq!(get_field_values(&owner_state["deletedClassrooms"], "name"), json!(["4B"]));
    assert_eq!(
        [&owner_state["classIds"], &coteacher_state["classIds"], &coteacher_state["deletedClassrooms"]],
        [&json!([]); 3]
    );
}

#[tokio::test]
async fn sync_never_contains_an_invitation_code() {
    let fixture = ClassroomFixture::create().await;
    let invitee = fixture.server.create_teacher().await;

    let invitation = fixture.classroom.invite_teacher(&fixture.owner, &invitee.email).await.get_json();

    for teacher in [&fixture.owner, &invitee] {
        assert!(!teacher.sync().await.to_string().contains(invitation["code"].as_str().unwrap()));
    }
}
