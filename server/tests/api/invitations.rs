use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{ApiResponse, ClassroomFixture, get_field_values};

const EXPIRE_INVITATIONS: &str = "UPDATE invitations SET expires_at = expires_at - interval '7 days 1 hour'";

async fn invite_teacher(fixture: &ClassroomFixture, email: &str) -> ApiResponse {
    fixture.classroom.invite_teacher(&fixture.owner, email).await
}

fn build_invitation_path(invitation: &Value) -> String {
    format!("/invitations/{}", invitation["id"].as_str().unwrap())
}

async fn resend_invitation(fixture: &ClassroomFixture, invitation: &Value) -> ApiResponse {
    fixture.owner.client.post(&format!("{}/resend", build_invitation_path(invitation)), json!({})).await
}

#[tokio::test]
async fn mailed_code_works_for_any_account_in_any_case_and_with_spaces() {
    let fixture = ClassroomFixture::create().await;
    let teacher = fixture.server.create_teacher().await;
    invite_teacher(&fixture, "okafor@example.com").await;
    let code = fixture.server.smtp.receive_mail().await.get_code().to_lowercase();

    let response = teacher.accept_invitation(&json!(format!(" {} {} ", &code[..4], &code[4..]))).await;

    assert_eq!(response.get_json(), json!({ "classId": fixture.classroom.id }));
    assert_eq!(
        get_field_values(&fixture.classroom.get_snapshot(&teacher).await["members"], "role"),
        json!(["owner", "coteacher"])
    );
}

#[tokio::test]
async fn invitation_mail_has_the_link() {
    let fixture = ClassroomFixture::create().await;

    let invitation = invite_teacher(&fixture, "okafor@example.com").await.get_json();

    let mail = fixture.server.smtp.receive_mail().await;
    let link = format!("https://points.example.com/invite/{}", invitation["code"].as_str().unwrap());
    assert!(mail.text.contains(&link) && mail.html.contains(&link));
}

#[tokio::test]
async fn invitation_mail_keeps_the_class_name_as_text() {
    let fixture = ClassroomFixture::create().await;
    let rename = fixture.classroom.build_operation("update_classroom", json!({ "name": "<b>小明</b>" }));
    fixture.owner.apply_operations(&[rename]).await;

    invite_teacher(&fixture, "okafor@example.com").await;

    let mail = fixture.server.smtp.receive_mail().await;
    assert_eq!(mail.subject, "Ms Rivera invited you to teach <b>小明</b> on Tallywood");
    assert!(mail.html.contains("小明") && !mail.html.contains("<b>"));
}

#[tokio::test]
async fn owner_gets_a_working_code_when_mail_is_refused() {
    let fixture = ClassroomFixture::create().await;

    let invitation = invite_teacher(&fixture, "okafor@refused.example.com").await.get_json();

    assert_eq!(invitation["mailSent"], false);
    assert_eq!(fixture.server.create_teacher().await.accept_invitation(&invitation["code"]).await.get_outcome(), "200");
}

#[tokio::test]
async fn wrong_used_revoked_and_expired_codes_each_get_their_own_error() {
    let fixture = ClassroomFixture::create().await;
    let teacher = fixture.server.create_teacher().await;
    let expired = invite_teacher(&fixture, "a@example.com").await.get_json();
    fixture.server.database.execute(EXPIRE_INVITATIONS).await;
    let used = invite_teacher(&fixture, "b@example.com").await.get_json();
    fixture.server.create_teacher().await.accept_invitation(&used["code"]).await;
    let revoked = invite_teacher(&fixture, "c@example.com").await.get_json();
    fixture.owner.client.delete(&build_invitation_path(&revoked)).await;

    for (code, expected_outcome) in [
        (&json!("00000000"), "404 invitation_not_found"),
        (&used["code"], "410 invitation_used"),
        (&revoked["code"], "410 invitation_revoked"),
        (&expired["code"], "410 invitation_expired"),
    ] {
        assert_eq!(teacher.accept_invitation(code).await.get_outcome(), expected_outcome);
    }
}

