//! Random tokens and codes. `rand::rng()` is a cryptographically secure generator.

use rand::distr::{Alphanumeric, SampleString};
use sha2::{Digest, Sha256};

/// Omits 0, 1, I, L and O, which are misread as one another.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 8;
/// 43 alphanumeric characters hold 256 bits.
const SESSION_TOKEN_LENGTH: usize = 43;
const DISPLAY_TOKEN_LENGTH: usize = 32;

pub fn generate_session_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), SESSION_TOKEN_LENGTH)
}

pub fn generate_display_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), DISPLAY_TOKEN_LENGTH)
}

/// Generates an invitation code or a reset code.
pub fn generate_code() -> String {
    (0..CODE_LENGTH).map(|_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())])).collect()
}

/// Uppercases a typed or pasted code and removes its spaces and punctuation.
pub fn normalize_code(code: &str) -> String {
    code.to_ascii_uppercase().chars().filter(char::is_ascii_alphanumeric).collect()
}

pub fn hash_secret(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}
