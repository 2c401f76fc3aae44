use reqwest::Method;
use serde_json::json;

use crate::support::{
    ApiResponse, BILLING_SECRET, ClassroomFixture, TestServer, TestTeacher, add_client_id, format_hours_ago,
};

const END_TRIALS_THREE_DAYS_AGO: &str = "UPDATE teachers SET trial_ends_at = now() - interval '72 hours'";

async fn set_entitlement(teacher: &TestTeacher, secret: &str, entitlement: &str) -> ApiResponse {
    let body = json!({ "email": teacher.email, "entitlement": entitlement });
    teacher.client.with_token(secret).send_json(Method::PUT, "/billing/entitlement", &body).await
}

#[tokio::test]
async fn awards_made_until_24_hours_after_the_trial_are_accepted_later() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    server.database.execute(END_TRIALS_THREE_DAYS_AGO).await;

    let awards = [73, 49, 47, 0].map(|hours| classroom.build_award_at(&format_hours_ago(hours), 1));

    assert_eq!(
        owner.post_operations(&awards).await,
        ["applied", "applied", "subscription_required", "subscription_required"]
    );
}

#[tokio::test]
async fn redemptions_revocations_and_exports_work_without_access() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let award = classroom.build_award(&[classroom.ana_id], 5);
    owner.post_operation(award.clone()).await;
    server.database.execute(END_TRIALS_THREE_DAYS_AGO).await;

    owner
        .apply_operations(&[classroom.build_redemption(classroom.ana_id, 3), classroom.build_revocation(&award)])
        .await;

    assert_eq!(owner.client.get(&classroom.build_path("export?timeZone=UTC")).await.get_outcome(), "200");
}

#[tokio::test]
async fn access_is_judged_for_the_acting_teacher() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    fixture.server.database.execute(END_TRIALS_THREE_DAYS_AGO).await;

    set_entitlement(&coteacher, BILLING_SECRET, "monthly").await;

    let award = fixture.classroom.build_award(&[fixture.classroom.ana_id], 1);
    assert_eq!(fixture.owner.post_operation(award.clone()).await, "subscription_required");
    assert_eq!(coteacher.post_operation(award).await, "applied");
}

#[tokio::test]
async fn cancelled_subscription_starts_a_24_hour_grace_period() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    server.database.execute(END_TRIALS_THREE_DAYS_AGO).await;
    set_entitlement(&owner, BILLING_SECRET, "yearly").await;

    set_entitlement(&owner, BILLING_SECRET, "none").await;

    assert_eq!(owner.post_operation(classroom.build_award(&[classroom.ana_id], 1)).await, "applied");
    server.database.execute("UPDATE teachers SET access_ended_at = access_ended_at - interval '25 hours'").await;
    assert_eq!(owner.post_operation(classroom.build_award(&[classroom.ana_id], 1)).await, "subscription_required");
}

#[tokio::test]
async fn setting_none_never_postpones_the_end_of_access() {
    let ClassroomFixture { server, owner, .. } = ClassroomFixture::create().await;
    server.database.execute(END_TRIALS_THREE_DAYS_AGO).await;

    for _ in 0..2 {
        set_entitlement(&owner, BILLING_SECRET, "none").await;
        let teacher = owner.sync().await["teacher"].take();
        assert_eq!(teacher["accessEndedAt"], teacher["trialEndsAt"]);
    }
}

#[tokio::test]
async fn teacher_cannot_grant_themselves_a_subscription() {
    let server = TestServer::start().await;
    let teacher = server.create_teacher().await;
    let state = teacher.sync().await;

    let response = set_entitlement(&teacher, teacher.client.token.as_ref().unwrap(), "yearly").await;
    let operation = json!({ "type": "update_teacher", "entitlement": "yearly", "trialEndsAt": "2999-01-01T00:00:00Z" });
    teacher.post_operation(add_client_id(operation)).await;

    assert_eq!(response.get_outcome(), "401 unauthorized");
    assert_eq!(teacher.sync().await, state);
}

#[tokio::test]
async fn billing_route_is_404_without_a_secret() {
    let server = TestServer::start_with(|config| config.billing_secret = None).await;

    let response = set_entitlement(&server.create_teacher().await, "", "yearly").await;

    assert_eq!(response.get_outcome(), "404 not_found");
}
