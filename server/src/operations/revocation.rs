use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actor::Actor,
    award::{AwardScope, NewBatch, insert_batch},
};
use crate::{error::ApiResult, limits::LimitName, rejection::RejectionCode, values::Points};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevokeAwards {
    batch_id: Uuid,
    student_ids: Vec<Uuid>,
    /// Lets the device show the change at once. The server uses the stored amount.
    #[serde(rename = "points")]
    #[schema(value_type = i32)]
    _points: Points,
    /// The batch's time, which lets the device update the goal at once. The server uses the stored time.
    #[serde(rename = "awardedAt")]
    #[schema(nullable = false)]
    _awarded_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReassignAward {
    batch_id: Uuid,
    student_id: Uuid,
    /// Lets the device show the change at once. The server uses the stored amount.
    #[serde(rename = "points")]
    #[schema(value_type = i32)]
    _points: Points,
    new_batch_id: Uuid,
    new_student_id: Uuid,
}

struct StoredAward {
    batch_id: Uuid,
    class_id: Uuid,
    student_id: Uuid,
    behaviour_id: Uuid,
    points: i32,
    awarded_at: DateTime<Utc>,
    revoked_at: Option<DateTime<Utc>>,
}

impl RevokeAwards {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        if self.student_ids.is_empty() {
            return Err(RejectionCode::InvalidOperation.into());
        }
        LimitName::Students.check_count(self.student_ids.len() as i64)?;
        for award in get_unrevoked_awards(connection, class_id, self.batch_id, &self.student_ids).await? {
            revoke_award(connection, &award).await?;
        }
        Ok(())
    }
}

impl ReassignAward {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid, actor: &Actor) -> ApiResult<()> {
        let Some(award) = get_unrevoked_awards(connection, class_id, self.batch_id, &[self.student_id]).await?.pop()
        else {
            return Ok(());
        };
        revoke_award(connection, &award).await?;
        let batch = NewBatch {
            id: self.new_batch_id,
            class_id,
            behaviour_id: award.behaviour_id,
            points: award.points,
            scope: AwardScope::Student,
            awarded_by: actor.teacher_id,
            awarded_at: award.awarded_at,
            student_ids: &[self.new_student_id],
        };
        insert_batch(connection, batch).await?;
        Ok(())
    }
}

/// Rejects with `entity_not_found` unless the batch has an award for each of `student_ids`.
async fn get_unrevoked_awards(
    connection: &mut PgConnection,
    class_id: Uuid,
    batch_id: Uuid,
    student_ids: &[Uuid],
) -> ApiResult<Vec<StoredAward>> {
    let mut awards = sqlx::query_as!(
        StoredAward,
        "SELECT batch_id, class_id, student_id, behaviour_id, points, awarded_at, revoked_at
         FROM awards WHERE batch_id = $1 AND class_id = $2",
        batch_id,
        class_id,
    )
    .fetch_all(connection)
    .await?;
    if !student_ids.iter().all(|id| awards.iter().any(|award| award.student_id == *id)) {
        return Err(RejectionCode::EntityNotFound.into());
    }
    awards.retain(|award| award.revoked_at.is_none() && student_ids.contains(&award.student_id));
    Ok(awards)
}

async fn revoke_award(connection: &mut PgConnection, award: &StoredAward) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH revoked_award AS (
             UPDATE awards SET revoked_at = now() WHERE batch_id = $1 AND student_id = $2
         ), updated_goal AS (
             UPDATE goals SET progress_points = progress_points - $3 WHERE class_id = $4 AND started_at <= $5
         )
         UPDATE students SET
             earned_points = earned_points - $3,
             last_individual_award_at = (
                 SELECT awards.awarded_at FROM awards JOIN award_batches ON award_batches.id = batch_id
                 WHERE student_id = $2 AND batch_id <> $1 AND revoked_at IS NULL AND scope = 'student'
                 ORDER BY awards.awarded_at DESC LIMIT 1
             )
         WHERE id = $2",
        award.batch_id,
        award.student_id,
        award.points,
        award.class_id,
        award.awarded_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
