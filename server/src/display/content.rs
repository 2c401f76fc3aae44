use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::events::AwardTotals;

#[derive(PartialEq, Serialize, ToSchema)]
pub struct DisplayState {
    opacity: i32,
    /// Unarchived students, in creation order.
    students: Vec<DisplayStudent>,
}

#[derive(PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DisplayStudent {
    #[serde(skip)]
    id: Uuid,
    nickname: String,
    avatar_id: String,
    earned_points: i32,
}

/// What a display shows at one `version` of its class.
pub struct DisplayContent {
    pub class_id: Uuid,
    pub version: i64,
    pub state: DisplayState,
}

impl DisplayContent {
    /// `totals.version` must be the next after `self.version`.
    pub fn apply_totals(&mut self, totals: &AwardTotals) {
        self.version = totals.version;
        for student in &mut self.state.students {
            if let Some(&earned_points) = totals.earned_points.get(&student.id) {
                student.earned_points = earned_points;
            }
        }
    }
}

pub async fn find_display_content(pool: &PgPool, token: &str) -> sqlx::Result<Option<DisplayContent>> {
    // PostgreSQL fails on a NUL in a parameter.
    if token.contains('\0') {
        return Ok(None);
    }
    // A class without students yields one row, whose student columns are null.
    let rows = sqlx::query!(
        r#"SELECT classrooms.id, version, display_opacity, students.id AS "student_id?",
               nickname AS "nickname?", avatar_id AS "avatar_id?", earned_points AS "earned_points?"
           FROM classrooms LEFT JOIN students ON class_id = classrooms.id AND archived_at IS NULL
           WHERE display_token = $1 AND deleted_at IS NULL ORDER BY sort_order"#,
        token,
    )
    .fetch_all(pool)
    .await?;
    let Some((class_id, version, opacity)) = rows.first().map(|row| (row.id, row.version, row.display_opacity)) else {
        return Ok(None);
    };
    let students = rows.into_iter().filter_map(|row| {
        Some(DisplayStudent {
            id: row.student_id?,
            nickname: row.nickname?,
            avatar_id: row.avatar_id?,
            earned_points: row.earned_points?,
        })
    });
    Ok(Some(DisplayContent { class_id, version, state: DisplayState { opacity, students: students.collect() } }))
}
