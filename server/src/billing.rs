use axum::{extract::State, http::StatusCode};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use subtle::ConstantTimeEq;
use utoipa::ToSchema;

use crate::{
    auth::{TokenHash, build_unauthorized_error},
    error::{ApiResult, ErrorCode},
    events::Event,
    extract::Json,
    secrets::hash_secret,
    state::AppState,
    values::Email,
};

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "entitlement", rename_all = "snake_case")]
pub enum Entitlement {
    None,
    Trial,
    Monthly,
    Yearly,
}

/// Where a subscription is bought. The prices are text to display.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Checkout {
    pub url: String,
    pub monthly_price: String,
    pub yearly_price: String,
}

#[derive(Deserialize, ToSchema)]
pub struct SetEntitlementRequest {
    #[schema(value_type = String)]
    email: Email,
    entitlement: Entitlement,
}

/// Sets a teacher's entitlement. The payment system calls it with `BILLING_SECRET` as the bearer token.
#[utoipa::path(put, path = "/billing/entitlement", request_body = SetEntitlementRequest,
    responses((status = NO_CONTENT)))]
pub async fn set_entitlement(
    State(state): State<AppState>,
    token_hash: ApiResult<TokenHash>,
    request: ApiResult<Json<SetEntitlementRequest>>,
) -> ApiResult<StatusCode> {
    let Some(secret) = &state.config.billing_secret else {
        return Err(ErrorCode::NotFound.with_message("BILLING_SECRET is not configured"));
    };
    if token_hash?.0.ct_ne(&hash_secret(secret.expose_secret())).into() {
        return Err(build_unauthorized_error());
    }

    let Json(request) = request?;
    let teacher_id = sqlx::query_scalar!(
        "UPDATE teachers SET
             entitlement = $2,
             access_ended_at = CASE
                 WHEN $2::entitlement <> 'none' THEN NULL
                 WHEN entitlement = 'none' THEN access_ended_at
                 WHEN entitlement = 'trial' THEN least(now(), trial_ends_at)
                 ELSE now()
             END
         WHERE email = $1 RETURNING id",
        &*request.email,
        request.entitlement as Entitlement,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ErrorCode::EntityNotFound.with_message("no account has this email"))?;

    state.events.publish([Event::SyncRequired(teacher_id)]);
    Ok(StatusCode::NO_CONTENT)
}
