use std::ops::Deref;

use serde::Deserialize;
use unicode_segmentation::UnicodeSegmentation;

/// Bounds a grapheme, which can otherwise hold any number of combining marks.
const MAX_GRAPHEME_BYTES: usize = 64;

pub type Nickname = Text<20>;
pub type BehaviourName = Text<30>;
/// The name of a class, group, reward, goal or teacher.
pub type Name = Text<40>;
pub type ToolListItem = Text<200>;

/// Trimmed text of 1 to `MAX_LENGTH` graphemes, without control characters.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct Text<const MAX_LENGTH: usize>(String);

impl<const MAX_LENGTH: usize> TryFrom<String> for Text<MAX_LENGTH> {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        if value.contains(char::is_control) {
            return Err("text must not contain control characters".to_owned());
        }
        let text = value.trim();
        if text.is_empty() || text.graphemes(true).nth(MAX_LENGTH).is_some() {
            return Err(format!("text must have 1 to {MAX_LENGTH} characters"));
        }
        if text.graphemes(true).any(|grapheme| grapheme.len() > MAX_GRAPHEME_BYTES) {
            return Err(format!("a character must have at most {MAX_GRAPHEME_BYTES} bytes"));
        }
        Ok(Self(text.to_owned()))
    }
}

impl<const MAX_LENGTH: usize> Deref for Text<MAX_LENGTH> {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}
