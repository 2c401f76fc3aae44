use serde_json::{Value, json};

use crate::support::{ClassroomFixture, format_hours_ago, with_fields};

/// Follows `nextCursor` to the end, and returns the id of every batch and redemption.
async fn get_entry_ids(fixture: &ClassroomFixture, filter: &str) -> Vec<Value> {
    let mut ids = Vec::new();
    let mut next_cursor = Some(String::new());
    while let Some(cursor) = next_cursor {
        let page = fixture.get_resource(&format!("history?cursor={cursor}&{filter}")).await.get_json();
        let entries = page["entries"].as_array().unwrap();
        assert!((1..=50).contains(&entries.len()));
        ids.extend(entries.iter().map(|entry| entry[entry["type"].as_str().unwrap()]["id"].clone()));
        next_cursor = page["nextCursor"].as_str().map(str::to_owned);
    }
    ids
}

fn get_entry_id(operation: &Value) -> Value {
    operation.get("batchId").unwrap_or(&operation["redemptionId"]).clone()
}

#[tokio::test]
async fn pages_hold_every_entry_once_even_with_equal_times() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    let time = format_hours_ago(1);
    let operations: Vec<_> = (0..75)
        .flat_map(|_| {
            [
                classroom.build_award_at(&time, 1),
                with_fields(classroom.build_redemption(classroom.ana_id, 1), json!({ "createdAt": time })),
            ]
        })
        .collect();
    fixture.owner.apply_operations(&operations).await;

    let expected_ids: Vec<_> = operations.iter().rev().map(get_entry_id).collect();
    assert_eq!(get_entry_ids(&fixture, "").await, expected_ids);
    assert_eq!(get_entry_ids(&fixture, &format!("studentId={}", classroom.ana_id)).await, expected_ids);
}

#[tokio::test]
async fn late_arrival_is_ordered_by_when_it_was_made() {
    let fixture = ClassroomFixture::create().await;
    let awards = [1, 5].map(|hours| fixture.classroom.build_award_at(&format_hours_ago(hours), 1));

    fixture.owner.apply_operations(&awards).await;

    assert_eq!(get_entry_ids(&fixture, "").await, awards.each_ref().map(get_entry_id));
}

#[tokio::test]
async fn student_filter_keeps_only_entries_that_include_the_student() {
    let fixture = ClassroomFixture::create().await;
    let classroom = &fixture.classroom;
    let shared_award = classroom.build_award(&[classroom.ana_id, classroom.ben_id], 5);
    let operations = [
        shared_award.clone(),
        classroom.build_award(&[classroom.ana_id], 1),
        classroom.build_redemption(classroom.ana_id, 1),
    ];
    fixture.owner.apply_operations(&operations).await;

    let ids = get_entry_ids(&fixture, &format!("studentId={}", classroom.ben_id)).await;

    assert_eq!(ids, [get_entry_id(&shared_award)]);
}

#[tokio::test]
async fn revoked_award_stays_in_history_marked() {
    let fixture = ClassroomFixture::create().await;
    let award = fixture.classroom.build_award(&[fixture.classroom.ana_id], 2);

    fixture.owner.apply_operations(&[award.clone(), fixture.classroom.build_revocation(&award)]).await;

    let page = fixture.get_resource("history").await.get_json();
    assert_eq!(page["entries"][0]["batch"]["revokedStudentIds"], award["studentIds"]);
}
