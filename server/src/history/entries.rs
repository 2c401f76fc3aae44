use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::cursor::Cursor;
use crate::operations::award::AwardScope;

/// The awards of one action.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AwardBatch {
    id: Uuid,
    behaviour_id: Uuid,
    points: i32,
    scope: AwardScope,
    /// Null once that teacher's account is deleted.
    #[schema(required)]
    awarded_by: Option<Uuid>,
    pub awarded_at: DateTime<Utc>,
    student_ids: Vec<Uuid>,
    revoked_student_ids: Vec<Uuid>,
    #[serde(skip)]
    pub history_order: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Redemption {
    id: Uuid,
    student_id: Uuid,
    reward_id: Uuid,
    cost: i32,
    /// Null once that teacher's account is deleted.
    #[schema(required)]
    redeemed_by: Option<Uuid>,
    pub created_at: DateTime<Utc>,
    revoked: bool,
    #[serde(skip)]
    pub history_order: i64,
}

/// Selects the newest `limit` entries before a cursor.
pub struct HistoryFilter {
    pub class_id: Uuid,
    pub student_id: Option<Uuid>,
    pub before: Option<Cursor>,
    pub limit: i64,
}

pub async fn get_batches(connection: &mut PgConnection, filter: &HistoryFilter) -> sqlx::Result<Vec<AwardBatch>> {
    let batch_ids = get_batch_ids(connection, filter).await?;
    sqlx::query_as!(
        AwardBatch,
        r#"SELECT id, behaviour_id, points, scope AS "scope: _", awarded_by, awarded_at, history_order,
               array(SELECT student_id FROM awards WHERE batch_id = id ORDER BY sort_order) AS "student_ids!",
               array(
                   SELECT student_id FROM awards WHERE batch_id = id AND revoked_at IS NOT NULL ORDER BY sort_order
               ) AS "revoked_student_ids!"
           FROM award_batches WHERE id = ANY($1) ORDER BY awarded_at DESC, history_order DESC"#,
        &batch_ids,
    )
    .fetch_all(connection)
    .await
}

/// Each case reads its own index backwards from the cursor, so the cost does not grow with history.
async fn get_batch_ids(connection: &mut PgConnection, filter: &HistoryFilter) -> sqlx::Result<Vec<Uuid>> {
    let before = filter.before.unwrap_or(Cursor::END);
    let Some(student_id) = filter.student_id else {
        return sqlx::query_scalar!(
            "SELECT id FROM award_batches WHERE class_id = $1 AND (awarded_at, history_order) < ($2, $3)
             ORDER BY awarded_at DESC, history_order DESC LIMIT $4",
            filter.class_id,
            before.time,
            before.history_order,
            filter.limit,
        )
        .fetch_all(connection)
        .await;
    };
    // A join here leads the planner to read and sort all of the student's awards. This index has no
    // `history_order`, so every award at the last time is returned, and the caller orders them.
    sqlx::query_scalar!(
        "SELECT batch_id FROM awards
         WHERE student_id = $5 AND EXISTS (SELECT FROM students WHERE id = $5 AND class_id = $1)
             AND awarded_at <= $2
             AND (awarded_at < $2 OR (SELECT history_order FROM award_batches WHERE id = batch_id) < $3)
         ORDER BY awarded_at DESC FETCH FIRST $4 ROWS WITH TIES",
        filter.class_id,
        before.time,
        before.history_order,
        filter.limit,
        student_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn get_redemptions(connection: &mut PgConnection, filter: &HistoryFilter) -> sqlx::Result<Vec<Redemption>> {
    let before = filter.before.unwrap_or(Cursor::END);
    sqlx::query_as!(
        Redemption,
        r#"SELECT id, student_id, reward_id, cost, redeemed_by, created_at, history_order,
               revoked_at IS NOT NULL AS "revoked!"
           FROM redemptions
           WHERE class_id = $1 AND (created_at, history_order) < ($2, $3) AND ($5::uuid IS NULL OR student_id = $5)
           ORDER BY created_at DESC, history_order DESC LIMIT $4"#,
        filter.class_id,
        before.time,
        before.history_order,
        filter.limit,
        filter.student_id,
    )
    .fetch_all(connection)
    .await
}
