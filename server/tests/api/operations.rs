use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    ClassroomFixture, TestClassroom, add_client_id, get_field_values, with_fields,
};

#[tokio::test]
async fn duplicate_client_id_awards_points_once() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);

    owner
        .apply_operations(&[award.clone(), award.clone()])
        .await;
    let snapshot = classroom.get_snapshot(&owner).await;
    owner.apply_operations(&[award]).await;

    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
    assert_eq!(classroom.get_snapshot(&owner).await, snapshot);
}

#[tokio::test]
async fn repeated_rejection_stays_rejected_when_it_would_now_succeed() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let redemption = classroom.build_redemption(classroom.ana_id, 3);
    owner.post_operation(redemption.clone()).await;
    owner
        .apply_operations(&[classroom.build_award(&[classroom.ana_id], 5)])
        .await;

    assert_eq!(
        owner.post_operation(redemption).await,
        "insufficient_balance"
    );
}

#[tokio::test]
async fn recorded_result_is_returned_before_any_other_check() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    owner
        .apply_operations(&[
            award.clone(),
            classroom.build_operation("delete_classroom", json!({})),
        ])
        .await;

    assert_eq!(owner.post_operation(award.clone()).await, "applied");
    assert_eq!(
        owner
            .post_operation(json!({ "clientId": award["clientId"] }))
            .await,
        "applied"
    );
}

#[tokio::test]
async fn client_ids_are_scoped_to_the_teacher() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let award = fixture
        .classroom
        .build_award(&[fixture.classroom.ana_id], 2);
    let coteacher_award = with_fields(award.clone(), json!({ "batchId": Uuid::new_v4() }));

    fixture.owner.apply_operations(&[award]).await;
    coteacher.apply_operations(&[coteacher_award]).await;

    assert_eq!(fixture.get_earned_points().await, [4, 0]);
}

#[tokio::test]
async fn malformed_operations_do_not_block_those_behind_them() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let half_emoji = classroom
        .build_student_creation(Uuid::new_v4(), "NAME")
        .to_string()
        .replace("NAME", r"\ud83d");
    let unknown_type = classroom.build_operation("deduct_points", json!({}));
    let award = classroom.build_award(&[classroom.ana_id], 2);
    let body = format!(
        r#"{{"operations": [null, 7, {{}}, {{"clientId": "x"}}, {half_emoji}, {unknown_type}, {award}]}}"#
    );

    let results = owner
        .client
        .send_text(Method::POST, "/ops", body)
        .await
        .get_json()["results"]
        .take();

    let invalid = "invalid_operation";
    assert_eq!(
        get_field_values(&results, "code"),
        json!([invalid, invalid, invalid, invalid, invalid, invalid, null])
    );
    assert!(
        half_emoji.contains(
            results[4]["clientId"]
                .as_str()
                .unwrap()
                .parse::<Uuid>()
                .unwrap()
                .to_string()
                .as_str()
        )
    );
    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
}

#[tokio::test]
async fn values_out_of_range_are_invalid_and_change_nothing() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let snapshot = classroom.get_snapshot(&owner).await;
    let student = || classroom.build_student_creation(Uuid::new_v4(), "Cai");
    let behaviour = || classroom.build_behaviour_creation(Uuid::new_v4());
    let award = || classroom.build_award(&[classroom.ana_id], 2);

    for operation in [
        with_fields(student(), json!({ "nickname": "  " })),
        with_fields(student(), json!({ "nickname": "x".repeat(21) })),
        with_fields(student(), json!({ "nickname": "A\0na" })),
        with_fields(student(), json!({ "nickname": "A\nna" })),
        with_fields(
            student(),
            json!({ "nickname": format!("a{}", "\u{301}".repeat(32)) }),
        ),
        with_fields(student(), json!({ "avatarId": "fox-7" })),
        with_fields(student(), json!({ "studentId": classroom.ana_id })),
        with_fields(behaviour(), json!({ "name": "x".repeat(31) })),
        with_fields(behaviour(), json!({ "points": 11 })),
        with_fields(behaviour(), json!({ "icon": "<svg>" })),
        with_fields(award(), json!({ "points": 0 })),
        with_fields(award(), json!({ "points": -2 })),
        with_fields(award(), json!({ "points": 1.5 })),
        with_fields(award(), json!({ "studentIds": [] })),
        with_fields(
            award(),
            json!({ "studentIds": [classroom.ana_id, classroom.ana_id] }),
        ),
        with_fields(award(), json!({ "awardedAt": "yesterday" })),
        with_fields(
            classroom.build_reward_creation(Uuid::new_v4()),
            json!({ "cost": 1000 }),
        ),
        classroom.build_absence(classroom.ana_id, "2026-02-30"),
        classroom.build_operation("create_classroom", json!({ "name": "Same id" })),
        classroom.build_operation("update_classroom", json!({ "displayOpacity": 101 })),
        classroom.build_operation("set_goal", json!({})),
        add_client_id(json!({ "type": "update_teacher", "timeZone": "Mars/Olympus" })),
    ] {
        assert_eq!(
            owner.post_operation(operation.clone()).await,
            "invalid_operation",
            "{operation}"
        );
    }
    assert_eq!(classroom.get_snapshot(&owner).await, snapshot);
}

