use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BehaviourPoints, DayPoints, period::Period, selection::StatsQuery, sum_awards};
use crate::{
    auth::Session,
    classrooms::get_role,
    database::begin_snapshot,
    error::ApiResult,
    extract::{Json, Path, Query},
    state::AppState,
};

const LATEST_ENTRY_COUNT: i64 = 5;

/// One student's figures for a date range, without revoked entries.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentReport {
    student_id: Uuid,
    by_day: Vec<DayPoints>,
    by_behaviour: Vec<BehaviourPoints>,
    latest_awards: Vec<ReportAward>,
    latest_redemptions: Vec<ReportRedemption>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportAward {
    behaviour_id: Uuid,
    points: i32,
    awarded_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReportRedemption {
    reward_id: Uuid,
    cost: i32,
    created_at: DateTime<Utc>,
}

/// Returns a report for each unarchived student, or only for `studentId`.
#[utoipa::path(get, path = "/classrooms/{id}/reports", params(("id" = Uuid, Path), StatsQuery),
    responses((status = OK, body = Vec<StudentReport>)))]
pub async fn get_reports(
    State(state): State<AppState>,
    session: Session,
    Path(class_id): Path<Uuid>,
    Query(query): Query<StatsQuery>,
) -> ApiResult<Json<Vec<StudentReport>>> {
    let mut transaction = begin_snapshot(&state.pool).await?;
    get_role(&mut *transaction, session.teacher_id, class_id).await?;
    let selection = query.get_selection(&mut transaction, class_id).await?;
    let mut reports = Vec::new();
    for student_id in selection.student_ids {
        reports.push(get_report(&mut transaction, student_id, &selection.period).await?);
    }
    Ok(Json(reports))
}

async fn get_report(connection: &mut PgConnection, student_id: Uuid, period: &Period) -> sqlx::Result<StudentReport> {
    let stats = sum_awards(connection, &[student_id], period).await?;
    let latest_awards = sqlx::query_as!(
        ReportAward,
        "SELECT behaviour_id, points, awarded_at FROM awards
         WHERE student_id = $1 AND awarded_at >= $2 AND awarded_at < $3 AND revoked_at IS NULL
         ORDER BY awarded_at DESC LIMIT $4",
        student_id,
        period.start,
        period.end,
        LATEST_ENTRY_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    let latest_redemptions = sqlx::query_as!(
        ReportRedemption,
        "SELECT reward_id, cost, created_at FROM redemptions
         WHERE student_id = $1 AND created_at >= $2 AND created_at < $3 AND revoked_at IS NULL
         ORDER BY created_at DESC LIMIT $4",
        student_id,
        period.start,
        period.end,
        LATEST_ENTRY_COUNT,
    )
    .fetch_all(connection)
    .await?;
    Ok(StudentReport {
        student_id,
        by_day: stats.by_day,
        by_behaviour: stats.by_behaviour,
        latest_awards,
        latest_redemptions,
    })
}
