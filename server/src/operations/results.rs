//! The record of each `clientId` received, which makes a repeated operation change nothing.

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

pub async fn get_recorded_outcome(
    connection: &mut PgConnection,
    teacher_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Outcome> {
    let row = sqlx::query!(
        r#"SELECT rejection_code AS "code: RejectionCode", limit_name AS "limit_name: LimitName"
           FROM operation_results WHERE teacher_id = $1 AND client_id = $2"#,
        teacher_id,
        client_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(match row.code {
        None => Ok(()),
        Some(code) => Err(Rejection { code, limit_name: row.limit_name }),
    })
}

/// Changes the result that `lock_actor` recorded from applied to rejected.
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
