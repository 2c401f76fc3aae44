use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    classrooms::Role,
    history::{AwardBatch, Redemption},
    operations::{group::GroupColour, tool_list::ToolListKind},
};

/// One class at one `version`. Its size does not grow with the class's history.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClassroomSnapshot {
    pub id: Uuid,
    pub version: i64,
    pub name: String,
    pub display_token: String,
    pub display_opacity: i32,
    pub groups: Vec<Group>,
    pub behaviours: Vec<Behaviour>,
    pub rewards: Vec<Reward>,
    pub tool_lists: Vec<ToolList>,
    #[schema(required)]
    pub goal: Option<Goal>,
    pub members: Vec<Member>,
    pub students: Vec<Student>,
    pub absences: Vec<Absence>,
    /// The latest 25, newest first.
    pub recent_batches: Vec<AwardBatch>,
    /// The latest 25, newest first.
    pub recent_redemptions: Vec<Redemption>,
}

#[derive(Serialize, ToSchema)]
pub struct Group {
    pub id: Uuid,
    pub name: String,
    pub colour: GroupColour,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Behaviour {
    pub id: Uuid,
    pub name: String,
    pub points: i32,
    pub icon: String,
    pub archived: bool,
    pub sort_order: i32,
}

#[derive(Serialize, ToSchema)]
pub struct Reward {
    pub id: Uuid,
    pub name: String,
    pub cost: i32,
    pub icon: String,
    pub archived: bool,
}

#[derive(Serialize, ToSchema)]
pub struct ToolList {
    pub kind: ToolListKind,
    pub items: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Goal {
    pub name: String,
    pub target_points: i32,
    pub started_at: DateTime<Utc>,
    pub progress_points: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub teacher_id: Uuid,
    pub display_name: String,
    pub role: Role,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Student {
    pub id: Uuid,
    pub nickname: String,
    pub avatar_id: String,
    #[schema(required)]
    pub group_id: Option<Uuid>,
    pub sort_order: i32,
    pub archived: bool,
    pub earned_points: i32,
    pub spent_points: i32,
    #[schema(required)]
    pub last_individual_award_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Absence {
    pub student_id: Uuid,
    pub local_date: NaiveDate,
}
