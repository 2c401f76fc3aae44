use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::actor::Actor;
use crate::{
    classrooms::{Membership, Role, check_classroom_limit},
    error::ApiResult,
    rejection::RejectionCode,
    secrets::generate_display_token,
    values::{Name, Opacity},
};

#[derive(Deserialize, ToSchema)]
pub struct CreateClassroom {
    #[schema(value_type = String)]
    name: Name,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateClassroom {
    #[schema(value_type = String, required = false)]
    name: Option<Name>,
    #[schema(value_type = i32, required = false)]
    display_opacity: Option<Opacity>,
}

impl CreateClassroom {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid, actor: &mut Actor) -> ApiResult<()> {
        check_classroom_limit(connection, actor.teacher_id, class_id).await?;
        sqlx::query!(
            "WITH classroom AS (
                 INSERT INTO classrooms (id, owner_id, name, display_token) VALUES ($1, $2, $3, $4)
             )
             INSERT INTO memberships (class_id, teacher_id, role) VALUES ($1, $2, 'owner')",
            class_id,
            actor.teacher_id,
            &*self.name,
            generate_display_token(),
        )
        .execute(connection)
        .await?;
        actor.memberships.insert(class_id, Membership { role: Role::Owner, is_class_deleted: false });
        Ok(())
    }
}

impl UpdateClassroom {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE classrooms SET name = coalesce($2, name), display_opacity = coalesce($3, display_opacity)
             WHERE id = $1",
            class_id,
            self.name.as_deref(),
            self.display_opacity.as_deref(),
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub async fn delete_classroom(connection: &mut PgConnection, class_id: Uuid, actor: &mut Actor) -> ApiResult<()> {
    actor.get_role(class_id)?.require_owner()?;
    sqlx::query!("UPDATE classrooms SET deleted_at = now() WHERE id = $1", class_id).execute(connection).await?;
    actor.memberships.insert(class_id, Membership { role: Role::Owner, is_class_deleted: true });
    Ok(())
}

pub async fn restore_classroom(connection: &mut PgConnection, class_id: Uuid, actor: &mut Actor) -> ApiResult<()> {
    let membership = actor.memberships.get_mut(&class_id).ok_or(RejectionCode::ClassNotFound)?;
    membership.role.require_owner()?;
    if membership.is_class_deleted {
        check_classroom_limit(connection, actor.teacher_id, class_id).await?;
        sqlx::query!("UPDATE classrooms SET deleted_at = NULL WHERE id = $1", class_id).execute(connection).await?;
        membership.is_class_deleted = false;
    }
    Ok(())
}
