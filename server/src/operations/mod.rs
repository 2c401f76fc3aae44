//! `POST /ops`: the queued writes of a device.

mod actor;
mod attendance;
pub mod award;
mod behaviour;
mod classroom;
mod goal;
pub mod group;
mod locked_classroom;
mod operation;
mod redemption;
mod results;
mod revocation;
mod reward;
mod student;
pub mod teacher;
pub mod tool_list;
mod transaction;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::postgres::PgQueryResult;
use utoipa::ToSchema;

use self::{
    operation::{Operation, ReceivedOperation},
    results::OperationResult,
    transaction::apply_operations,
};
use crate::{
    auth::TokenHash,
    error::{ApiResult, ErrorCode},
    extract::Json,
    limits::MAX_OPERATIONS_PER_REQUEST,
    rejection::RejectionCode,
    state::AppState,
};

#[derive(Deserialize, ToSchema)]
pub struct OperationsRequest {
    // Each is parsed separately, so that a malformed operation rejects only itself.
    #[schema(value_type = Vec<Operation>)]
    operations: Vec<Box<RawValue>>,
}

#[derive(Serialize, ToSchema)]
pub struct OperationsResponse {
    results: Vec<OperationResult>,
}

/// Applies operations in order, each at most once, and returns one result for each.
#[utoipa::path(post, path = "/ops", request_body = OperationsRequest,
    responses((status = OK, body = OperationsResponse)))]
pub async fn post_operations(
    State(state): State<AppState>,
    token_hash: TokenHash,
    Json(request): Json<OperationsRequest>,
) -> ApiResult<Json<OperationsResponse>> {
    if request.operations.len() > MAX_OPERATIONS_PER_REQUEST {
        return Err(ErrorCode::PayloadTooLarge
            .with_message(format!("operations must have at most {MAX_OPERATIONS_PER_REQUEST} items")));
    }
    let operations = request.operations.iter().map(|json| ReceivedOperation::parse(json)).collect();
    Ok(Json(OperationsResponse { results: apply_operations(&state, &token_hash, operations).await? }))
}

/// Rejects an operation whose `UPDATE` or `DELETE` matched no row of its class.
fn require_affected_row(result: PgQueryResult) -> ApiResult<()> {
    if result.rows_affected() == 0 {
        return Err(RejectionCode::EntityNotFound.into());
    }
    Ok(())
}
