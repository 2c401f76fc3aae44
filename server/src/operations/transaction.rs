//! Applies a request's operations in one transaction, so a long queue costs one commit.

use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::{
    actor::{Actor, lock_actor},
    operation::{Change, ReceivedOperation, TeacherChange},
    results::{OperationResult, record_rejection, register_client_ids},
};
use crate::{
    auth::TokenHash,
    classrooms::increment_versions,
    database::get_sqlstate_class,
    error::{ApiError, ApiResult},
    events::Event,
    rejection::RejectionCode,
};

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
    let client_ids: Vec<Uuid> = operations.iter().filter_map(|operation| operation.client_id).collect();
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

    let mut events = increment_versions(&mut transaction, &Vec::from_iter(actor.changed_class_ids)).await?;
    if actor.is_teacher_changed {
        events.push(Event::SyncRequired(actor.teacher_id));
    }
    transaction.commit().await?;

    let results = operations.iter().map(|operation| {
        let outcome = operation.client_id.and_then(|id| outcomes.get(&id).copied());
        let outcome = outcome.unwrap_or(Err(RejectionCode::InvalidOperation.into()));
        OperationResult::new(operation.sent_client_id.clone(), outcome)
    });
    Ok(Attempt::Committed(Committed { results: results.collect(), events }))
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
    matches!(get_sqlstate_class(error)?.as_str(), "22" | "23").then_some(RejectionCode::InvalidOperation)
}
