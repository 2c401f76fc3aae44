//! Request values that are validated when they are deserialized.

mod email;
mod identifier;
mod integer;
mod text;
mod time;

pub use email::Email;
pub use identifier::{AvatarId, Identifier};
pub use integer::{Cost, Opacity, Points, TargetPoints};
pub use text::{BehaviourName, Name, Nickname, ToolListItem};
pub use time::{DeviceTime, LocalDate};
