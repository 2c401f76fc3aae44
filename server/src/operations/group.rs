use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::require_affected_row;
use crate::{error::ApiResult, limits::LimitName, values::Name};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "group_colour", rename_all = "snake_case")]
pub enum GroupColour {
    Orange,
    Blue,
    Green,
    Pink,
    Teal,
    Purple,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateGroup {
    group_id: Uuid,
    #[schema(value_type = String)]
    name: Name,
    colour: GroupColour,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateGroup {
    group_id: Uuid,
    #[schema(value_type = String, required = false)]
    name: Option<Name>,
    #[schema(nullable = false)]
    colour: Option<GroupColour>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeleteGroup {
    group_id: Uuid,
}

impl CreateGroup {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let group_count =
            sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM groups WHERE class_id = $1"#, class_id)
                .fetch_one(&mut *connection)
                .await?;
        LimitName::Groups.check_count(group_count + 1)?;
        sqlx::query!(
            "INSERT INTO groups (id, class_id, name, colour) VALUES ($1, $2, $3, $4)",
            self.group_id,
            class_id,
            &*self.name,
            self.colour as GroupColour,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl UpdateGroup {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let result = sqlx::query!(
            "UPDATE groups SET name = coalesce($3, name), colour = coalesce($4, colour)
             WHERE id = $1 AND class_id = $2",
            self.group_id,
            class_id,
            self.name.as_deref(),
            self.colour as Option<GroupColour>,
        )
        .execute(connection)
        .await?;
        require_affected_row(result)
    }
}

impl DeleteGroup {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let result = sqlx::query!(
            "WITH ungrouped AS (UPDATE students SET group_id = NULL WHERE group_id = $1 AND class_id = $2)
             DELETE FROM groups WHERE id = $1 AND class_id = $2",
            self.group_id,
            class_id,
        )
        .execute(connection)
        .await?;
        require_affected_row(result)
    }
}
