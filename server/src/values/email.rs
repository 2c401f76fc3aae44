use std::ops::Deref;

use lettre::Address;
use serde::Deserialize;

const MAX_EMAIL_BYTES: usize = 254;

/// A trimmed, lowercased email address.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct Email(Address);

impl TryFrom<String> for Email {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        let email = value.trim().to_lowercase();
        if email.len() > MAX_EMAIL_BYTES || email.contains(char::is_control) {
            return Err("email must have at most 254 bytes and no control characters");
        }
        email.parse().map(Self).map_err(|_| "email is not a valid address")
    }
}

impl Deref for Email {
    type Target = str;

    fn deref(&self) -> &str {
        self.0.as_ref()
    }
}
