//! Local days as UTC instants.
//!
//! They are computed here and not by PostgreSQL, whose time zone database may lack older names
//! such as `Asia/Calcutta`. A query finds an award's day with `width_bucket(awarded_at, day_starts)`.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;

/// Consecutive days in one time zone.
pub struct Period {
    dates: Vec<NaiveDate>,
    pub day_starts: Vec<DateTime<Utc>>,
    pub start: DateTime<Utc>,
    /// Exclusive.
    pub end: DateTime<Utc>,
}

impl Period {
    /// Includes both dates. It is empty if `last_date` is before `first_date`.
    pub fn new(first_date: NaiveDate, last_date: NaiveDate, time_zone: Tz) -> Self {
        let dates: Vec<_> = first_date.iter_days().take_while(|date| *date <= last_date).collect();
        Self {
            day_starts: dates.iter().map(|date| get_day_start(*date, time_zone)).collect(),
            start: get_day_start(first_date, time_zone),
            end: get_day_start(last_date + TimeDelta::days(1), time_zone),
            dates,
        }
    }

    /// `day_number` is a result of `width_bucket`, which counts from 1.
    pub fn get_date(&self, day_number: i32) -> Option<NaiveDate> {
        self.dates.get(usize::try_from(day_number - 1).ok()?).copied()
    }
}

fn get_day_start(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let mut local_time = date.and_time(NaiveTime::MIN);
    loop {
        match local_time.and_local_timezone(time_zone).earliest() {
            Some(start) => return start.to_utc(),
            // Daylight saving time skips midnight in some zones, such as America/Santiago.
            None => local_time += TimeDelta::minutes(15),
        }
    }
}
