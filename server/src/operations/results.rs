//! The record of each `clientId` received, which makes a repeated operation change nothing.

use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    limits::LimitName,
    rejection::{Rejection, RejectionCode},
};

pub type Outcome = Result<(), Rejection>;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum OperationStatus {
    Applied,
    Rejected,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OperationResult {
    client_id: String,
    status: OperationStatus,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    code: Option<RejectionCode>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    limit_name: Option<LimitName>,
}

impl OperationResult {
    pub fn new(client_id: String, outcome: Outcome) -> Self {
        let rejection = outcome.err();
        Self {
            client_id,
            status: if outcome.is_ok() { OperationStatus::Applied } else { OperationStatus::Rejected },
            code: rejection.map(|rejection| rejection.code),
            limit_name: rejection.and_then(|rejection| rejection.limit_name),
        }
    }
}

/// Records the new `client_ids` as applied, and returns the outcomes of those received before.
pub async fn register_client_ids(
    connection: &mut PgConnection,
    teacher_id: Uuid,
    client_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Outcome>> {
    // A statement does not see its own inserts, so the SELECT returns only the earlier rows.
    let rows = sqlx::query!(
        r#"WITH registered AS (
               INSERT INTO operation_results (teacher_id, client_id) SELECT $1, unnest($2::uuid[])
               ON CONFLICT DO NOTHING
           )
           SELECT client_id, rejection_code AS "code: RejectionCode", limit_name AS "limit_name: LimitName"
           FROM operation_results WHERE teacher_id = $1 AND client_id = ANY($2)"#,
        teacher_id,
        client_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            let rejection = row.code.map(|code| Rejection { code, limit_name: row.limit_name });
            (row.client_id, rejection.map_or(Ok(()), Err))
        })
        .collect())
}

pub async fn record_rejection(
    connection: &mut PgConnection,
    teacher_id: Uuid,
    client_id: Uuid,
    rejection: Rejection,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE operation_results SET rejection_code = $3, limit_name = $4 WHERE teacher_id = $1 AND client_id = $2",
        teacher_id,
        client_id,
        rejection.code as RejectionCode,
        rejection.limit_name as Option<LimitName>,
    )
    .execute(connection)
    .await?;
    Ok(())
}
