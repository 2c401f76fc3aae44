use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    locked_classroom::{LockedClassroom, lock_classrooms},
    operation::{Change, ReceivedOperation},
};
use crate::{
    auth::{TokenHash, build_unauthorized_error},
    error::ApiResult,
    rejection::RejectionCode,
};

/// The acting teacher, whose row and classes the transaction has locked.
pub struct Actor {
    pub teacher_id: Uuid,
    /// `None` while the teacher has a subscription.
    pub access_ends_at: Option<DateTime<Utc>>,
    /// The `clientId`s that were never received before, until each one's operation runs.
    pub new_client_ids: HashSet<Uuid>,
    pub classrooms: HashMap<Uuid, LockedClassroom>,
    pub is_teacher_changed: bool,
}

impl Actor {
    /// Returns a class of the teacher's, which may be deleted.
    pub fn get_classroom(&mut self, class_id: Uuid) -> ApiResult<&mut LockedClassroom> {
        Ok(self.classrooms.get_mut(&class_id).ok_or(RejectionCode::ClassNotFound)?)
    }
}

/// Authenticates the request, locks the teacher, records each new `clientId` as applied,
/// and locks the classes that `operations` name.
pub async fn lock_actor(
    connection: &mut PgConnection,
    TokenHash(token_hash): &TokenHash,
    operations: &[ReceivedOperation],
) -> ApiResult<Actor> {
    let client_ids: Vec<Uuid> = operations.iter().filter_map(|operation| operation.client_id).collect();
    let teacher = sqlx::query!(
        r#"WITH teacher AS (
               SELECT id, CASE entitlement
                   WHEN 'trial' THEN trial_ends_at
                   WHEN 'none' THEN coalesce(access_ended_at, trial_ends_at)
               END AS access_ends_at
               FROM sessions JOIN teachers ON id = teacher_id WHERE token_hash = $1
               FOR NO KEY UPDATE OF teachers
           ), new_results AS (
               INSERT INTO operation_results (teacher_id, client_id) SELECT id, unnest($2::uuid[]) FROM teacher
               ON CONFLICT DO NOTHING RETURNING client_id
           )
           SELECT id, access_ends_at, array(SELECT client_id FROM new_results) AS "new_client_ids!" FROM teacher"#,
        token_hash,
        &client_ids,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(build_unauthorized_error)?;

    // A separate statement, so that it sees memberships committed during the wait for the teacher's lock.
    // A change to the teacher can alter every class's `members`, so it yields `None`: lock them all.
    let class_ids: Option<Vec<Uuid>> = operations
        .iter()
        .filter_map(|operation| operation.change.as_ref().ok())
        .map(|change| match change {
            Change::Classroom(change) => Some(change.class_id),
            Change::Teacher(_) => None,
        })
        .collect();
    Ok(Actor {
        teacher_id: teacher.id,
        access_ends_at: teacher.access_ends_at,
        new_client_ids: HashSet::from_iter(teacher.new_client_ids),
        classrooms: lock_classrooms(connection, teacher.id, class_ids.as_deref()).await?,
        is_teacher_changed: false,
    })
}
