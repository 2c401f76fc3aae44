use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, rejection::RejectionCode, values::LocalDate};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetAttendance {
    student_id: Uuid,
    #[schema(value_type = NaiveDate)]
    local_date: LocalDate,
    absent: bool,
}

impl SetAttendance {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        sqlx::query!("SELECT id FROM students WHERE id = $1 AND class_id = $2", self.student_id, class_id)
            .fetch_optional(&mut *connection)
            .await?
            .ok_or(RejectionCode::EntityNotFound)?;

        let local_date: NaiveDate = *self.local_date;
        let query = if self.absent {
            sqlx::query!(
                "INSERT INTO absences (class_id, student_id, local_date) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
                class_id,
                self.student_id,
                local_date,
            )
        } else {
            sqlx::query!(
                "DELETE FROM absences WHERE class_id = $1 AND student_id = $2 AND local_date = $3",
                class_id,
                self.student_id,
                local_date,
            )
        };
        query.execute(connection).await?;
        Ok(())
    }
}
