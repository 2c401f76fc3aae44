use std::ops::Deref;

use serde::Deserialize;

pub type Points = BoundedInteger<1, 10>;
pub type Cost = BoundedInteger<1, 999>;
pub type TargetPoints = BoundedInteger<1, 100_000>;
pub type Opacity = BoundedInteger<0, 100>;

/// An integer from `MIN` to `MAX`, inclusive.
#[derive(Deserialize)]
#[serde(try_from = "i32")]
pub struct BoundedInteger<const MIN: i32, const MAX: i32>(i32);

impl<const MIN: i32, const MAX: i32> TryFrom<i32> for BoundedInteger<MIN, MAX> {
    type Error = String;

    fn try_from(value: i32) -> Result<Self, String> {
        if !(MIN..=MAX).contains(&value) {
            return Err(format!("{value} is not between {MIN} and {MAX}"));
        }
        Ok(Self(value))
    }
}

impl<const MIN: i32, const MAX: i32> Deref for BoundedInteger<MIN, MAX> {
    type Target = i32;

    fn deref(&self) -> &i32 {
        &self.0
    }
}
