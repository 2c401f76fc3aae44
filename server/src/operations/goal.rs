use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    values::{DeviceTime, Name, TargetPoints},
};

#[derive(Deserialize, ToSchema)]
pub struct SetGoal {
    /// Null removes the goal.
    // Without `deserialize_with`, serde would read a missing field as null.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    goal: Option<GoalInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GoalInput {
    #[schema(value_type = String)]
    name: Name,
    #[schema(value_type = i32)]
    target_points: TargetPoints,
    /// The current goal's `startedAt` edits that goal and keeps its progress.
    #[schema(value_type = String, format = DateTime)]
    started_at: DeviceTime,
}

impl SetGoal {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let Some(goal) = &self.goal else {
            sqlx::query!("DELETE FROM goals WHERE class_id = $1", class_id).execute(connection).await?;
            return Ok(());
        };
        sqlx::query!(
            "INSERT INTO goals (class_id, name, target_points, started_at, progress_points)
             SELECT $1, $2, $3, $4, coalesce(sum(points), 0)
             FROM students JOIN awards ON student_id = students.id
             WHERE students.class_id = $1 AND awarded_at >= $4 AND revoked_at IS NULL
             ON CONFLICT (class_id) DO UPDATE SET
                 name = excluded.name,
                 target_points = excluded.target_points,
                 started_at = excluded.started_at,
                 progress_points = CASE WHEN goals.started_at = excluded.started_at
                                        THEN goals.progress_points ELSE excluded.progress_points END",
            class_id,
            &*goal.name,
            *goal.target_points,
            *goal.started_at,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
