use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::actor::Actor;
use crate::{
    error::ApiResult,
    rejection::RejectionCode,
    values::{Cost, DeviceTime},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RedeemReward {
    redemption_id: Uuid,
    student_id: Uuid,
    reward_id: Uuid,
    #[schema(value_type = i32)]
    cost: Cost,
    #[schema(value_type = String, format = DateTime)]
    created_at: DeviceTime,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevokeRedemption {
    redemption_id: Uuid,
    student_id: Uuid,
    /// Lets the device show the change at once. The server uses the stored amount.
    #[serde(rename = "cost")]
    #[schema(value_type = i32)]
    _cost: Cost,
}

impl RedeemReward {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid, actor: &Actor) -> ApiResult<()> {
        let balance = sqlx::query_scalar!(
            r#"SELECT earned_points - spent_points AS "balance!" FROM students JOIN rewards USING (class_id)
               WHERE class_id = $1 AND students.id = $2 AND rewards.id = $3"#,
            class_id,
            self.student_id,
            self.reward_id,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(RejectionCode::EntityNotFound)?;
        if balance < *self.cost {
            return Err(RejectionCode::InsufficientBalance.into());
        }
        sqlx::query!(
            "WITH inserted_redemption AS (
                 INSERT INTO redemptions (id, class_id, student_id, reward_id, cost, redeemed_by, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $7)
             )
             UPDATE students SET spent_points = spent_points + $5 WHERE id = $3",
            self.redemption_id,
            class_id,
            self.student_id,
            self.reward_id,
            *self.cost,
            actor.teacher_id,
            *self.created_at,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

impl RevokeRedemption {
    pub async fn apply(&self, connection: &mut PgConnection, class_id: Uuid) -> ApiResult<()> {
        let redemption = sqlx::query!(
            "SELECT cost, revoked_at FROM redemptions WHERE id = $1 AND class_id = $2 AND student_id = $3",
            self.redemption_id,
            class_id,
            self.student_id,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(RejectionCode::EntityNotFound)?;
        if redemption.revoked_at.is_some() {
            return Ok(());
        }
        sqlx::query!(
            "WITH revoked_redemption AS (UPDATE redemptions SET revoked_at = now() WHERE id = $1)
             UPDATE students SET spent_points = spent_points - $3 WHERE id = $2",
            self.redemption_id,
            self.student_id,
            redemption.cost,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
