use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{ClassroomFixture, add_client_id, get_field_values, with_fields};

#[tokio::test]
async fn duplicate_client_id_awards_points_once() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);

    owner.apply_operations(&[award.clone(), award.clone()]).await;
    let snapshot = classroom.get_snapshot(&owner).await;
    owner.apply_operations(&[award]).await;

    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
    assert_eq!(classroom.get_snapshot(&owner).await, snapshot);
}

#[tokio::test]
async fn repeated_rejection_stays_rejected_when_it_would_now_succeed() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let redemption = classroom.build_redemption(classroom.ana_id, 3);
    owner.post_operation(redemption.clone()).await;
    owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 5)]).await;

    assert_eq!(owner.post_operation(redemption).await, "insufficient_balance");
}

#[tokio::test]
async fn recorded_result_is_returned_before_any_other_check() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    owner.apply_operations(&[award.clone(), classroom.build_operation("delete_classroom", json!({}))]).await;

    assert_eq!(owner.post_operation(award.clone()).await, "applied");
    assert_eq!(owner.post_operation(json!({ "clientId": award["clientId"] })).await, "applied");
}

#[tokio::test]
async fn client_ids_are_scoped_to_the_teacher() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let award = fixture.classroom.build_award(&[fixture.classroom.ana_id], 2);
    let coteacher_award = with_fields(award.clone(), json!({ "batchId": Uuid::new_v4() }));

    fixture.owner.apply_operations(&[award]).await;
    coteacher.apply_operations(&[coteacher_award]).await;

    assert_eq!(fixture.get_earned_points().await, [4, 0]);
}

#[tokio::test]
async fn malformed_operations_do_not_block_those_behind_them() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let half_emoji = classroom.build_student_creation(Uuid::new_v4(), "NAME").to_string().replace("NAME", r"\ud83d");
    let unknown_type = classroom.build_operation("deduct_points", json!({}));
    let award = classroom.build_award(&[classroom.ana_id], 2);
    let body =
        format!(r#"{{"operations": [null, 7, {{}}, {{"clientId": "x"}}, {half_emoji}, {unknown_type}, {award}]}}"#);

    let results = owner.client.send_text(Method::POST, "/ops", body).await.get_json()["results"].take();

    let invalid = "invalid_operation";
    assert_eq!(get_field_values(&results, "code"), json!([invalid, invalid, invalid, invalid, invalid, invalid, null]));
    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
}

#[tokio::test]
async fn result_of_a_malformed_operation_has_its_client_id() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let operation = classroom.build_student_creation(Uuid::new_v4(), "NAME");
    let body = json!({ "operations": [operation] }).to_string().replace("NAME", r"\ud83d");

    let response = owner.client.send_text(Method::POST, "/ops", body).await.get_json();

    let expected_result =
        json!({ "clientId": operation["clientId"], "status": "rejected", "code": "invalid_operation" });
    assert_eq!(response["results"], json!([expected_result]));
}

#[tokio::test]
async fn constraint_violation_rejects_only_its_own_operation() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    let operations = [
        award.clone(),
        add_client_id(award),
        classroom.build_award(&[classroom.ana_id, Uuid::new_v4()], 5),
        classroom.build_award(&[classroom.ben_id], 1),
    ];

    let outcomes = owner.post_operations(&operations).await;

    assert_eq!(outcomes, ["applied", "invalid_operation", "entity_not_found", "applied"]);
    assert_eq!(classroom.get_earned_points(&owner).await, [2, 1]);
}

#[tokio::test]
async fn many_constraint_violations_run_each_operation_at_most_twice() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let operations: Vec<_> =
        (0..20).flat_map(|_| [classroom.ana_id, Uuid::new_v4()]).map(|id| classroom.build_award(&[id], 1)).collect();

    assert_eq!(owner.post_operations(&operations).await, ["applied", "entity_not_found"].repeat(20));

    // Each run of an award advances this sequence, and a rollback does not rewind it.
    let sql = "SELECT last_value FROM history_order";
    let run_count: i64 = sqlx::query_scalar(sql).fetch_one(&server.database.pool).await.unwrap();
    assert!(run_count <= 2 * 40, "run_count is {run_count}");
}

#[tokio::test]
async fn repeated_request_with_a_constraint_violation_changes_nothing() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let operations = [classroom.ana_id, Uuid::new_v4(), classroom.ben_id].map(|id| classroom.build_award(&[id], 1));
    owner.post_operations(&operations).await;

    assert_eq!(owner.post_operations(&operations).await, ["applied", "entity_not_found", "applied"]);
    assert_eq!(classroom.get_earned_points(&owner).await, [1, 1]);
}

#[tokio::test]
async fn reassignment_to_an_unknown_student_keeps_the_original_award() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);

    let outcomes = owner.post_operations(&[award.clone(), classroom.build_reassignment(&award, Uuid::new_v4())]).await;

    assert_eq!(outcomes, ["applied", "entity_not_found"]);
    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
}

#[tokio::test]
async fn deleted_class_rejects_operations_until_it_is_restored() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let operations = [
        classroom.build_operation("delete_classroom", json!({})),
        classroom.build_award(&[classroom.ana_id], 2),
        classroom.build_operation("restore_classroom", json!({})),
        classroom.build_award(&[classroom.ana_id], 1),
    ];

    assert_eq!(owner.post_operations(&operations).await, ["applied", "class_not_found", "applied", "applied"]);
}
