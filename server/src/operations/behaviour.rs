use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::require_affected_row;
use crate::{
    error::ApiResult,
    limits::LimitName,
    rejection::RejectionCode,
    values::{BehaviourName, Identifier, Points},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateBehaviour {
    behaviour_id: Uuid,
    #[schema(value_type = String)]
    name: BehaviourName,
    #[schema(value_type = i32)]
    points: Points,
    #[schema(value_type = String)]
    icon: Identifier,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateBehaviour {
    behaviour_id: Uuid,
    #[schema(value_type = String, required = false)]
    name: Option<BehaviourName>,
    #[schema(value_type = i32, required = false)]
    points: Option<Points>,
    #[schema(value_type = String, required = false)]
    icon: Option<Identifier>,
    #[schema(nullable = false)]
    archived: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReorderBehaviours {
    /// These come first. The other behaviours keep their order after them.
    behaviour_ids: Vec<Uuid>,
}

impl CreateBehaviour {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let behaviour_ids = get_behaviour_ids(connection, class_id).await?;
        LimitName::Behaviours.check_count(behaviour_ids.len() as i64 + 1)?;
        sqlx::query!(
            "INSERT INTO behaviours (id, class_id, name, points, icon, sort_order)
             SELECT $1, $2, $3, $4, $5, coalesce(max(sort_order) + 1, 0) FROM behaviours WHERE class_id = $2",
            self.behaviour_id,
            class_id,
            &*self.name,
            *self.points,
            &*self.icon,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl UpdateBehaviour {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let result = sqlx::query!(
            "UPDATE behaviours SET
                 name = coalesce($3, name),
                 points = coalesce($4, points),
                 icon = coalesce($5, icon),
                 archived = coalesce($6, archived)
             WHERE id = $1 AND class_id = $2",
            self.behaviour_id,
            class_id,
            self.name.as_deref(),
            self.points.as_deref(),
            self.icon.as_deref(),
            self.archived,
        )
        .execute(connection)
        .await?;
        require_affected_row(result)
    }
}

impl ReorderBehaviours {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        LimitName::Behaviours.check_count(self.behaviour_ids.len() as i64)?;
        let existing_ids = get_behaviour_ids(connection, class_id).await?;
        if !self.behaviour_ids.iter().all(|id| existing_ids.contains(id)) {
            return Err(RejectionCode::EntityNotFound.into());
        }
        sqlx::query!(
            "UPDATE behaviours SET sort_order = ordered.row_number - 1
             FROM (
                 SELECT id, row_number() OVER (ORDER BY array_position($2, id) NULLS LAST, sort_order)
                 FROM behaviours WHERE class_id = $1
             ) AS ordered
             WHERE behaviours.id = ordered.id",
            class_id,
            &self.behaviour_ids,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

async fn get_behaviour_ids(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM behaviours WHERE class_id = $1", class_id).fetch_all(connection).await
}
