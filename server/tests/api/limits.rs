use std::iter::repeat_with;

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use tokio::join;
use uuid::Uuid;

use crate::support::{ClassroomFixture, TestClassroom, TestTeacher, add_client_id};

fn build_classroom_creation() -> Value {
    add_client_id(json!({ "type": "create_classroom", "classId": Uuid::new_v4(), "name": "5A" }))
}

async fn apply_repeatedly(teacher: &TestTeacher, count: usize, build_operation: impl Fn() -> Value) {
    teacher.apply_operations(&(0..count).map(|_| build_operation()).collect::<Vec<_>>()).await;
}

#[tokio::test]
async fn each_class_limit_holds_when_two_teachers_race_for_the_last_item() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    let cases: [(&str, usize, &dyn Fn() -> Value); 4] = [
        ("students", 60 - 2, &|| classroom.build_student_creation(Uuid::new_v4(), "Cai")),
        ("groups", 20, &|| classroom.build_group_creation(Uuid::new_v4())),
        ("behaviours", 100 - 1, &|| classroom.build_behaviour_creation(Uuid::new_v4())),
        ("rewards", 100 - 1, &|| classroom.build_reward_creation(Uuid::new_v4())),
    ];

    for (limit_name, remaining_count, build_operation) in cases {
        apply_repeatedly(owner, remaining_count - 1, build_operation).await;
        let mut outcomes = join_all([owner, &coteacher].map(|teacher| teacher.post_operation(build_operation()))).await;
        outcomes.sort();
        assert_eq!(outcomes, ["applied", &format!("limit_exceeded {limit_name}")]);
    }
}

#[tokio::test]
async fn archived_student_counts_only_once_restored() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    owner.apply_operations(&[classroom.build_student_archival(classroom.ana_id, true)]).await;
    apply_repeatedly(&owner, 59, || classroom.build_student_creation(Uuid::new_v4(), "Cai")).await;

    let outcome = owner.post_operation(classroom.build_student_archival(classroom.ana_id, false)).await;

    assert_eq!(outcome, "limit_exceeded students");
}

#[tokio::test]
async fn class_stores_at_most_600_students_with_the_archived_ones() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let operations: Vec<_> = repeat_with(Uuid::new_v4)
        .take(600 - 2)
        .flat_map(|id| [classroom.build_student_creation(id, "Cai"), classroom.build_student_archival(id, true)])
        .collect();
    owner.apply_operations(&operations).await;

    let outcome = owner.post_operation(classroom.build_student_creation(Uuid::new_v4(), "Cai")).await;

    assert_eq!(outcome, "limit_exceeded students");
}

#[tokio::test]
async fn teacher_stores_at_most_500_classes_with_the_deleted_ones() {
    let ClassroomFixture { server: _server, owner, .. } = ClassroomFixture::create().await;
    let operations: Vec<_> = repeat_with(build_classroom_creation)
        .take(500 - 1)
        .flat_map(|creation| {
            let deletion = add_client_id(json!({ "type": "delete_classroom", "classId": creation["classId"] }));
            [creation, deletion]
        })
        .collect();
    owner.apply_operations(&operations).await;

    assert_eq!(owner.post_operation(build_classroom_creation()).await, "limit_exceeded classrooms");
}

#[tokio::test]
async fn tool_list_holds_50_items() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;

    let operations = [50, 51].map(|count| {
        classroom.build_operation("set_tool_list", json!({ "kind": "game", "items": vec!["Bingo"; count] }))
    });

    assert_eq!(owner.post_operations(&operations).await, ["applied", "limit_exceeded tool_list_items"]);
}

#[tokio::test]
async fn creation_racing_an_invitation_never_gives_51_classes() {
    let ClassroomFixture { server, owner, .. } = ClassroomFixture::create().await;

    for _ in 0..5 {
        let teacher = server.create_teacher().await;
        apply_repeatedly(&teacher, 49, build_classroom_creation).await;
        let invitation = TestClassroom::create(&owner).await.invite_teacher(&owner, &teacher.email).await.get_json();

        join!(teacher.accept_invitation(&invitation["code"]), teacher.post_operation(build_classroom_creation()));

        assert_eq!(teacher.sync().await["classIds"].as_array().unwrap().len(), 50);
    }
}

#[tokio::test]
async fn restoring_a_class_respects_the_owner_limit() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    owner.apply_operations(&[classroom.build_operation("delete_classroom", json!({}))]).await;
    apply_repeatedly(&owner, 50, build_classroom_creation).await;

    let outcome = owner.post_operation(classroom.build_operation("restore_classroom", json!({}))).await;

    assert_eq!(outcome, "limit_exceeded classrooms");
}

#[tokio::test]
async fn restorable_class_counts_for_its_coteacher() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    apply_repeatedly(&coteacher, 49, build_classroom_creation).await;

    fixture.owner.apply_operations(&[fixture.classroom.build_operation("delete_classroom", json!({}))]).await;

    assert_eq!(coteacher.post_operation(build_classroom_creation()).await, "limit_exceeded classrooms");
}

#[tokio::test]
async fn request_with_201_operations_is_refused_and_names_the_limit() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let operations: Vec<_> = (0..201).map(|_| classroom.build_award(&[classroom.ana_id], 1)).collect();

    let response = owner.client.post("/ops", json!({ "operations": operations })).await;

    assert_eq!(response.get_outcome(), "413 payload_too_large");
    assert!(response.text.contains("200"));
    assert_eq!(classroom.get_earned_points(&owner).await, [0, 0]);
}

#[tokio::test]
async fn body_over_1_mb_is_refused_and_names_the_limit() {
    let fixture = ClassroomFixture::create().await;

    let response = fixture.owner.client.send_text(Method::POST, "/ops", " ".repeat(1024 * 1024 + 1)).await;

    assert_eq!(response.get_outcome(), "413 payload_too_large");
    assert!(response.text.contains("1 MB"));
}
