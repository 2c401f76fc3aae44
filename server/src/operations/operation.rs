use serde::Deserialize;
use serde_json::value::RawValue;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actor::Actor,
    attendance::SetAttendance,
    award::AwardPoints,
    behaviour::{CreateBehaviour, ReorderBehaviours, UpdateBehaviour},
    classroom::{self, CreateClassroom, UpdateClassroom},
    goal::SetGoal,
    group::{CreateGroup, DeleteGroup, UpdateGroup},
    redemption::{RedeemReward, RevokeRedemption},
    revocation::{ReassignAward, RevokeAwards},
    reward::{CreateReward, UpdateReward},
    student::{CreateStudent, UpdateStudent},
    teacher::UpdateTeacher,
    tool_list::SetToolList,
};
use crate::{
    error::ApiResult,
    rejection::{Rejection, RejectionCode},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Operation {
    client_id: Uuid,
    #[serde(flatten)]
    change: Change,
}

#[derive(Deserialize, ToSchema)]
#[serde(untagged)]
pub enum Change {
    Classroom(ScopedClassroomChange),
    Teacher(TeacherChange),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScopedClassroomChange {
    pub class_id: Uuid,
    #[serde(flatten)]
    pub change: ClassroomChange,
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum TeacherChange {
    UpdateTeacher(UpdateTeacher),
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClassroomChange {
    CreateClassroom(CreateClassroom),
    UpdateClassroom(UpdateClassroom),
    DeleteClassroom,
    RestoreClassroom,
    CreateStudent(CreateStudent),
    UpdateStudent(UpdateStudent),
    CreateGroup(CreateGroup),
    UpdateGroup(UpdateGroup),
    DeleteGroup(DeleteGroup),
    CreateBehaviour(CreateBehaviour),
    UpdateBehaviour(UpdateBehaviour),
    ReorderBehaviours(ReorderBehaviours),
    CreateReward(CreateReward),
    UpdateReward(UpdateReward),
    AwardPoints(AwardPoints),
    RevokeAwards(RevokeAwards),
    ReassignAward(ReassignAward),
    RedeemReward(RedeemReward),
    RevokeRedemption(RevokeRedemption),
    SetGoal(SetGoal),
    SetAttendance(SetAttendance),
    SetToolList(SetToolList),
}

impl ScopedClassroomChange {
    /// Each `apply` returns its rejections before its first write, since nothing rolls a write back.
    pub async fn apply(&self, connection: &mut PgConnection, actor: &mut Actor) -> ApiResult<()> {
        use ClassroomChange::*;

        let class_id = self.class_id;
        if !matches!(self.change, CreateClassroom(_) | RestoreClassroom) && actor.get_classroom(class_id)?.is_deleted {
            return Err(RejectionCode::ClassNotFound.into());
        }
        match &self.change {
            CreateClassroom(change) => change.apply(connection, class_id, actor).await,
            UpdateClassroom(change) => change.apply(connection, class_id).await,
            DeleteClassroom => classroom::delete_classroom(connection, class_id, actor).await,
            RestoreClassroom => classroom::restore_classroom(connection, class_id, actor).await,
            CreateStudent(change) => change.apply(connection, class_id).await,
            UpdateStudent(change) => change.apply(connection, class_id).await,
            CreateGroup(change) => change.apply(connection, class_id).await,
            UpdateGroup(change) => change.apply(connection, class_id).await,
            DeleteGroup(change) => change.apply(connection, class_id).await,
            CreateBehaviour(change) => change.apply(connection, class_id).await,
            UpdateBehaviour(change) => change.apply(connection, class_id).await,
            ReorderBehaviours(change) => change.apply(connection, class_id).await,
            CreateReward(change) => change.apply(connection, class_id).await,
            UpdateReward(change) => change.apply(connection, class_id).await,
            AwardPoints(change) => change.apply(connection, class_id, actor).await,
            RevokeAwards(change) => change.apply(connection, class_id).await,
            ReassignAward(change) => change.apply(connection, class_id, actor).await,
            RedeemReward(change) => change.apply(connection, class_id, actor).await,
            RevokeRedemption(change) => change.apply(connection, class_id).await,
            SetGoal(change) => change.apply(connection, class_id).await,
            SetAttendance(change) => change.apply(connection, class_id).await,
            SetToolList(change) => change.apply(connection, class_id).await,
        }
    }
}

/// One element of a request's `operations`, well-formed or not.
pub struct ReceivedOperation {
    /// `None` if the operation has no UUID under which a result could be recorded.
    pub client_id: Option<Uuid>,
    /// The `clientId` as it was sent, to be echoed in the result.
    pub sent_client_id: String,
    pub change: Result<Change, Rejection>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct OperationHeader {
    client_id: String,
}

impl ReceivedOperation {
    pub fn parse(json: &RawValue) -> Self {
        let header: OperationHeader = serde_json::from_str(json.get()).unwrap_or_default();
        let (client_id, change) = match serde_json::from_str::<Operation>(json.get()) {
            Ok(operation) => (Some(operation.client_id), Ok(operation.change)),
            Err(_) => (header.client_id.parse().ok(), Err(RejectionCode::InvalidOperation.into())),
        };
        Self { client_id, sent_client_id: header.client_id, change }
    }
}
