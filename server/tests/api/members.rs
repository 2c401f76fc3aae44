use serde_json::json;

use crate::support::ClassroomFixture;

#[tokio::test]
async fn removed_coteacher_loses_the_class_and_the_display_link_but_their_awards_stay() {
    let fixture = ClassroomFixture::create().await;
    let coteacher = fixture.create_coteacher().await;
    coteacher.apply_operations(&[fixture.classroom.build_award(&[fixture.classroom.ana_id], 2)]).await;
    let display_path = fixture.classroom.get_display_path(&coteacher).await;

    fixture.classroom.remove_member(&fixture.owner, &coteacher).await;

    assert_eq!(coteacher.sync().await["classIds"], json!([]));
    assert_eq!(coteacher.client.get(&display_path).await.get_outcome(), "404 display_not_found");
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
