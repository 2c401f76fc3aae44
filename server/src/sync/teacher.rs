use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::{TokenHash, build_unauthorized_error},
    billing::{Checkout, Entitlement},
    error::ApiResult,
    operations::teacher::SoundPrefs,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Teacher {
    pub id: Uuid,
    email: String,
    display_name: String,
    time_zone: String,
    entitlement: Entitlement,
    trial_ends_at: DateTime<Utc>,
    #[schema(required)]
    access_ended_at: Option<DateTime<Utc>>,
    sound_prefs: SoundPrefs,
    #[schema(required)]
    checkout: Option<Checkout>,
}

pub async fn get_teacher(
    connection: &mut PgConnection,
    TokenHash(token_hash): &TokenHash,
    checkout: Option<Checkout>,
) -> ApiResult<Teacher> {
    let row = sqlx::query!(
        r#"SELECT id, email, display_name, time_zone, entitlement AS "entitlement: Entitlement",
               trial_ends_at, access_ended_at, sound_prefs AS "sound_prefs: Json<SoundPrefs>"
           FROM sessions JOIN teachers ON id = teacher_id WHERE token_hash = $1"#,
        token_hash,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(build_unauthorized_error)?;
    Ok(Teacher {
        id: row.id,
        email: row.email,
        display_name: row.display_name,
        time_zone: row.time_zone,
        entitlement: row.entitlement,
        trial_ends_at: row.trial_ends_at,
        access_ended_at: row.access_ended_at,
        sound_prefs: row.sound_prefs.0,
        checkout,
    })
}
