mod classroom;
mod client;
mod database;
mod operations;
mod process;
mod server;
mod smtp;
mod socket;
mod teacher;

use std::time::Duration;

use serde_json::Value;
use tokio::time::{sleep, timeout};

pub use self::{
    classroom::{ClassroomFixture, TestClassroom},
    client::{ApiClient, ApiResponse},
    database::TestDatabase,
    operations::{add_client_id, format_hours_ago, with_fields},
    process::{ServerProcess, build_command},
    server::{BILLING_SECRET, TestServer},
    socket::TestSocket,
    teacher::{PASSWORD, TestTeacher},
};

/// Bounds every wait, so that a failing test ends. No passing test comes near it.
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(10);

pub async fn wait_for<T>(future: impl Future<Output = T>) -> T {
    timeout(WAIT_TIMEOUT, future).await.expect("WAIT_TIMEOUT elapsed")
}

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    wait_for(async {
        while !condition().await {
            sleep(POLL_INTERVAL).await;
        }
    })
    .await;
}

/// Returns the array of one field of each object in `array`.
pub fn get_field_values(array: &Value, field: &str) -> Value {
    array.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}
