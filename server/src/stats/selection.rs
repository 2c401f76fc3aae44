use chrono::{NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::period::Period;
use crate::{
    error::{ApiResult, ErrorCode},
    values::LocalDate,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct StatsQuery {
    /// The first date. Without it, the range starts at the first award.
    #[serde(default, deserialize_with = "crate::extract::parse_optional_parameter")]
    from: Option<NaiveDate>,
    /// The last date, included.
    #[param(value_type = NaiveDate)]
    to: LocalDate,
    #[param(value_type = String)]
    time_zone: Tz,
    #[serde(default, deserialize_with = "crate::extract::parse_optional_parameter")]
    student_id: Option<Uuid>,
}

/// The students and days that a query covers.
pub struct Selection {
    /// Unarchived students, by `sortOrder`.
    pub student_ids: Vec<Uuid>,
    pub period: Period,
}

impl StatsQuery {
    /// Narrows the range to the dates that can have awards, which bounds the number of days.
    pub async fn get_selection(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<Selection> {
        if self.from.is_some_and(|from| from > *self.to) {
            return Err(ErrorCode::InvalidRequest.with_message("from must not be after to"));
        }
        let student_ids = sqlx::query_scalar!(
            "SELECT id FROM students WHERE class_id = $1 AND archived_at IS NULL AND ($2::uuid IS NULL OR id = $2)
             ORDER BY sort_order",
            class_id,
            self.student_id,
        )
        .fetch_all(&mut *connection)
        .await?;
        let first_entry_time = sqlx::query_scalar!(
            "SELECT least(
                 (SELECT min(awarded_at) FROM award_batches WHERE class_id = $1),
                 (SELECT min(created_at) FROM redemptions WHERE class_id = $1)
             )",
            class_id,
        )
        .fetch_one(connection)
        .await?;

        let now = Utc::now();
        let first_entry_date = first_entry_time.unwrap_or(now).with_timezone(&self.time_zone).date_naive();
        let today = now.with_timezone(&self.time_zone).date_naive();
        let first_date = self.from.map_or(first_entry_date, |from| from.max(first_entry_date));
        Ok(Selection { student_ids, period: Period::new(first_date, today.min(*self.to), self.time_zone) })
    }
}
