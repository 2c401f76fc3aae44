mod period;
pub mod reports;
mod selection;

use axum::extract::State;
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use self::{period::Period, selection::StatsQuery};
use crate::{
    auth::Session,
    classrooms::get_role,
    error::ApiResult,
    extract::{Json, Path, Query},
    state::AppState,
};

/// Earned points, without revoked awards and archived students. Totals of zero are omitted.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Stats {
    /// Oldest first.
    by_day: Vec<DayPoints>,
    /// Highest first.
    by_behaviour: Vec<BehaviourPoints>,
    /// Highest first.
    by_student: Vec<StudentPoints>,
}

#[derive(Serialize, ToSchema)]
struct DayPoints {
    date: NaiveDate,
    points: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BehaviourPoints {
    behaviour_id: Uuid,
    points: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StudentPoints {
    student_id: Uuid,
    points: i64,
}

/// Returns the points of a date range by day, behaviour and student.
#[utoipa::path(get, path = "/classrooms/{id}/stats", params(("id" = Uuid, Path), StatsQuery),
    responses((status = OK, body = Stats)))]
pub async fn get_stats(
    State(state): State<AppState>,
    session: Session,
    Path(class_id): Path<Uuid>,
    Query(query): Query<StatsQuery>,
) -> ApiResult<Json<Stats>> {
    let mut connection = state.pool.acquire().await?;
    get_role(&mut *connection, session.teacher_id, class_id).await?;
    let selection = query.get_selection(&mut connection, class_id).await?;
    Ok(Json(sum_awards(&mut connection, &selection.student_ids, &selection.period).await?))
}

async fn sum_awards(connection: &mut PgConnection, student_ids: &[Uuid], period: &Period) -> sqlx::Result<Stats> {
    // Each row has exactly one of day_number, behaviour_id and student_id.
    let rows = sqlx::query!(
        r#"SELECT width_bucket(awarded_at, $4::timestamptz[]) AS day_number, behaviour_id AS "behaviour_id?",
               student_id AS "student_id?", sum(points) AS "points!"
           FROM awards
           WHERE student_id = ANY($1) AND awarded_at >= $2 AND awarded_at < $3 AND revoked_at IS NULL
           GROUP BY GROUPING SETS (day_number, behaviour_id, student_id)
           ORDER BY day_number, sum(points) DESC, behaviour_id, student_id"#,
        student_ids,
        period.start,
        period.end,
        &period.day_starts,
    )
    .fetch_all(connection)
    .await?;

    let mut stats = Stats::default();
    for row in rows {
        let points = row.points;
        let date = row.day_number.and_then(|day_number| period.get_date(day_number));
        stats.by_day.extend(date.map(|date| DayPoints { date, points }));
        stats.by_behaviour.extend(row.behaviour_id.map(|behaviour_id| BehaviourPoints { behaviour_id, points }));
        stats.by_student.extend(row.student_id.map(|student_id| StudentPoints { student_id, points }));
    }
    Ok(stats)
}