#[tokio::test]
async fn code_works_once_under_a_race() {
    let fixture = ClassroomFixture::create().await;
    let teachers = join_all((0..4).map(|_| fixture.server.create_teacher())).await;
    let invitation = invite_teacher(&fixture, "okafor@example.com").await.get_json();

    join_all(teachers.iter().map(|teacher| teacher.accept_invitation(&invitation["code"]))).await;

    assert_eq!(fixture.get_snapshot().await["members"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn members_and_pending_invitations_together_stay_within_five_under_a_race() {
    let fixture = ClassroomFixture::create().await;
    fixture.create_coteacher().await;
    let emails: Vec<_> = (0..8).map(|index| format!("teacher{index}@example.com")).collect();

    let responses = join_all(emails.iter().map(|email| invite_teacher(&fixture, email))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 4);
    assert_eq!(responses.iter().filter(|response| response.text.contains(r#""limitName":"coteachers""#)).count(), 4);
}

#[tokio::test]
async fn member_and_invited_address_cannot_be_invited_again() {
    let fixture = ClassroomFixture::create().await;
    invite_teacher(&fixture, "okafor@example.com").await;

    assert_eq!(invite_teacher(&fixture, "Okafor@example.com").await.get_outcome(), "409 already_invited");
    assert_eq!(invite_teacher(&fixture, &fixture.owner.email).await.get_outcome(), "409 already_member");
}

#[tokio::test]
async fn list_shows_pending_and_expired_invitations() {
    let fixture = ClassroomFixture::create().await;
    fixture.create_coteacher().await;
    invite_teacher(&fixture, "a@example.com").await;
    fixture.server.database.execute(EXPIRE_INVITATIONS).await;
    invite_teacher(&fixture, "b@example.com").await;

    let invitations = fixture.get_resource("invitations").await.get_json();

    assert_eq!(get_field_values(&invitations, "status"), json!(["expired", "pending"]));
}

#[tokio::test]
async fn resending_renews_an_expired_code() {
    let fixture = ClassroomFixture::create().await;
    let invitation = invite_teacher(&fixture, "okafor@example.com").await.get_json();
    fixture.server.database.execute(EXPIRE_INVITATIONS).await;

    assert_eq!(resend_invitation(&fixture, &invitation).await.get_json()["mailSent"], true);

    assert_eq!(fixture.server.create_teacher().await.accept_invitation(&invitation["code"]).await.get_outcome(), "200");
}

#[tokio::test]
async fn resending_an_expired_invitation_respects_the_limit() {
    let fixture = ClassroomFixture::create().await;
    let invitation = invite_teacher(&fixture, "okafor@example.com").await.get_json();
    fixture.server.database.execute(EXPIRE_INVITATIONS).await;
    join_all((0..5).map(|_| fixture.create_coteacher())).await;

    assert_eq!(resend_invitation(&fixture, &invitation).await.get_outcome(), "409 limit_exceeded");
}

#[tokio::test]
async fn invitation_mail_is_throttled_after_30() {
    let fixture = ClassroomFixture::create().await;
    let invitation = invite_teacher(&fixture, "okafor@example.com").await.get_json();

    let responses = join_all((0..30).map(|_| resend_invitation(&fixture, &invitation))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 429).count(), 1);
}

#[tokio::test]
async fn wrong_codes_are_throttled_after_ten() {
    let fixture = ClassroomFixture::create().await;
    let teacher = fixture.server.create_teacher().await;
    let invitation = invite_teacher(&fixture, &teacher.email).await.get_json();
    let wrong_code = json!("00000000");

    join_all((0..10).map(|_| teacher.accept_invitation(&wrong_code))).await;

    assert_eq!(teacher.accept_invitation(&invitation["code"]).await.get_outcome(), "429 too_many_attempts");
}
