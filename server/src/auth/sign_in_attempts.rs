//! Throttles guesses at a password, without letting one stranger lock its teacher out.

use std::{convert::Infallible, net::IpAddr};

use axum::{extract::FromRequestParts, http::request::Parts};
use sqlx::PgPool;

use crate::{error::ApiResult, state::AppState, throttle, values::Email};

/// The last entry of `X-Forwarded-For`, which the nearest proxy wrote. Clients without one share `None`.
///
/// A client that can forge the header is still held to `throttle::SIGN_IN`.
pub struct ClientAddress(Option<IpAddr>);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &AppState) -> Result<Self, Infallible> {
        let header = parts.headers.get_all("x-forwarded-for").iter().next_back();
        Ok(Self(header.and_then(|header| header.to_str().ok()?.rsplit(',').next()?.trim().parse().ok())))
    }
}

impl ClientAddress {
    fn build_subject(&self, email: &str) -> String {
        match self.0.map(|address| address.to_canonical()) {
            Some(IpAddr::V4(address)) => format!("{email} {address}"),
            // One IPv6 subscriber has every address with the same first 64 bits.
            Some(IpAddr::V6(address)) => format!("{email} {:x}", address.to_bits() >> 64),
            None => email.to_owned(),
        }
    }
}

/// An attempt that is refused for its address does not count towards the email's total.
pub async fn count_sign_in_attempt(pool: &PgPool, email: &Email, address: &ClientAddress) -> ApiResult<()> {
    throttle::SIGN_IN_FROM_ADDRESS.count_attempt(pool, &address.build_subject(email)).await?;
    throttle::SIGN_IN.count_attempt(pool, email).await
}

pub async fn clear_sign_in_attempts(pool: &PgPool, email: &Email, address: &ClientAddress) -> sqlx::Result<()> {
    throttle::SIGN_IN_FROM_ADDRESS.clear_attempts(pool, &address.build_subject(email)).await?;
    throttle::SIGN_IN.clear_attempts(pool, email).await
}
