use std::{fmt, str::FromStr};

use chrono::{DateTime, Utc};

/// An entry's position in a class's history, written as `<milliseconds>_<history_order>`.
#[derive(Clone, Copy, Eq, Ord, PartialEq, PartialOrd)]
pub struct Cursor {
    pub time: DateTime<Utc>,
    pub history_order: i64,
}

impl Cursor {
    /// A position after every entry.
    pub const END: Self = Self { time: DateTime::<Utc>::MAX_UTC, history_order: i64::MAX };

    fn parse(text: &str) -> Option<Self> {
        let (milliseconds, history_order) = text.split_once('_')?;
        let time = DateTime::from_timestamp_millis(milliseconds.parse().ok()?)?;
        (time >= DateTime::UNIX_EPOCH).then_some(Self { time, history_order: history_order.parse().ok()? })
    }
}

impl FromStr for Cursor {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        Self::parse(text).ok_or("cursor must be the nextCursor of a history page")
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{}_{}", self.time.timestamp_millis(), self.history_order)
    }
}
