mod cursor;
mod entries;

use std::cmp::Reverse;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use self::cursor::Cursor;
pub use self::entries::{AwardBatch, HistoryFilter, Redemption, get_batches, get_redemptions};
use crate::{
    auth::Session,
    classrooms::get_role,
    database::begin_snapshot,
    error::ApiResult,
    extract::{Json, Path, Query},
    state::AppState,
};

const PAGE_SIZE: usize = 50;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct HistoryQuery {
    /// The previous page's `nextCursor`.
    #[serde(default, deserialize_with = "crate::extract::parse_optional_parameter")]
    #[param(value_type = Option<String>)]
    cursor: Option<Cursor>,
    #[serde(default, deserialize_with = "crate::extract::parse_optional_parameter")]
    student_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryPage {
    entries: Vec<HistoryEntry>,
    /// Null on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
enum HistoryEntry {
    Batch { batch: AwardBatch },
    Redemption { redemption: Redemption },
}

impl HistoryEntry {
    fn get_cursor(&self) -> Cursor {
        match self {
            Self::Batch { batch } => Cursor { time: batch.awarded_at, history_order: batch.history_order },
            Self::Redemption { redemption } => {
                Cursor { time: redemption.created_at, history_order: redemption.history_order }
            }
        }
    }
}

/// Returns a page of batches and redemptions, newest first.
#[utoipa::path(get, path = "/classrooms/{id}/history", params(("id" = Uuid, Path), HistoryQuery),
    responses((status = OK, body = HistoryPage)))]
pub async fn get_history(
    State(state): State<AppState>,
    session: Session,
    Path(class_id): Path<Uuid>,
    Query(query): Query<HistoryQuery>,
) -> ApiResult<Json<HistoryPage>> {
    let mut transaction = begin_snapshot(&state.pool).await?;
    get_role(&mut *transaction, session.teacher_id, class_id).await?;
    // One entry beyond the page shows whether another page follows.
    let filter =
        HistoryFilter { class_id, student_id: query.student_id, before: query.cursor, limit: PAGE_SIZE as i64 + 1 };
    let batches = get_batches(&mut transaction, &filter).await?;
    let redemptions = get_redemptions(&mut transaction, &filter).await?;

    let mut entries: Vec<_> = batches.into_iter().map(|batch| HistoryEntry::Batch { batch }).collect();
    entries.extend(redemptions.into_iter().map(|redemption| HistoryEntry::Redemption { redemption }));
    entries.sort_by_key(|entry| Reverse(entry.get_cursor()));
    let next_cursor = (entries.len() > PAGE_SIZE).then(|| entries[PAGE_SIZE - 1].get_cursor().to_string());
    entries.truncate(PAGE_SIZE);
    Ok(Json(HistoryPage { entries, next_cursor }))
}
