use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, limits::LimitName, values::ToolListItem};

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "tool_list_kind", rename_all = "snake_case")]
pub enum ToolListKind {
    Reward,
    Game,
    Directions,
}

#[derive(Deserialize, ToSchema)]
pub struct SetToolList {
    kind: ToolListKind,
    #[schema(value_type = Vec<String>)]
    items: Vec<ToolListItem>,
}

impl SetToolList {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        LimitName::ToolListItems.check_count(self.items.len() as i64)?;
        let items: Vec<String> = self.items.iter().map(|item| item.to_string()).collect();
        sqlx::query!(
            "INSERT INTO tool_lists (class_id, kind, items) VALUES ($1, $2, $3)
             ON CONFLICT (class_id, kind) DO UPDATE SET items = excluded.items",
            class_id,
            self.kind as ToolListKind,
            &items,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
