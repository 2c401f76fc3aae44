//! Applies a request's operations in one transaction, so a long queue costs one commit.

use std::collections::{BTreeSet, HashMap};

use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::{
    operation::{Change, ReceivedOperation, TeacherChange},
    results::{OperationResult, record_rejection, register_client_ids},
};
use crate::{
    auth::{TokenHash, build_unauthorized_error},
    classrooms::{Membership, Role, increment_versions, lock_classrooms},
    database::get_sqlstate_class,
    error::{ApiError, ApiResult},
    events::Event,
    rejection::RejectionCode,
};

/// The acting teacher, whose row and classes the transaction has locked.
pub struct Actor {
    pub teacher_id: Uuid,
    /// `None` while the teacher has a subscription.
    pub access_ends_at: Option<DateTime<Utc>>,
    pub memberships: HashMap<Uuid, Membership>,
    pub changed_class_ids: BTreeSet<Uuid>,
    pub is_teacher_changed: bool,
}

pub struct Committed {
    pub results: Vec<OperationResult>,
    pub events: Vec<Event>,
}

enum Attempt {
    Committed(Committed),
    /// The operation at `index` violated a constraint, which aborted the transaction.
    Aborted {
        index: usize,
        code: RejectionCode,
    },
}

impl Actor {
    pub fn get_role(&self, class_id: Uuid) -> ApiResult<Role> {
        match self.memberships.get(&class_id) {
            Some(membership) if !membership.is_class_deleted => Ok(membership.role),
            _ => Err(RejectionCode::ClassNotFound.into()),
        }
    }
}

/// A constraint violation is rare, so it restarts the transaction with that operation rejected.
/// A savepoint per operation would instead cost every award two more round trips.
pub async fn apply_operations(
    connection: &mut PgConnection,
    token_hash: &TokenHash,
    mut operations: Vec<ReceivedOperation>,
) -> ApiResult<Committed> {
    loop {
        match attempt_transaction(connection, token_hash, &operations).await? {
            Attempt::Committed(committed) => return Ok(committed),
            Attempt::Aborted { index, code } => operations[index].change = Err(code.into()),
        }
    }
}

async fn attempt_transaction(
    connection: &mut PgConnection,
    token_hash: &TokenHash,
    operations: &[ReceivedOperation],
) -> ApiResult<Attempt> {
    let mut transaction = connection.begin().await?;
    let mut actor = lock_actor(&mut transaction, token_hash, operations).await?;
    let client_ids: Vec<Uuid> = operations
        .iter()
        .filter_map(|operation| operation.client_id)
        .collect();
    let mut outcomes = register_client_ids(&mut transaction, actor.teacher_id, &client_ids).await?;

    for (index, operation) in operations.iter().enumerate() {
        let Some(client_id) = operation.client_id.filter(|id| !outcomes.contains_key(id)) else {
            continue;
        };
        let outcome = match apply_operation(&mut transaction, &mut actor, operation).await {
            Ok(()) => Ok(()),
            Err(ApiError::Rejected(rejection)) => {
                record_rejection(&mut transaction, actor.teacher_id, client_id, rejection).await?;
                Err(rejection)
            }
            Err(error) => {
                let code = get_violation_code(&error).ok_or(error)?;
                return Ok(Attempt::Aborted { index, code });
            }
        };
        outcomes.insert(client_id, outcome);
    }

    let mut events =
        increment_versions(&mut transaction, &Vec::from_iter(actor.changed_class_ids)).await?;
    if actor.is_teacher_changed {
        events.push(Event::SyncRequired(actor.teacher_id));
    }
    transaction.commit().await?;

    let results = operations.iter().map(|operation| {
        let outcome = operation
            .client_id
            .and_then(|id| outcomes.get(&id).copied());
        let outcome = outcome.unwrap_or(Err(RejectionCode::InvalidOperation.into()));
        OperationResult::new(operation.sent_client_id.clone(), outcome)
    });
    Ok(Attempt::Committed(Committed {
        results: results.collect(),
        events,
    }))
}

async fn lock_actor(
    connection: &mut PgConnection,
    TokenHash(token_hash): &TokenHash,
    operations: &[ReceivedOperation],
) -> ApiResult<Actor> {
    let teacher = sqlx::query!(
        "SELECT id, CASE entitlement
             WHEN 'trial' THEN trial_ends_at
             WHEN 'none' THEN coalesce(access_ended_at, trial_ends_at)
         END AS access_ends_at
         FROM sessions JOIN teachers ON id = teacher_id WHERE token_hash = $1
         FOR NO KEY UPDATE OF teachers",
        token_hash,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(build_unauthorized_error)?;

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
        memberships: lock_classrooms(connection, teacher.id, class_ids.as_deref()).await?,
        changed_class_ids: BTreeSet::new(),
        is_teacher_changed: false,
    })
}

async fn apply_operation(
    connection: &mut PgConnection,
    actor: &mut Actor,
    operation: &ReceivedOperation,
) -> ApiResult<()> {
    match &operation.change {
        Ok(Change::Classroom(change)) => {
            change.apply(connection, actor).await?;
            actor.changed_class_ids.insert(change.class_id);
        }
        Ok(Change::Teacher(TeacherChange::UpdateTeacher(change))) => {
            change.apply(connection, actor).await?;
            actor.is_teacher_changed = true;
        }
        Err(rejection) => return Err((*rejection).into()),
    }
    Ok(())
}

/// Returns the rejection for an error that the operation's own values caused.
fn get_violation_code(error: &ApiError) -> Option<RejectionCode> {
    let ApiError::Database(error) = error else {
        return None;
    };
    if error.as_database_error()?.is_foreign_key_violation() {
        return Some(RejectionCode::EntityNotFound);
    }
    // Data exception, integrity constraint violation.
    matches!(get_sqlstate_class(error)?.as_str(), "22" | "23")
        .then_some(RejectionCode::InvalidOperation)
}
