use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::require_affected_row;
use crate::{
    error::ApiResult,
    limits::LimitName,
    values::{Cost, Identifier, Name},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateReward {
    reward_id: Uuid,
    #[schema(value_type = String)]
    name: Name,
    #[schema(value_type = i32)]
    cost: Cost,
    #[schema(value_type = String)]
    icon: Identifier,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateReward {
    reward_id: Uuid,
    #[schema(value_type = String, required = false)]
    name: Option<Name>,
    #[schema(value_type = i32, required = false)]
    cost: Option<Cost>,
    #[schema(value_type = String, required = false)]
    icon: Option<Identifier>,
    #[schema(nullable = false)]
    archived: Option<bool>,
}

impl CreateReward {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let reward_count =
            sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM rewards WHERE class_id = $1"#, class_id)
                .fetch_one(&mut *connection)
                .await?;
        LimitName::Rewards.check_count(reward_count + 1)?;
        sqlx::query!(
            "INSERT INTO rewards (id, class_id, name, cost, icon) VALUES ($1, $2, $3, $4, $5)",
            self.reward_id,
            class_id,
            &*self.name,
            *self.cost,
            &*self.icon,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl UpdateReward {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let result = sqlx::query!(
            "UPDATE rewards SET
                 name = coalesce($3, name),
                 cost = coalesce($4, cost),
                 icon = coalesce($5, icon),
                 archived = coalesce($6, archived)
             WHERE id = $1 AND class_id = $2",
            self.reward_id,
            class_id,
            self.name.as_deref(),
            self.cost.as_deref(),
            self.icon.as_deref(),
            self.archived,
        )
        .execute(connection)
        .await?;
        require_affected_row(result)
    }
}
