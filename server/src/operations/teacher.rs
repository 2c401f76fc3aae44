use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, types::Json};
use utoipa::ToSchema;

use super::actor::Actor;
use crate::{
    error::ApiResult,
    values::{Identifier, Name},
};

/// A sound id or `none` for each event. An absent event has the app's default sound.
#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SoundPrefs {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = String, required = false)]
    points_given: Option<Identifier>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = String, required = false)]
    points_taken_back: Option<Identifier>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = String, required = false)]
    time_up: Option<Identifier>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = String, required = false)]
    too_loud: Option<Identifier>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = String, required = false)]
    picker_winner: Option<Identifier>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateTeacher {
    #[schema(value_type = String, required = false)]
    display_name: Option<Name>,
    #[schema(value_type = String, required = false)]
    time_zone: Option<Tz>,
    #[schema(nullable = false)]
    sound_prefs: Option<SoundPrefs>,
}

impl UpdateTeacher {
    pub async fn apply(&self, connection: &mut PgConnection, actor: &mut Actor) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE teachers SET
                 display_name = coalesce($2, display_name),
                 time_zone = coalesce($3, time_zone),
                 sound_prefs = sound_prefs || coalesce($4::jsonb, '{}')
             WHERE id = $1",
            actor.teacher_id,
            self.display_name.as_deref(),
            self.time_zone.map(Tz::name),
            self.sound_prefs.as_ref().map(Json) as Option<Json<&SoundPrefs>>,
        )
        .execute(connection)
        .await?;
        if self.display_name.is_some() {
            actor.classrooms.values_mut().for_each(|classroom| classroom.change_count += 1);
        }
        Ok(())
    }
}
