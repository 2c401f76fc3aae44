use std::{num::NonZero, sync::Arc, thread::available_parallelism};

use anyhow::Context;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use tokio::{
    sync::{OwnedSemaphorePermit, Semaphore},
    task::spawn_blocking,
};
use unicode_segmentation::UnicodeSegmentation;

const MIN_PASSWORD_LENGTH: usize = 8;
/// bcrypt reads 72 bytes, including a terminating NUL.
const MAX_PASSWORD_BYTES: usize = 71;

/// A password that may be stored.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct NewPassword(SecretString);

impl TryFrom<String> for NewPassword {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        if value.len() > MAX_PASSWORD_BYTES || value.graphemes(true).count() < MIN_PASSWORD_LENGTH {
            return Err(format!(
                "password must have at least {MIN_PASSWORD_LENGTH} characters and at most {MAX_PASSWORD_BYTES} bytes"
            ));
        }
        if value.contains('\0') {
            return Err("password must not contain NUL".to_owned());
        }
        Ok(Self(value.into()))
    }
}

/// Runs bcrypt on at most half of the cores, so that sign-ins never delay awards.
pub struct PasswordHasher {
    cost: u32,
    permits: Arc<Semaphore>,
}

/// The right to compute one hash. It is held until bcrypt returns, even if the request is cancelled.
pub struct HashPermit {
    cost: u32,
    permit: OwnedSemaphorePermit,
}

impl PasswordHasher {
    pub fn new(cost: u32) -> Self {
        let core_count = available_parallelism().map_or(1, NonZero::get);
        Self { cost, permits: Arc::new(Semaphore::new(core_count.div_ceil(2))) }
    }

    pub async fn acquire_permit(&self) -> anyhow::Result<HashPermit> {
        let permit = self.permits.clone().acquire_owned().await?;
        Ok(HashPermit { cost: self.cost, permit })
    }

    pub async fn hash_password(&self, password: NewPassword) -> anyhow::Result<String> {
        let permit = self.acquire_permit().await?;
        permit.run_bcrypt(move |cost| bcrypt::non_truncating_hash(password.0.expose_secret(), cost)).await
    }
}

impl HashPermit {
    /// Without a `password_hash` this still computes a hash, so timing does not reveal unknown emails.
    pub async fn verify_password(self, password: SecretString, password_hash: Option<String>) -> anyhow::Result<bool> {
        if password.expose_secret().len() > MAX_PASSWORD_BYTES {
            return Ok(false);
        }
        self.run_bcrypt(move |cost| match password_hash {
            Some(hash) => bcrypt::non_truncating_verify(password.expose_secret(), &hash),
            None => bcrypt::non_truncating_hash(password.expose_secret(), cost).map(|_| false),
        })
        .await
    }

    async fn run_bcrypt<T: Send + 'static>(
        self,
        compute: impl FnOnce(u32) -> bcrypt::BcryptResult<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let Self { cost, permit } = self;
        let task = spawn_blocking(move || {
            let result = compute(cost);
            drop(permit);
            result
        });
        task.await?.context("bcrypt failed")
    }
}
