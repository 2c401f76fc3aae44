use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{actor::Actor, locked_classroom::LockedClassroom};
use crate::{
    classrooms::{Role, check_classroom_limit},
    error::ApiResult,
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
                 INSERT INTO classrooms (id, owner_id, name, display_token, version) VALUES ($1, $2, $3, $4, 1)
             )
             INSERT INTO memberships (class_id, teacher_id, role) VALUES ($1, $2, 'owner')",
            class_id,
            actor.teacher_id,
            &*self.name,
            generate_display_token(),
        )
        .execute(connection)
        .await?;
        let member_ids = vec![actor.teacher_id];
        actor.classrooms.insert(
            class_id,
            LockedClassroom {
                role: Role::Owner,
                member_ids,
                is_deleted: false,
                version: 1,
                change_count: 0,
                last_award_totals: None,
            },
        );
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
    let classroom = actor.get_classroom(class_id)?;
    classroom.role.require_owner()?;
    sqlx::query!("UPDATE classrooms SET deleted_at = now() WHERE id = $1", class_id).execute(connection).await?;
    classroom.is_deleted = true;
    Ok(())
}

pub async fn restore_classroom(connection: &mut PgConnection, class_id: Uuid, actor: &mut Actor) -> ApiResult<()> {
    let teacher_id = actor.teacher_id;
    let classroom = actor.get_classroom(class_id)?;
    classroom.role.require_owner()?;
    if classroom.is_deleted {
        check_classroom_limit(connection, teacher_id, class_id).await?;
        sqlx::query!("UPDATE classrooms SET deleted_at = NULL WHERE id = $1", class_id).execute(connection).await?;
        classroom.is_deleted = false;
    }
    Ok(())
}
