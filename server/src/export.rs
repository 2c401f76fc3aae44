//! A class's awards and redemptions as CSV, streamed so that memory does not grow with history.

use std::time::Duration;

use anyhow::Context;
use axum::{
    body::Body,
    extract::State,
    http::header,
    response::{IntoResponse, Response},
};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use futures_util::{Stream, StreamExt, TryStreamExt, stream};
use serde::Deserialize;
use sqlx::PgPool;
use tokio::sync::mpsc;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    auth::Session,
    classrooms::get_role,
    error::{ApiError, ApiResult},
    extract::{Path, Query},
    state::AppState,
};

/// An export holds a database connection until its client has read it.
pub const MAX_CONCURRENT_EXPORTS: usize = 2;
const CHUNK_TIMEOUT: Duration = Duration::from_secs(15);
const ROWS_PER_CHUNK: usize = 500;
/// Excel reads a file as UTF-8 only if it starts with a byte order mark.
const HEADER_ROW: &str = "\u{feff}Date,Time,Student,Type,Behaviour or reward,Points,Teacher,Taken back\r\n";

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ExportQuery {
    #[param(value_type = String)]
    time_zone: Tz,
}

struct ExportRow {
    time: DateTime<Utc>,
    nickname: String,
    entry_type: String,
    name: String,
    points: i32,
    teacher_name: Option<String>,
    is_revoked: bool,
}

/// Streams the awards and redemptions of unarchived students, oldest first.
#[utoipa::path(get, path = "/classrooms/{id}/export", params(("id" = Uuid, Path), ExportQuery),
    responses((status = OK, body = String, content_type = "text/csv")))]
pub async fn export_history(
    State(state): State<AppState>,
    session: Session,
    Path(class_id): Path<Uuid>,
    Query(ExportQuery { time_zone }): Query<ExportQuery>,
) -> ApiResult<Response> {
    get_role(&state.pool, session.teacher_id, class_id).await?;
    let permit = state.export_permits.clone().acquire_owned().await.context("export_permits is closed")?;

    let (sender, mut receiver) = mpsc::channel(2);
    let producer = tokio::spawn(async move {
        let _permit = permit;
        let mut row_chunks = stream_rows(&state.pool, class_id).try_chunks(ROWS_PER_CHUNK);
        while let Some(rows) = row_chunks.try_next().await.map_err(|error| error.1)? {
            let chunk = format_rows(&rows, time_zone)?;
            sender.send_timeout(chunk, CHUNK_TIMEOUT).await.context("the client stopped reading the export")?;
        }
        Ok::<_, ApiError>(Vec::new())
    });
    // The producer's result ends the body, so a failure aborts the download and never truncates it.
    let body = stream::iter([Ok(HEADER_ROW.into())])
        .chain(stream::poll_fn(move |context| receiver.poll_recv(context)).map(Ok))
        .chain(stream::once(async { producer.await.context("the export task panicked")? }))
        .inspect_err(|error| tracing::error!(%error, "export failed"));

    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
        (header::CONTENT_DISPOSITION, "attachment; filename=\"tallywood.csv\""),
    ];
    Ok((headers, Body::from_stream(body)).into_response())
}

fn stream_rows(pool: &PgPool, class_id: Uuid) -> impl Stream<Item = sqlx::Result<ExportRow>> {
    sqlx::query_as!(
        ExportRow,
        r#"WITH entries AS (
               SELECT batch.awarded_at AS time, history_order, awards.sort_order, student_id, 'Award' AS entry_type,
                   behaviours.name, batch.points, awarded_by AS teacher_id, revoked_at
               FROM award_batches AS batch
               JOIN awards ON batch_id = batch.id
               JOIN behaviours ON behaviours.id = batch.behaviour_id
               WHERE batch.class_id = $1
               UNION ALL
               SELECT created_at, history_order, 0, student_id, 'Reward',
                   rewards.name, redemptions.cost, redeemed_by, revoked_at
               FROM redemptions JOIN rewards ON rewards.id = reward_id
               WHERE redemptions.class_id = $1
           )
           SELECT time AS "time!", nickname, entry_type AS "entry_type!", name AS "name!", points AS "points!",
               display_name AS "teacher_name?", revoked_at IS NOT NULL AS "is_revoked!"
           FROM entries
           JOIN students ON students.id = student_id
           LEFT JOIN teachers ON teachers.id = teacher_id
           WHERE students.class_id = $1 AND archived_at IS NULL
           ORDER BY time, history_order, entries.sort_order"#,
        class_id,
    )
    .fetch(pool)
}

fn format_rows(rows: &[ExportRow], time_zone: Tz) -> anyhow::Result<Vec<u8>> {
    let mut writer = csv::WriterBuilder::new().terminator(csv::Terminator::CRLF).from_writer(Vec::new());
    for row in rows {
        let local_time = row.time.with_timezone(&time_zone);
        writer.serialize((
            local_time.date_naive(),
            local_time.format("%H:%M:%S").to_string(),
            escape_formula(&row.nickname),
            &row.entry_type,
            escape_formula(&row.name),
            row.points,
            row.teacher_name.as_deref().map(escape_formula),
            if row.is_revoked { "Yes" } else { "No" },
        ))?;
    }
    Ok(writer.into_inner()?)
}

/// Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula.
fn escape_formula(text: &str) -> String {
    if text.starts_with(['=', '+', '-', '@']) { format!("'{text}") } else { text.to_owned() }
}
