use std::ops::Deref;

use chrono::{DateTime, Datelike, NaiveDate, SubsecRound, Utc};
use serde::Deserialize;

/// A time from a device's clock, in whole milliseconds. One in the future becomes the server's time.
#[derive(Deserialize)]
#[serde(try_from = "DateTime<Utc>")]
pub struct DeviceTime(DateTime<Utc>);

impl TryFrom<DateTime<Utc>> for DeviceTime {
    type Error = &'static str;

    fn try_from(time: DateTime<Utc>) -> Result<Self, Self::Error> {
        if time < DateTime::UNIX_EPOCH {
            return Err("a time must not be before 1970");
        }
        Ok(Self(time.min(Utc::now()).trunc_subsecs(3)))
    }
}

impl Deref for DeviceTime {
    type Target = DateTime<Utc>;

    fn deref(&self) -> &DateTime<Utc> {
        &self.0
    }
}

/// A calendar date in a teacher's time zone.
#[derive(Deserialize)]
#[serde(try_from = "NaiveDate")]
pub struct LocalDate(NaiveDate);

impl TryFrom<NaiveDate> for LocalDate {
    type Error = &'static str;

    fn try_from(date: NaiveDate) -> Result<Self, Self::Error> {
        if !(1..=9999).contains(&date.year()) {
            return Err("a date's year must be between 1 and 9999");
        }
        Ok(Self(date))
    }
}

impl Deref for LocalDate {
    type Target = NaiveDate;

    fn deref(&self) -> &NaiveDate {
        &self.0
    }
}