#[tokio::test]
async fn constraint_violation_rejects_only_its_own_operation() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    let operations = [
        award.clone(),
        add_client_id(award),
        classroom.build_award(&[classroom.ana_id, Uuid::new_v4()], 5),
        classroom.build_award(&[classroom.ben_id], 1),
    ];

    let outcomes = owner.post_operations(&operations).await;

    assert_eq!(
        outcomes,
        [
            "applied",
            "invalid_operation",
            "entity_not_found",
            "applied"
        ]
    );
    assert_eq!(classroom.get_earned_points(&owner).await, [2, 1]);
}

#[tokio::test]
async fn ids_from_another_class_are_not_found_and_change_nothing() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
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
        with_fields(
            classroom.build_award(&[classroom.ana_id], 2),
            json!({ "behaviourId": other.behaviour_id }),
        ),
        classroom.build_revocation(&other_award),
        classroom.build_reassignment(&other_award, classroom.ben_id),
        classroom.build_reassignment(&award, other.ben_id),
        classroom.build_redemption(other.ana_id, 1),
        with_fields(
            classroom.build_redemption(classroom.ana_id, 1),
            json!({ "rewardId": other.reward_id }),
        ),
        classroom.build_redemption_revocation(&other_redemption),
        classroom.build_student_archival(other.ana_id, true),
        classroom.build_absence(other.ana_id, "2026-06-08"),
        classroom.build_operation(
            "update_student",
            json!({ "studentId": classroom.ana_id, "groupId": group_id }),
        ),
        classroom.build_operation(
            "update_group",
            json!({ "groupId": group_id, "name": "Elm" }),
        ),
        classroom.build_operation("delete_group", json!({ "groupId": group_id })),
        classroom.build_operation(
            "update_behaviour",
            json!({ "behaviourId": other.behaviour_id, "points": 9 }),
        ),
        classroom.build_operation(
            "reorder_behaviours",
            json!({ "behaviourIds": [other.behaviour_id] }),
        ),
        classroom.build_operation(
            "update_reward",
            json!({ "rewardId": other.reward_id, "cost": 9 }),
        ),
    ] {
        assert_eq!(
            owner.post_operation(operation.clone()).await,
            "entity_not_found",
            "{operation}"
        );
    }
    assert_eq!(owner.sync().await, state);
}

#[tokio::test]
async fn nicknames_survive_as_typed() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let emoji_name = "👩‍👩‍👧‍👦".repeat(20);
    let nicknames = [
        "Jo \"JJ\"",
        "D'Arcy",
        "<Sam>",
        "=Max",
        "小明",
        "ليلى",
        &emoji_name,
    ];

    owner
        .apply_operations(
            &nicknames.map(|nickname| classroom.build_student_creation(Uuid::new_v4(), nickname)),
        )
        .await;

    let stored_nicknames = get_field_values(
        &classroom.get_snapshot(&owner).await["students"],
        "nickname",
    );
    assert_eq!(stored_nicknames.as_array().unwrap()[2..], nicknames);
}

#[tokio::test]
async fn deleted_class_rejects_operations_until_it_is_restored() {
    let ClassroomFixture {
        server: _server,
        owner,
        classroom,
    } = ClassroomFixture::create().await;
    let operations = [
        classroom.build_operation("delete_classroom", json!({})),
        classroom.build_award(&[classroom.ana_id], 2),
        classroom.build_operation("restore_classroom", json!({})),
        classroom.build_award(&[classroom.ana_id], 1),
    ];

    assert_eq!(
        owner.post_operations(&operations).await,
        ["applied", "class_not_found", "applied", "applied"]
    );
}
