use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::actor::Actor;
use crate::{
    error::ApiResult,
    events::AwardTotals,
    limits::LimitName,
    rejection::RejectionCode,
    values::{DeviceTime, Points},
};

/// Awards made this long after access ended are accepted, so that an offline lesson is not lost.
const ACCESS_GRACE_PERIOD: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "award_scope", rename_all = "snake_case")]
pub enum AwardScope {
    Student,
    Group,
    Class,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AwardPoints {
    batch_id: Uuid,
    behaviour_id: Uuid,
    #[schema(value_type = i32)]
    points: Points,
    student_ids: Vec<Uuid>,
    scope: AwardScope,
    #[schema(value_type = String, format = DateTime)]
    awarded_at: DeviceTime,
}

pub struct NewBatch<'a> {
    pub id: Uuid,
    pub class_id: Uuid,
    pub behaviour_id: Uuid,
    pub points: i32,
    pub scope: AwardScope,
    pub awarded_by: Uuid,
    pub awarded_at: DateTime<Utc>,
    pub student_ids: &'a [Uuid],
}

impl AwardPoints {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid, actor: &mut Actor) -> ApiResult<()> {
        if self.student_ids.is_empty() {
            return Err(RejectionCode::InvalidOperation.into());
        }
        LimitName::Students.check_count(self.student_ids.len() as i64)?;
        if actor.access_ends_at.is_some_and(|end| *self.awarded_at > end + ACCESS_GRACE_PERIOD) {
            return Err(RejectionCode::SubscriptionRequired.into());
        }
        let batch = NewBatch {
            id: self.batch_id,
            class_id,
            behaviour_id: self.behaviour_id,
            points: *self.points,
            scope: self.scope,
            awarded_by: actor.teacher_id,
            awarded_at: *self.awarded_at,
            student_ids: &self.student_ids,
        };
        let earned_points = insert_batch(connection, batch).await?;
        let classroom = actor.get_classroom(class_id)?;
        classroom.last_award_totals = Some(AwardTotals { version: classroom.version, earned_points });
        Ok(())
    }
}

/// Stores a batch and raises the totals in one round trip. Returns each recipient's earned points by id.
/// Foreign keys reject a behaviour or a student that is not in the class.
pub async fn insert_batch(connection: &mut PgConnection, batch: NewBatch<'_>) -> sqlx::Result<HashMap<Uuid, i32>> {
    let students = sqlx::query!(
        "WITH inserted_batch AS (
             INSERT INTO award_batches (id, class_id, behaviour_id, points, scope, awarded_by, awarded_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
         ), inserted_awards AS (
             INSERT INTO awards (batch_id, class_id, behaviour_id, points, awarded_at, student_id, sort_order)
             SELECT $1, $2, $3, $4, $7, student_id, ordinality - 1
             FROM unnest($8::uuid[]) WITH ORDINALITY AS recipients (student_id)
         ), updated_goal AS (
             UPDATE goals SET progress_points = progress_points + $4 * cardinality($8)
             WHERE class_id = $2 AND started_at <= $7
         )
         UPDATE students SET
             earned_points = earned_points + $4,
             last_individual_award_at = greatest(last_individual_award_at, CASE WHEN $5::award_scope = 'student' THEN $7 END)
         WHERE class_id = $2 AND id = ANY($8)
         RETURNING id, earned_points",
        batch.id,
        batch.class_id,
        batch.behaviour_id,
        batch.points,
        batch.scope as AwardScope,
        batch.awarded_by,
        batch.awarded_at,
        batch.student_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(students.into_iter().map(|student| (student.id, student.earned_points)).collect())
}
