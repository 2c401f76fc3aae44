//! Access to classes, and the locks that serialize writes.
//!
//! Every write locks one teacher's row and then class rows in id order, which rules out deadlocks.
//! A teacher's memberships change only under that teacher's lock, so they are stable once it is held.
//! The exception is the erasure of a whole class, which holds the class's lock.

use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, events::Event, limits::LimitName, rejection::RejectionCode};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Coteacher,
}

impl Role {
    pub fn require_owner(self) -> ApiResult<()> {
        match self {
            Self::Owner => Ok(()),
            Self::Coteacher => Err(RejectionCode::Forbidden.into()),
        }
    }
}

/// Returns the teacher's role, or `class_not_found` for a class that the teacher cannot open.
pub async fn get_role(executor: impl PgExecutor<'_>, teacher_id: Uuid, class_id: Uuid) -> ApiResult<Role> {
    let role = sqlx::query_scalar!(
        r#"SELECT role AS "role: Role" FROM memberships JOIN classrooms ON id = class_id
           WHERE teacher_id = $1 AND class_id = $2 AND deleted_at IS NULL"#,
        teacher_id,
        class_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(role.ok_or(RejectionCode::ClassNotFound)?)
}

pub async fn lock_teacher(connection: &mut PgConnection, teacher_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT id FROM teachers WHERE id = $1 FOR NO KEY UPDATE", teacher_id)
        .fetch_optional(connection)
        .await?;
    Ok(())
}

/// Locks a class whoever its members are. Returns whether it exists and is not deleted.
pub async fn lock_classroom(connection: &mut PgConnection, class_id: Uuid) -> sqlx::Result<bool> {
    let classroom = sqlx::query!("SELECT deleted_at FROM classrooms WHERE id = $1 FOR NO KEY UPDATE", class_id)
        .fetch_optional(connection)
        .await?;
    Ok(classroom.is_some_and(|classroom| classroom.deleted_at.is_none()))
}

/// Takes the locks for a write that only the owner may make.
pub async fn lock_owned_classroom(connection: &mut PgConnection, teacher_id: Uuid, class_id: Uuid) -> ApiResult<()> {
    lock_teacher(connection, teacher_id).await?;
    get_role(&mut *connection, teacher_id, class_id).await?.require_owner()?;
    lock_classroom(connection, class_id).await?;
    Ok(())
}

/// Marks the snapshots of locked classes as changed. Returns the events to publish after the commit.
pub async fn increment_versions(connection: &mut PgConnection, class_ids: &[Uuid]) -> sqlx::Result<Vec<Event>> {
    let member_ids = sqlx::query_scalar!(
        "WITH incremented AS (UPDATE classrooms SET version = version + 1 WHERE id = ANY($1))
         SELECT DISTINCT teacher_id FROM memberships WHERE class_id = ANY($1)",
        class_ids,
    )
    .fetch_all(connection)
    .await?;
    let display_events = class_ids.iter().map(|&class_id| Event::ClassroomChanged(class_id, None));
    Ok(display_events.chain(member_ids.into_iter().map(Event::SyncRequired)).collect())
}

/// Checks that a locked teacher can have `class_id` beside their other classes.
///
/// A deleted class still counts for its co-teachers, because its owner can restore it at any time.
pub async fn check_classroom_limit(connection: &mut PgConnection, teacher_id: Uuid, class_id: Uuid) -> ApiResult<()> {
    let others = sqlx::query!(
        r#"SELECT count(*) FILTER (WHERE deleted_at IS NULL OR role = 'coteacher') AS "count!", count(*) AS "stored_count!"
           FROM memberships JOIN classrooms ON id = class_id WHERE teacher_id = $1 AND class_id <> $2"#,
        teacher_id,
        class_id,
    )
    .fetch_one(connection)
    .await?;
    LimitName::Classrooms.check_count(others.count + 1)?;
    Ok(LimitName::Classrooms.check_stored_count(others.stored_count + 1)?)
}
