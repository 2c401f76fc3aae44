//! The stored totals always equal the sums over awards and redemptions.

use proptest::{
    collection::vec,
    prelude::*,
    sample::{Index, subsequence},
    test_runner::{Config, TestRunner},
};
use serde_json::{Value, json};
use tokio::runtime::Runtime;

use crate::support::{TestClassroom, TestServer, format_hours_ago, with_fields};

const COUNT_WRONG_TOTALS: &str = "SELECT (
    SELECT count(*) FROM students
    WHERE earned_points <> (SELECT coalesce(sum(points), 0) FROM awards WHERE student_id = students.id AND revoked_at IS NULL)
        OR spent_points <> (SELECT coalesce(sum(cost), 0) FROM redemptions WHERE student_id = students.id AND revoked_at IS NULL)
        OR last_individual_award_at IS DISTINCT FROM (
            SELECT max(batch.awarded_at) FROM awards JOIN award_batches AS batch ON batch.id = batch_id
            WHERE student_id = students.id AND revoked_at IS NULL AND scope = 'student')
) + (
    SELECT count(*) FROM goals WHERE progress_points <> (
        SELECT coalesce(sum(points), 0) FROM awards
        WHERE class_id = goals.class_id AND awarded_at >= started_at AND revoked_at IS NULL)
)";

#[derive(Clone, Debug)]
enum Step {
    Award { student_indexes: Vec<usize>, points: i64, hours_ago: i64, is_individual: bool },
    Revoke(Index),
    Reassign(Index, usize),
    Redeem(usize, i64),
    RevokeRedemption(Index),
    SetGoal(i64),
    Archive(usize, bool),
    Repeat(Index),
}

fn generate_step() -> impl Strategy<Value = Step> {
    prop_oneof![
        3 => (subsequence(vec![0, 1], 1..=2), 1..=10i64, 0..48i64, any::<bool>()).prop_map(
            |(student_indexes, points, hours_ago, is_individual)| Step::Award { student_indexes, points, hours_ago, is_individual }),
        1 => any::<Index>().prop_map(Step::Revoke),
        1 => (any::<Index>(), 0..2usize).prop_map(|(index, student)| Step::Reassign(index, student)),
        1 => (0..2usize, 1..20i64).prop_map(|(student, cost)| Step::Redeem(student, cost)),
        1 => any::<Index>().prop_map(Step::RevokeRedemption),
        1 => (0..48i64).prop_map(Step::SetGoal),
        1 => (0..2usize, any::<bool>()).prop_map(|(student, archived)| Step::Archive(student, archived)),
        1 => any::<Index>().prop_map(Step::Repeat),
    ]
}

/// Returns `None` for a step that refers to an operation that `earlier` does not contain.
fn build_step_operation(classroom: &TestClassroom, step: &Step, earlier: &[Value]) -> Option<Value> {
    let student_ids = [classroom.ana_id, classroom.ben_id];
    let select_earlier = |operation_type: &str, index: &Index| {
        let candidates: Vec<_> = earlier.iter().filter(|operation| operation["type"] == operation_type).collect();
        (!candidates.is_empty()).then(|| *index.get(&candidates))
    };
    Some(match step {
        Step::Award { student_indexes, points, hours_ago, is_individual } => {
            let recipients: Vec<_> = student_indexes.iter().map(|index| student_ids[*index]).collect();
            let scope = if *is_individual { "student" } else { "class" };
            with_fields(
                classroom.build_award(&recipients, *points),
                json!({ "scope": scope, "awardedAt": format_hours_ago(*hours_ago) }),
            )
        }
        Step::Revoke(index) => classroom.build_revocation(select_earlier("award_points", index)?),
        Step::Reassign(index, student) => {
            classroom.build_reassignment(select_earlier("award_points", index)?, student_ids[*student])
        }
        Step::Redeem(student, cost) => classroom.build_redemption(student_ids[*student], *cost),
        Step::RevokeRedemption(index) => classroom.build_redemption_revocation(select_earlier("redeem_reward", index)?),
        Step::SetGoal(hours_ago) => classroom.build_goal(&format_hours_ago(*hours_ago)),
        Step::Archive(student, archived) => classroom.build_student_archival(student_ids[*student], *archived),
        Step::Repeat(index) => select_earlier("award_points", index)?.clone(),
    })
}

#[test]
fn stored_totals_equal_the_sums_after_any_operations() {
    let runtime = Runtime::new().unwrap();
    let server = runtime.block_on(TestServer::start());
    let mut runner = TestRunner::new(Config { cases: 48, failure_persistence: None, ..Config::default() });

    let result = runner.run(&(vec(generate_step(), 1..60), 1..20usize), |(steps, request_size)| {
        runtime.block_on(async {
            server.database.execute("DELETE FROM teachers").await;
            let owner = server.create_teacher().await;
            let classroom = TestClassroom::create(&owner).await;
            let mut operations = Vec::new();
            for step in &steps {
                operations.extend(build_step_operation(&classroom, step, &operations));
            }

            for request in operations.chunks(request_size) {
                let outcomes = owner.post_operations(request).await;
                // A total that fell below zero would violate a constraint, and appear as this rejection.
                prop_assert!(!outcomes.contains(&"invalid_operation".to_owned()));
            }

            let wrong_total_count: i64 =
                sqlx::query_scalar(COUNT_WRONG_TOTALS).fetch_one(&server.database.pool).await?;
            prop_assert_eq!(wrong_total_count, 0);
            Ok(())
        })
    });

    result.unwrap();
}
