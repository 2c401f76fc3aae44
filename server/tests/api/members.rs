use serde_json::json;

use crate::support::ClassroomFixture;

#[tokio::test]
async fn removed_coteacher_loses_the_class() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;

    fixture.classroom.remove_member(&fixture.owner, &coteacher).await;

    assert_eq!(coteacher.sync().await["classIds"], json!([]));
}

#[tokio::test]
async fn removing_a_coteacher_voids_the_display_link() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    let display_path = fixture.classroom.get_display_path(&coteacher).await;

    fixture.classroom.remove_member(&fixture.owner, &coteacher).await;

    assert_eq!(coteacher.client.get(&display_path).await.get_outcome(), "404 display_not_found");
}

#[tokio::test]
async fn awards_of_a_removed_coteacher_stay() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    coteacher.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;

    assert_eq!(fixture.classroom.remove_member(&fixture.owner, &coteacher).await.get_outcome(), "204");

    assert_eq!(fixture.get_earned_points().await, [2, 0]);
}

#[tokio::test]
async fn owner_cannot_leave_or_be_removed() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;

    for caller in [&fixture.owner, &coteacher] {
        assert_eq!(fixture.classroom.remove_member(caller, &fixture.owner).await.get_outcome(), "403 forbidden");
    }
}
