use serde_json::{Value, json};

use crate::support::{ClassroomFixture, TestClassroom, get_field_values, with_fields};

/// Gives Ana 1, 2, 4 and 8 points at `times`, so that each day's total identifies its awards.
async fn get_days(times: &[&str], query: &str) -> Value {
    let fixture = ClassroomFixture::create().await;
    let awards: Vec<_> =
        times.iter().zip([1, 2, 4, 8]).map(|(time, points)| fixture.classroom.build_award_at(time, points)).collect();
    fixture.owner.apply_operations(&awards).await;
    let days = fixture.get_resource(&format!("stats?{query}")).await.get_json()["byDay"].take();
    days.as_array().unwrap().iter().map(|day| json!([day["date"], day["points"]])).collect()
}

#[tokio::test]
async fn sunday_evening_utc_counts_on_monday_in_auckland() {
    let times = ["2026-06-07T11:59:59.999Z", "2026-06-07T20:30:00Z"];

    let days = get_days(&times, "from=2026-06-08&to=2026-06-14&timeZone=Pacific/Auckland").await;

    assert_eq!(days, json!([["2026-06-08", 2]]));
}

#[tokio::test]
async fn range_includes_both_dates_to_the_millisecond() {
    let times =
        ["2026-06-07T23:59:59.999Z", "2026-06-08T00:00:00Z", "2026-06-14T23:59:59.999Z", "2026-06-15T00:00:00Z"];

    let days = get_days(&times, "from=2026-06-08&to=2026-06-14&timeZone=UTC").await;

    assert_eq!(days, json!([["2026-06-08", 2], ["2026-06-14", 4]]));
}

#[tokio::test]
async fn day_that_starts_daylight_saving_has_23_hours() {
    let times = ["2026-03-29T00:00:00Z", "2026-03-29T22:59:59Z", "2026-03-29T23:00:00Z"];

    let days = get_days(&times, "from=2026-03-23&to=2026-03-29&timeZone=Europe/London").await;

    assert_eq!(days, json!([["2026-03-29", 3]]));
}

#[tokio::test]
async fn day_that_ends_daylight_saving_has_25_hours() {
    let times = ["2025-10-25T23:00:00Z", "2025-10-26T23:59:59Z", "2025-10-27T00:00:00Z"];

    let days = get_days(&times, "to=2025-10-27&timeZone=Europe/London").await;

    assert_eq!(days, json!([["2025-10-26", 3], ["2025-10-27", 4]]));
}

#[tokio::test]
async fn day_without_a_midnight_starts_at_its_first_instant() {
    let times = ["2025-09-07T03:59:59Z", "2025-09-07T04:00:00Z"];

    let days = get_days(&times, "to=2025-09-07&timeZone=America/Santiago").await;

    assert_eq!(days, json!([["2025-09-06", 1], ["2025-09-07", 2]]));
}

#[tokio::test]
async fn old_time_zone_name_works() {
    let times = ["2026-06-07T18:29:59Z", "2026-06-07T18:30:00Z"];

    let days = get_days(&times, "from=0001-01-01&to=9999-12-31&timeZone=Asia/Calcutta").await;

    assert_eq!(days, json!([["2026-06-07", 1], ["2026-06-08", 2]]));
}

#[tokio::test]
async fn range_before_the_first_award_is_empty() {
    assert_eq!(get_days(&["2026-06-08T09:00:00Z"], "from=2020-01-01&to=2020-01-07&timeZone=UTC").await, json!([]));
}

#[tokio::test]
async fn stats_omit_revoked_awards_and_archived_students_but_keep_archived_behaviours() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    let revoked_award = classroom.build_award(&[classroom.ana_id], 5);
    let operations = [
        classroom.build_award(&[classroom.ana_id, classroom.ben_id], 2),
        revoked_award.clone(),
        classroom.build_revocation(&revoked_award),
        classroom.build_student_archival(classroom.ben_id, true),
        classroom
            .build_operation("update_behaviour", json!({ "behaviourId": classroom.behaviour_id, "archived": true })),
    ];
    fixture.owner.apply_operations(&operations).await;

    let stats = fixture.get_resource("stats?to=9999-12-31&timeZone=UTC").await.get_json();

    assert_eq!(stats["byStudent"], json!([{ "studentId": classroom.ana_id, "points": 2 }]));
    assert_eq!(stats["byBehaviour"], json!([{ "behaviourId": classroom.behaviour_id, "points": 2 }]));
}

#[tokio::test]
async fn student_of_another_class_yields_no_figures() {
    let fixture = ClassroomFixture::create().await;
    let stranger = fixture.server.create_teacher().await;
    let other = TestClassroom::create(&stranger).await;
    stranger.apply_operations(&[other.build_award(&[other.ana_id], 5), other.build_redemption(other.ana_id, 1)]).await;
    let query = format!("to=9999-12-31&timeZone=UTC&studentId={}", other.ana_id);

    assert_eq!(fixture.get_resource(&format!("stats?{query}")).await.get_json()["byDay"], json!([]));
    assert_eq!(fixture.get_resource(&format!("reports?{query}")).await.get_json(), json!([]));
    assert_eq!(fixture.get_resource(&format!("history?{query}")).await.get_json()["entries"], json!([]));
}

#[tokio::test]
async fn each_report_holds_one_students_figures_and_latest_five_awards() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    let mut operations: Vec<_> =
        (1..=7).map(|day| classroom.build_award_at(&format!("2026-06-0{day}T09:00:00Z"), day)).collect();
    operations.push(with_fields(
        classroom.build_redemption(classroom.ana_id, 3),
        json!({ "createdAt": "2026-06-05T10:00:00Z" }),
    ));
    fixture.owner.apply_operations(&operations).await;

    let reports = fixture.get_resource("reports?to=2026-06-06&timeZone=UTC").await.get_json();

    assert_eq!(get_field_values(&reports[0]["latestAwards"], "points"), json!([6, 5, 4, 3, 2]));
    assert_eq!(get_field_values(&reports[0]["byBehaviour"], "points"), json!([21]));
    assert_eq!(get_field_values(&reports[0]["latestRedemptions"], "cost"), json!([3]));
    assert_eq!(
        reports[1],
        json!({ "studentId": classroom.ben_id, "byDay": [], "byBehaviour": [], "latestAwards": [], "latestRedemptions": [] })
    );
}
