//! Builders of valid operations.

use chrono::{SecondsFormat, TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestClassroom;

/// Returns `object` with `fields` added or replaced.
pub fn with_fields(mut object: Value, fields: Value) -> Value {
    object.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    object
}

pub fn add_client_id(operation: Value) -> Value {
    with_fields(operation, json!({ "clientId": Uuid::new_v4() }))
}

pub fn format_hours_ago(hours: i64) -> String {
    (Utc::now() - TimeDelta::hours(hours)).to_rfc3339_opts(SecondsFormat::Secs, true)
}

impl TestClassroom {
    pub fn build_operation(&self, operation_type: &str, fields: Value) -> Value {
        add_client_id(with_fields(json!({ "type": operation_type, "classId": self.id }), fields))
    }

    pub fn build_student_creation(&self, id: Uuid, nickname: &str) -> Value {
        self.build_operation("create_student", json!({ "studentId": id, "nickname": nickname, "avatarId": "fox-1" }))
    }

    pub fn build_student_archival(&self, id: Uuid, archived: bool) -> Value {
        self.build_operation("update_student", json!({ "studentId": id, "archived": archived }))
    }

    pub fn build_behaviour_creation(&self, id: Uuid) -> Value {
        self.build_operation(
            "create_behaviour",
            json!({ "behaviourId": id, "name": "Kindness", "points": 2, "icon": "heart" }),
        )
    }

    pub fn build_reward_creation(&self, id: Uuid) -> Value {
        self.build_operation("create_reward", json!({ "rewardId": id, "name": "Sticker", "cost": 3, "icon": "star" }))
    }

    pub fn build_group_creation(&self, id: Uuid) -> Value {
        self.build_operation("create_group", json!({ "groupId": id, "name": "Oak", "colour": "green" }))
    }

    pub fn build_award(&self, student_ids: &[Uuid], points: i64) -> Value {
        let fields = json!({
            "batchId": Uuid::new_v4(), "behaviourId": self.behaviour_id, "points": points,
            "studentIds": student_ids, "scope": "student", "awardedAt": Utc::now(),
        });
        self.build_operation("award_points", fields)
    }

    /// Builds an award to Ana.
    pub fn build_award_at(&self, awarded_at: &str, points: i64) -> Value {
        with_fields(self.build_award(&[self.ana_id], points), json!({ "awardedAt": awarded_at }))
    }

    pub fn build_revocation(&self, award: &Value) -> Value {
        let fields =
            json!({ "batchId": award["batchId"], "studentIds": award["studentIds"], "points": award["points"] });
        self.build_operation("revoke_awards", fields)
    }

    /// Moves the award of the batch's first student.
    pub fn build_reassignment(&self, award: &Value, new_student_id: Uuid) -> Value {
        let fields = json!({
            "batchId": award["batchId"], "studentId": award["studentIds"][0], "points": award["points"],
            "newBatchId": Uuid::new_v4(), "newStudentId": new_student_id,
        });
        self.build_operation("reassign_award", fields)
    }

    pub fn build_redemption(&self, student_id: Uuid, cost: i64) -> Value {
        let fields = json!({
            "redemptionId": Uuid::new_v4(), "studentId": student_id, "rewardId": self.reward_id,
            "cost": cost, "createdAt": Utc::now(),
        });
        self.build_operation("redeem_reward", fields)
    }

    pub fn build_redemption_revocation(&self, redemption: &Value) -> Value {
        let fields = json!({
            "redemptionId": redemption["redemptionId"], "studentId": redemption["studentId"], "cost": redemption["cost"],
        });
        self.build_operation("revoke_redemption", fields)
    }

    pub fn build_goal(&self, started_at: &str) -> Value {
        self.build_operation(
            "set_goal",
            json!({ "goal": { "name": "Picnic", "targetPoints": 100, "startedAt": started_at } }),
        )
    }

    pub fn build_absence(&self, student_id: Uuid, local_date: &str) -> Value {
        self.build_operation(
            "set_attendance",
            json!({ "studentId": student_id, "localDate": local_date, "absent": true }),
        )
    }

    /// Builds one operation of each type that any member may apply, in an order in which all succeed.
    pub fn build_member_operations(&self) -> Vec<Value> {
        let [group_id, deleted_group_id] = [(); 2].map(|()| Uuid::new_v4());
        let award = self.build_award(&[self.ana_id, self.ben_id], 5);
        let redemption = self.build_redemption(self.ana_id, 3);
        vec![
            self.build_operation("update_classroom", json!({ "name": "4C", "displayOpacity": 50 })),
            self.build_student_creation(Uuid::new_v4(), "Cai"),
            self.build_group_creation(group_id),
            self.build_operation("update_group", json!({ "groupId": group_id, "name": "Elm", "colour": "blue" })),
            self.build_group_creation(deleted_group_id),
            self.build_operation("delete_group", json!({ "groupId": deleted_group_id })),
            self.build_operation(
                "update_student",
                json!({ "studentId": self.ana_id, "nickname": "Anna", "groupId": group_id }),
            ),
            self.build_behaviour_creation(Uuid::new_v4()),
            self.build_operation("update_behaviour", json!({ "behaviourId": self.behaviour_id, "points": 3 })),
            self.build_operation("reorder_behaviours", json!({ "behaviourIds": [self.behaviour_id] })),
            self.build_reward_creation(Uuid::new_v4()),
            self.build_operation("update_reward", json!({ "rewardId": self.reward_id, "cost": 4 })),
            self.build_goal(&format_hours_ago(1)),
            award.clone(),
            redemption.clone(),
            self.build_redemption_revocation(&redemption),
            self.build_reassignment(&award, self.ben_id),
            self.build_revocation(&award),
            self.build_absence(self.ben_id, "2026-06-08"),
            self.build_operation("set_tool_list", json!({ "kind": "game", "items": ["Bingo"] })),
        ]
    }
}
