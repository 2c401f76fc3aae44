//! Fixed-window attempt counters. They are in PostgreSQL, so all instances share them.

use sqlx::PgExecutor;

use crate::{
    error::{ApiResult, ErrorCode},
    secrets::hash_secret,
};

pub struct Throttle {
    name: &'static str,
    max_attempts: i32,
    window_minutes: i32,
}

/// Counts per email and client address, so that a stranger's guesses exhaust only the stranger's attempts.
pub const SIGN_IN_FROM_ADDRESS: Throttle =
    Throttle { name: "sign-in from one address", max_attempts: 10, window_minutes: 5 };
/// Counts per email, which bounds guesses that come from many addresses.
pub const SIGN_IN: Throttle = Throttle { name: "sign-in", max_attempts: 50, window_minutes: 5 };
pub const PASSWORD_CONFIRMATION: Throttle =
    Throttle { name: "password confirmation", max_attempts: 10, window_minutes: 15 };
pub const RESET_MAIL: Throttle = Throttle { name: "reset mail", max_attempts: 5, window_minutes: 15 };
pub const INVITATION_MAIL: Throttle = Throttle { name: "invitation mail", max_attempts: 30, window_minutes: 60 };
pub const INVITATION_CODE: Throttle = Throttle { name: "invitation code", max_attempts: 10, window_minutes: 15 };

impl Throttle {
    /// Counts an attempt before it is made, so that concurrent attempts cannot exceed the limit.
    pub async fn count_attempt(&self, executor: impl PgExecutor<'_>, subject: &str) -> ApiResult<()> {
        let attempt_count = sqlx::query_scalar!(
            "INSERT INTO throttle_counters AS counter (key_hash, attempt_count, window_ends_at)
             VALUES ($1, 1, now() + make_interval(mins => $2))
             ON CONFLICT (key_hash) DO UPDATE SET
                 attempt_count = CASE WHEN counter.window_ends_at > now()
                                      THEN counter.attempt_count + 1 ELSE 1 END,
                 window_ends_at = CASE WHEN counter.window_ends_at > now()
                                       THEN counter.window_ends_at ELSE excluded.window_ends_at END
             RETURNING attempt_count",
            self.build_key_hash(subject),
            self.window_minutes,
        )
        .fetch_one(executor)
        .await?;

        if attempt_count > self.max_attempts {
            let Self { name, max_attempts, window_minutes } = self;
            return Err(ErrorCode::TooManyAttempts
                .with_message(format!("{name} allows {max_attempts} attempts in {window_minutes} minutes")));
        }
        Ok(())
    }

    /// Uncounts one attempt that succeeded. Earlier failures stay counted.
    pub async fn refund_attempt(&self, executor: impl PgExecutor<'_>, subject: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE throttle_counters SET attempt_count = attempt_count - 1 WHERE key_hash = $1",
            self.build_key_hash(subject),
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    pub async fn clear_attempts(&self, executor: impl PgExecutor<'_>, subject: &str) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM throttle_counters WHERE key_hash = $1", self.build_key_hash(subject))
            .execute(executor)
            .await?;
        Ok(())
    }

    fn build_key_hash(&self, subject: &str) -> Vec<u8> {
        hash_secret(&format!("{}:{subject}", self.name))
    }
}
