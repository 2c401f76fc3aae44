use futures_util::future::join_all;
use serde_json::json;
use tokio::join;
use uuid::Uuid;

use crate::support::{ClassroomFixture, PASSWORD, TestClassroom, TestServer, add_client_id};

#[tokio::test]
async fn concurrent_duplicates_award_points_once() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 2);

    let outcomes = join_all((0..10).map(|_| owner.post_operation(award.clone()))).await;

    assert_eq!(outcomes, ["applied"; 10]);
    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
}

#[tokio::test]
async fn request_that_waited_for_its_duplicate_sees_the_class_that_the_duplicate_created() {
    let server = TestServer::start().await;
    let owner = server.create_teacher().await;

    for _ in 0..10 {
        let class_id = Uuid::new_v4();
        let creation = add_client_id(json!({ "type": "create_classroom", "classId": class_id, "name": "5A" }));
        let rename = add_client_id(json!({ "type": "update_classroom", "classId": class_id, "name": "5B" }));
        let operations = [creation, rename];

        join!(owner.apply_operations(&operations[..1]), owner.apply_operations(&operations));
    }
}

#[tokio::test]
async fn concurrent_writers_lose_no_award() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;

    join_all((0..25).flat_map(|_| {
        [
            owner.post_operation(classroom.build_award(&[classroom.ana_id, classroom.ben_id], 1)),
            coteacher.post_operation(classroom.build_award(&[classroom.ben_id, classroom.ana_id], 2)),
        ]
    }))
    .await;

    assert_eq!(fixture.get_earned_points().await, [75, 75]);
}

#[tokio::test]
async fn concurrent_writers_each_increment_the_version() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    let initial_version = fixture.get_snapshot().await["version"].as_i64().unwrap();

    join_all(
        [owner, &coteacher]
            .repeat(25)
            .into_iter()
            .map(|teacher| teacher.post_operation(classroom.build_award(&[classroom.ana_id], 1))),
    )
    .await;

    assert_eq!(fixture.get_snapshot().await["version"], initial_version + 50);
}

#[tokio::test]
async fn requests_that_name_classes_in_opposite_orders_do_not_deadlock() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    let other = TestClassroom::create(owner).await;
    other.add_coteacher(owner, &coteacher).await;
    let rename = json!({ "type": "update_teacher", "displayName": "Mr Okafor" });

    for _ in 0..20 {
        let owner_operations = [classroom.build_award(&[classroom.ana_id], 1), other.build_award(&[other.ana_id], 1)];
        let coteacher_operations = [other.build_award(&[other.ana_id], 1), add_client_id(rename.clone())];
        join!(owner.apply_operations(&owner_operations), coteacher.apply_operations(&coteacher_operations));
    }

    assert_eq!(other.get_earned_points(owner).await, [40, 0]);
}

#[tokio::test]
async fn only_one_of_two_teachers_spends_the_same_points() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;

    for _ in 0..10 {
        owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 3)]).await;
        let requests =
            [owner, &coteacher].map(|teacher| teacher.post_operation(classroom.build_redemption(classroom.ana_id, 3)));
        let mut outcomes = join_all(requests).await;
        outcomes.sort();
        assert_eq!(outcomes, ["applied", "insufficient_balance"]);
    }
}

#[tokio::test]
async fn two_teachers_revoking_one_award_count_once() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    owner.apply_operations(&[award.clone(), classroom.build_award(&[classroom.ana_id], 5)]).await;

    let outcomes =
        join_all([owner, &coteacher].map(|teacher| teacher.post_operation(classroom.build_revocation(&award)))).await;

    assert_eq!(outcomes, ["applied"; 2]);
    assert_eq!(fixture.get_earned_points().await, [5, 0]);
}

#[tokio::test]
async fn two_teachers_reassigning_one_award_move_it_once() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let ClassroomFixture { owner, classroom, .. } = &fixture;
    let award = classroom.build_award(&[classroom.ana_id], 2);
    owner.post_operation(award.clone()).await;

    join_all(
        [owner, &coteacher]
            .map(|teacher| teacher.post_operation(classroom.build_reassignment(&award, classroom.ben_id))),
    )
    .await;

    assert_eq!(fixture.get_earned_points().await, [0, 2]);
}

#[tokio::test]
async fn account_deletions_racing_awards_do_not_deadlock() {
    let server = TestServer::start().await;

    for _ in 0..10 {
        let (first_teacher, second_teacher) = join!(server.create_teacher(), server.create_teacher());
        let (first_class, second_class) =
            join!(TestClassroom::create(&first_teacher), TestClassroom::create(&second_teacher));
        first_class.add_coteacher(&first_teacher, &second_teacher).await;
        second_class.add_coteacher(&second_teacher, &first_teacher).await;
        let awards =
            [(&first_teacher, &second_class), (&second_teacher, &first_class)].map(|(teacher, classroom)| async {
                loop {
                    let body = json!({ "operations": [classroom.build_award(&[classroom.ana_id], 1)] });
                    match teacher.client.post("/ops", body).await.status {
                        200 => {}
                        status => return status,
                    }
                }
            });
        let deletions = [&first_teacher, &second_teacher].map(|teacher| async {
            assert_eq!(teacher.delete_account(PASSWORD).await.get_outcome(), "204");
        });

        let (final_statuses, _) = join!(join_all(awards), join_all(deletions));

        assert_eq!(final_statuses, [401, 401]);
    }
}

#[tokio::test]
async fn snapshot_is_consistent_during_writes() {
    let ClassroomFixture { server: _server, owner, classroom } = ClassroomFixture::create().await;
    let write_awards = async {
        for _ in 0..25 {
            owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 1)]).await;
        }
    };
    let check_snapshots = async {
        for _ in 0..25 {
            let snapshot = classroom.get_snapshot(&owner).await;
            assert_eq!(snapshot["students"][0]["earnedPoints"], snapshot["recentBatches"].as_array().unwrap().len());
        }
    };

    join!(write_awards, check_snapshots);
}
