use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::require_affected_row;
use crate::{
    error::ApiResult,
    limits::LimitName,
    values::{AvatarId, Nickname},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateStudent {
    student_id: Uuid,
    #[schema(value_type = String)]
    nickname: Nickname,
    #[schema(value_type = String)]
    avatar_id: AvatarId,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateStudent {
    student_id: Uuid,
    #[schema(value_type = String, required = false)]
    nickname: Option<Nickname>,
    #[schema(value_type = String, required = false)]
    avatar_id: Option<AvatarId>,
    /// Null removes the student from their group.
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<Uuid>)]
    group_id: Option<Option<Uuid>>,
    #[schema(nullable = false)]
    archived: Option<bool>,
}

impl CreateStudent {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        check_student_limit(connection, class_id, self.student_id).await?;
        sqlx::query!(
            "INSERT INTO students (id, class_id, nickname, avatar_id, sort_order)
             SELECT $1, $2, $3, $4, coalesce(max(sort_order) + 1, 0) FROM students WHERE class_id = $2",
            self.student_id,
            class_id,
            &*self.nickname,
            &*self.avatar_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl UpdateStudent {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        if self.archived == Some(false) {
            check_student_limit(connection, class_id, self.student_id).await?;
        }
        let result = sqlx::query!(
            "UPDATE students SET
                 nickname = coalesce($3, nickname),
                 avatar_id = coalesce($4, avatar_id),
                 group_id = CASE WHEN $5 THEN $6 ELSE group_id END,
                 archived_at = CASE $7::boolean
                     WHEN true THEN coalesce(archived_at, now())
                     WHEN false THEN NULL
                     ELSE archived_at
                 END
             WHERE id = $1 AND class_id = $2",
            self.student_id,
            class_id,
            self.nickname.as_deref(),
            self.avatar_id.as_deref(),
            self.group_id.is_some(),
            self.group_id.flatten(),
            self.archived,
        )
        .execute(connection)
        .await?;
        require_affected_row(result)
    }
}

/// Checks that the class can hold `student_id` beside its other students.
async fn check_student_limit(connection: &mut PgConnection, class_id: Uuid, student_id: Uuid) -> ApiResult<()> {
    let others = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE archived_at IS NULL) AS "unarchived_count!", count(*) AS "stored_count!"
           FROM students WHERE class_id = $1 AND id <> $2"#,
        class_id,
        student_id,
    )
    .fetch_one(connection)
    .await?;
    LimitName::Students.check_count(others.unarchived_count + 1)?;
    Ok(LimitName::Students.check_stored_count(others.stored_count + 1)?)
}
