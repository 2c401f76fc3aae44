use std::ops::Deref;

use serde::{Deserialize, Serialize};

const MAX_IDENTIFIER_BYTES: usize = 50;
const CREATURES: [&str; 24] = [
    "badger", "bat", "bear", "beaver", "bee", "deer", "duck", "fox", "frog", "hedgehog", "ladybird", "lynx", "mole",
    "moose", "mouse", "otter", "owl", "rabbit", "raccoon", "robin", "snail", "squirrel", "turtle", "wolf",
];

/// The name of an icon or a sound in the app's catalogues.
#[derive(Debug, Deserialize, Serialize)]
#[serde(try_from = "String")]
pub struct Identifier(String);

impl TryFrom<String> for Identifier {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        let is_allowed = |byte: u8| byte.is_ascii_alphanumeric() || byte == b'-' || byte == b'_';
        if !(1..=MAX_IDENTIFIER_BYTES).contains(&value.len()) || !value.bytes().all(is_allowed) {
            return Err(format!("an identifier must have 1 to {MAX_IDENTIFIER_BYTES} letters, digits, - or _"));
        }
        Ok(Self(value))
    }
}

impl Deref for Identifier {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

/// A creature and a circle colour, such as `fox-1`.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct AvatarId(String);

impl TryFrom<String> for AvatarId {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        match value.split_once('-') {
            Some((creature, "1" | "2" | "3" | "4" | "5" | "6")) if CREATURES.contains(&creature) => Ok(Self(value)),
            _ => Err("avatarId must be a creature and a colour from 1 to 6, such as fox-1"),
        }
    }
}

impl Deref for AvatarId {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}
