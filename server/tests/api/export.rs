use serde_json::json;
use uuid::Uuid;

use crate::support::{ClassroomFixture, with_fields};

#[tokio::test]
async fn export_lists_awards_and_redemptions_in_local_time() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    let revoked_award = classroom.build_award_at("2026-06-07T21:00:00Z", 1);
    let operations = [
        classroom.build_award_at("2026-06-07T20:30:00Z", 5),
        revoked_award.clone(),
        classroom.build_revocation(&revoked_award),
        with_fields(classroom.build_redemption(classroom.ana_id, 3), json!({ "createdAt": "2026-06-07T20:45:00Z" })),
    ];
    fixture.owner.apply_operations(&operations).await;

    let response = fixture.get_resource("export?timeZone=Pacific/Auckland").await;

    assert_eq!(response.get_header("content-type"), "text/csv; charset=utf-8");
    assert_eq!(
        response.text,
        "\u{feff}Date,Time,Student,Type,Behaviour or reward,Points,Teacher,Taken back\r\n\
         2026-06-08,08:30:00,Ana,Award,Kindness,5,Ms Rivera,No\r\n\
         2026-06-08,08:45:00,Ana,Reward,Sticker,3,Ms Rivera,No\r\n\
         2026-06-08,09:00:00,Ana,Award,Kindness,1,Ms Rivera,Yes\r\n"
    );
}

#[tokio::test]
async fn nicknames_stay_text_in_a_spreadsheet() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    for nickname in ["=Max", "+Max", "-Max", "@Max", "Jo \"JJ\", K", "小明"] {
        let id = Uuid::new_v4();
        fixture
            .owner
            .apply_operations(&[classroom.build_student_creation(id, nickname), classroom.build_award(&[id], 1)])
            .await;
    }

    let text = fixture.get_resource("export?timeZone=UTC").await.text;

    let cells: Vec<_> =
        csv::Reader::from_reader(text.as_bytes()).records().map(|record| record.unwrap()[2].to_owned()).collect();
    assert_eq!(cells, ["'=Max", "'+Max", "'-Max", "'@Max", "Jo \"JJ\", K", "小明"]);
}

#[tokio::test]
async fn export_of_several_chunks_has_every_row() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    let awards: Vec<_> = (0..800).map(|_| classroom.build_award(&[classroom.ana_id, classroom.ben_id], 1)).collect();
    fixture.owner.apply_operations(&awards).await;

    let text = fixture.get_resource("export?timeZone=UTC").await.text;

    assert_eq!(text.lines().count(), 1 + 1600);
}
