use axum::{extract::State, http::StatusCode};
use sqlx::Connection;

use crate::{error::ApiResult, state::AppState};

/// Succeeds while the database answers.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK)))]
pub async fn get_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    state.pool.acquire().await?.ping().await?;
    Ok(StatusCode::OK)
}
