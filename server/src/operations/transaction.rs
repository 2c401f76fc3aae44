//! Applies a request's operations in one transaction, so a long queue costs one commit.

use sqlx::{Connection, PgConnection};

use super::{
    actor::{Actor, lock_actor},
    locked_classroom::finalize_changes,
    operation::{Change, ReceivedOperation, TeacherChange},
    results::{OperationResult, get_recorded_outcome, record_rejection},
};
use crate::{
    auth::TokenHash,
    database::get_sqlstate_class,
    error::{ApiError, ApiResult},
    events::Event,
    rejection::RejectionCode,
    state::Services,
};

enum Attempt {
    Committed {
        results: Vec<OperationResult>,
        events: Vec<Event>,
    },
    /// The operation at `index` violated a constraint, which aborted the transaction.
    Aborted {
        index: usize,
        code: RejectionCode,
    },
}

/// A constraint violation is rare, and a savepoint per operation would cost every award two round trips.
/// So after one, the operations up to it are repeated and committed with it rejected, and the rest
/// follow in a new transaction. However many violations there are, an operation runs at most twice.
pub async fn apply_operations(
    services: &Services,
    token_hash: &TokenHash,
    mut operations: Vec<ReceivedOperation>,
) -> ApiResult<Vec<OperationResult>> {
    let mut connection = services.pool.acquire().await?;
    let mut committed_results = Vec::new();
    let mut end_index = operations.len();
    loop {
        let start_index = committed_results.len();
        match attempt_transaction(&mut connection, token_hash, &operations[start_index..end_index]).await? {
            Attempt::Committed { results, events } => {
                services.events.publish(events);
                committed_results.extend(results);
                if end_index == operations.len() {
                    return Ok(committed_results);
                }
                end_index = operations.len();
            }
            Attempt::Aborted { index, code } => {
                operations[start_index + index].change = Err(code.into());
                end_index = start_index + index + 1;
            }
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

    let mut results = Vec::new();
    for (index, operation) in operations.iter().enumerate() {
        let outcome = match operation.client_id {
            None => Err(RejectionCode::InvalidOperation.into()),
            Some(client_id) if !actor.new_client_ids.contains(&client_id) => {
                get_recorded_outcome(&mut transaction, actor.teacher_id, client_id).await?
            }
            Some(client_id) => {
                actor.new_client_ids.remove(&client_id);
                match apply_operation(&mut transaction, &mut actor, operation).await {
                    Ok(()) => Ok(()),
                    Err(ApiError::Rejected(rejection)) => {
                        record_rejection(&mut transaction, actor.teacher_id, client_id, rejection).await?;
                        Err(rejection)
                    }
                    Err(error) => {
                        let code = get_violation_code(&error).ok_or(error)?;
                        return Ok(Attempt::Aborted { index, code });
                    }
                }
            }
        };
        results.push(OperationResult::new(operation.sent_client_id.clone(), outcome));
    }

    let mut events = finalize_changes(&mut transaction, actor.classrooms).await?;
    if actor.is_teacher_changed {
        events.push(Event::SyncRequired(actor.teacher_id));
    }
    transaction.commit().await?;
    Ok(Attempt::Committed { results, events })
}

async fn apply_operation(
    connection: &mut PgConnection,
    actor: &mut Actor,
    operation: &ReceivedOperation,
) -> ApiResult<()> {
    match &operation.change {
        Ok(Change::Classroom(change)) => {
            change.apply(connection, actor).await?;
            actor.get_classroom(change.class_id)?.change_count += 1;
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
