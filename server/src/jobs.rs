//! Erases expired data. Every step is idempotent and locks like any other write,
//! so runs may overlap, on one instance or on several.

use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};
use uuid::Uuid;

use crate::{
    classrooms::{increment_versions, lock_classroom},
    database::describe_database_error,
    limits::RESTORE_PERIOD_DAYS,
};

/// Longer than any difference between a teacher's date and the database's.
const ABSENCE_RETENTION_DAYS: i32 = 2;
/// How long after its expiry an invitation's code still gets a specific error.
const INVITATION_RETENTION_DAYS: i32 = 30;
const SESSION_IDLE_DAYS: i32 = 180;

pub async fn start_scheduler(pool: PgPool, schedule: &str) -> anyhow::Result<JobScheduler> {
    let job = Job::new_async(schedule, move |_job_id, _scheduler| {
        let pool = pool.clone();
        Box::pin(async move {
            if let Err(error) = erase_expired_data(&pool).await {
                tracing::error!(error = describe_database_error(&error), "erasing expired data failed");
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Publishes no events: nothing that it erases is on a board, and the devices' poll finds the change.
pub async fn erase_expired_data(pool: &PgPool) -> sqlx::Result<()> {
    erase_expired_credentials(pool).await?;
    let class_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM classrooms WHERE deleted_at < now() - make_interval(days => $1)
           UNION SELECT class_id FROM students WHERE archived_at < now() - make_interval(days => $1)
           UNION SELECT class_id FROM absences WHERE abs(local_date - (now() AT TIME ZONE 'UTC')::date) >= $2
           UNION SELECT class_id FROM invitations
               WHERE (status = 'pending' AND expires_at <= now()) OR expires_at < now() - make_interval(days => $3)"#,
        RESTORE_PERIOD_DAYS,
        ABSENCE_RETENTION_DAYS,
        INVITATION_RETENTION_DAYS,
    )
    .fetch_all(pool)
    .await?;
    for class_id in class_ids {
        erase_expired_class_data(pool, class_id).await?;
    }
    Ok(())
}

async fn erase_expired_credentials(pool: &PgPool) -> sqlx::Result<()> {
    let queries = [
        sqlx::query!("DELETE FROM password_resets WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM throttle_counters WHERE window_ends_at < now()"),
        sqlx::query!(
            "DELETE FROM sessions WHERE last_connected_at < now() - make_interval(days => $1)",
            SESSION_IDLE_DAYS
        ),
    ];
    for query in queries {
        query.execute(pool).await?;
    }
    Ok(())
}

/// Each statement repeats its condition under the lock, because a restore may have intervened.
async fn erase_expired_class_data(pool: &PgPool, class_id: Uuid) -> sqlx::Result<()> {
    let queries = [
        sqlx::query!(
            "DELETE FROM classrooms WHERE id = $1 AND deleted_at < now() - make_interval(days => $2)",
            class_id,
            RESTORE_PERIOD_DAYS,
        ),
        // Batches that only expired students received. The cascade from `students` would leave them empty.
        sqlx::query!(
            "WITH expired AS (
                 SELECT id FROM students WHERE class_id = $1 AND archived_at < now() - make_interval(days => $2)
             )
             DELETE FROM award_batches AS batch
             WHERE id IN (SELECT batch_id FROM awards WHERE student_id IN (SELECT id FROM expired))
                 AND NOT EXISTS (
                     SELECT FROM awards WHERE batch_id = batch.id AND student_id NOT IN (SELECT id FROM expired)
                 )",
            class_id,
            RESTORE_PERIOD_DAYS,
        ),
        sqlx::query!(
            "DELETE FROM students WHERE class_id = $1 AND archived_at < now() - make_interval(days => $2)",
            class_id,
            RESTORE_PERIOD_DAYS,
        ),
        // Includes far future dates, which come from a device with a wrong clock.
        sqlx::query!(
            "DELETE FROM absences WHERE class_id = $1 AND abs(local_date - (now() AT TIME ZONE 'UTC')::date) >= $2",
            class_id,
            ABSENCE_RETENTION_DAYS,
        ),
        sqlx::query!(
            "UPDATE invitations SET status = 'expired' WHERE class_id = $1 AND status = 'pending' AND expires_at <= now()",
            class_id,
        ),
        sqlx::query!(
            "DELETE FROM invitations WHERE class_id = $1 AND expires_at < now() - make_interval(days => $2)",
            class_id,
            INVITATION_RETENTION_DAYS,
        ),
    ];
    let mut transaction = pool.begin().await?;
    lock_classroom(&mut transaction, class_id).await?;
    for query in queries {
        query.execute(&mut *transaction).await?;
    }
    increment_versions(&mut transaction, &[class_id]).await?;
    transaction.commit().await
}
