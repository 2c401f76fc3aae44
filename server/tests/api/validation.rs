use serde_json::json;
use uuid::Uuid;

use crate::support::{ClassroomFixture, TestClassroom, add_client_id, get_field_values, with_fields};

#[tokio::test]
async fn values_out_of_range_are_invalid_and_change_nothing() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let snapshot = classroom.get_snapshot(&owner).await;
    let student = || classroom.build_student_creation(Uuid::new_v4(), "Cai");
    let behaviour = || classroom.build_behaviour_creation(Uuid::new_v4());
    let award = || classroom.build_award(&[classroom.ana_id], 2);

    for operation in [
        with_fields(student(), json!({ "nickname": "  " })),
        with_fields(student(), json!({ "nickname": "x".repeat(21) })),
        with_fields(student(), json!({ "nickname": "A\0na" })),
        with_fields(student(), json!({ "nickname": "A\nna" })),
        with_fields(student(), json!({ "nickname": format!("a{}", "\u{301}".repeat(32)) })),
        with_fields(student(), json!({ "avatarId": "fox-7" })),
        with_fields(student(), json!({ "studentId": classroom.ana_id })),
        with_fields(behaviour(), json!({ "name": "x".repeat(31) })),
        with_fields(behaviour(), json!({ "points": 11 })),
        with_fields(behaviour(), json!({ "icon": "<svg>" })),
        with_fields(award(), json!({ "points": 0 })),
        with_fields(award(), json!({ "points": -2 })),
        with_fields(award(), json!({ "points": 1.5 })),
        with_fields(award(), json!({ "studentIds": [] })),
        with_fields(award(), json!({ "studentIds": [classroom.ana_id, classroom.ana_id] })),
        with_fields(award(), json!({ "awardedAt": "yesterday" })),
        with_fields(classroom.build_reward_creation(Uuid::new_v4()), json!({ "cost": 1000 })),
        classroom.build_absence(classroom.ana_id, "2026-02-30"),
        classroom.build_operation("create_classroom", json!({ "name": "Same id" })),
        classroom.build_operation("update_classroom", json!({ "displayOpacity": 101 })),
        classroom.build_operation("set_goal", json!({})),
        add_client_id(json!({ "type": "update_teacher", "timeZone": "Mars/Olympus" })),
    ] {
        assert_eq!(owner.post_operation(operation.clone()).await, "invalid_operation", "{operation}");
    }
    assert_eq!(classroom.get_snapshot(&owner).await, snapshot);
}

#[tokio::test]
async fn ids_from_another_class_are_not_found_and_change_nothing() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let other = TestClassroom::create(&owner).await;
    let group_id = Uuid::new_v4();
    let other_award = other.build_award(&[other.ana_id], 5);
    let other_redemption = other.build_redemption(other.ana_id, 3);
    let award = classroom.build_award(&[classroom.ana_id], 5);
    owner
        .apply_operations(&[
            other.build_group_creation(group_id),
            other_award.clone(),
            other_redemption.clone(),
            award.clone(),
        ])
        .await;
    let state = owner.sync().await;

    for operation in [
        classroom.build_award(&[other.ana_id], 2),
        with_fields(classroom.build_award(&[classroom.ana_id], 2), json!({ "behaviourId": other.behaviour_id })),
        classroom.build_revocation(&other_award),
        classroom.build_reassignment(&other_award, classroom.ben_id),
        classroom.build_reassignment(&award, other.ben_id),
        classroom.build_redemption(other.ana_id, 1),
        with_fields(classroom.build_redemption(classroom.ana_id, 1), json!({ "rewardId": other.reward_id })),
        classroom.build_redemption_revocation(&other_redemption),
        classroom.build_student_archival(other.ana_id, true),
        classroom.build_absence(other.ana_id, "2026-06-08"),
        classroom.build_operation("update_student", json!({ "studentId": classroom.ana_id, "groupId": group_id })),
        classroom.build_operation("update_group", json!({ "groupId": group_id, "name": "Elm" })),
        classroom.build_operation("delete_group", json!({ "groupId": group_id })),
        classroom.build_operation("update_behaviour", json!({ "behaviourId": other.behaviour_id, "points": 9 })),
        classroom.build_operation("reorder_behaviours", json!({ "behaviourIds": [other.behaviour_id] })),
        classroom.build_operation("update_reward", json!({ "rewardId": other.reward_id, "cost": 9 })),
    ] {
        assert_eq!(owner.post_operation(operation.clone()).await, "entity_not_found", "{operation}");
    }
    assert_eq!(owner.sync().await, state);
}

#[tokio::test]
async fn nicknames_survive_as_typed() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let emoji_name = "👩‍👩‍👧‍👦".repeat(20);
    let nicknames = ["Jo \"JJ\"", "D'Arcy", "<Sam>", "=Max", "小明", "ليلى", &emoji_name];

    owner.apply_operations(&nicknames.map(|nickname| classroom.build_student_creation(Uuid::new_v4(), nickname))).await;

    let stored_nicknames = get_field_values(&classroom.get_snapshot(&owner).await["students"], "nickname");
    assert_eq!(stored_nicknames.as_array().unwrap()[2..], nicknames);
}
