use std::{
    cell::{Cell, RefCell},
    time::Duration,
};

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use tokio::{join, task::yield_now};

use crate::support::{
    ApiClient, ClassroomFixture, ServerProcess, TestClassroom, TestDatabase, TestSocket, TestTeacher, wait_for,
    wait_until,
};

const DEVICE_COUNT: usize = 6;
const FAULT_COUNT: usize = 3;
const AWARDS_BETWEEN_FAULTS: usize = 40;

/// Devices that each send one-point awards to Ana, and retry an award until it is acknowledged.
struct Load<'a> {
    classroom: &'a TestClassroom,
    client: RefCell<ApiClient>,
    acknowledged_count: Cell<usize>,
    is_stopped: Cell<bool>,
}

impl<'a> Load<'a> {
    fn new(owner: &TestTeacher, classroom: &'a TestClassroom) -> Self {
        Self { classroom, client: owner.client.clone().into(), acknowledged_count: 0.into(), is_stopped: false.into() }
    }

    /// Runs the devices while `cause_fault` is called `FAULT_COUNT` times.
    async fn run_with_faults(&self, mut cause_fault: impl AsyncFnMut()) {
        let cause_faults = async {
            for _ in 0..FAULT_COUNT {
                self.wait_for_more_awards().await;
                cause_fault().await;
            }
            self.wait_for_more_awards().await;
            self.is_stopped.set(true);
        };
        join!(join_all((0..DEVICE_COUNT).map(|_| self.run_device())), cause_faults);
    }

    async fn wait_for_more_awards(&self) {
        let expected_count = self.acknowledged_count.get() + AWARDS_BETWEEN_FAULTS;
        wait_until(async || self.acknowledged_count.get() >= expected_count).await;
    }

    async fn run_device(&self) {
        while !self.is_stopped.get() {
            let body = json!({ "operations": [self.classroom.build_award(&[self.classroom.ana_id], 1)] });
            let response = wait_for(self.send_until_answered(&body)).await;
            assert_eq!(response["results"][0]["status"], "applied");
            self.acknowledged_count.update(|count| count + 1);
        }
    }

    async fn send_until_answered(&self, body: &Value) -> Value {
        loop {
            let request = self.client.borrow().build_request(Method::POST, "/ops").json(body);
            match async { request.send().await?.error_for_status()?.json().await }.await {
                Ok(response) => return response,
                Err(error) => assert!(error.status().is_none_or(|status| status == 503), "{error}"),
            }
            yield_now().await;
        }
    }
}

#[tokio::test]
async fn acknowledged_awards_exist_exactly_once_after_sigkill_under_load() {
    let database = TestDatabase::create().await;
    let mut process = ServerProcess::start(&database.url).await;
    let owner = TestTeacher::sign_up(&process.client).await;
    let classroom = TestClassroom::create(&owner).await;
    let load = Load::new(&owner, &classroom);

    load.run_with_faults(async || {
        let replacement = ServerProcess::start(&database.url).await;
        std::mem::replace(&mut process, replacement).kill().await;
        load.client.replace(owner.with_instance(&process.client).client);
    })
    .await;

    let expected_count = load.acknowledged_count.get() as i64;
    assert_eq!(classroom.get_earned_points(&owner.with_instance(&process.client)).await, [expected_count, 0]);
    assert_eq!(database.count_rows("awards").await, expected_count);
}

#[tokio::test]
async fn acknowledged_awards_exist_exactly_once_after_database_connections_are_cut_under_load() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let load = Load::new(&owner, &classroom);

    load.run_with_faults(async || server.database.terminate_connections().await).await;

    let expected_count = load.acknowledged_count.get() as i64;
    assert_eq!(classroom.get_earned_points(&owner).await, [expected_count, 0]);
    assert_eq!(server.database.count_rows("awards").await, expected_count);
}

#[tokio::test]
async fn award_through_one_instance_reaches_devices_and_displays_on_another() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let remote_owner = owner.with_instance(&server.start_second_instance().await);
    let mut device = TestSocket::connect_to_events(&remote_owner.client).await;
    let mut display = classroom.connect_display(&remote_owner).await;

    owner.apply_operations(&[classroom.build_award(&[classroom.ana_id], 2)]).await;

    assert_eq!(device.receive_json().await, json!({ "type": "sync_required" }));
    assert_eq!(display.receive_json().await["students"][0]["earnedPoints"], 2);
}

#[tokio::test]
async fn open_sockets_resume_across_instances_after_database_connections_are_cut() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let remote_owner = owner.with_instance(&server.start_second_instance().await);
    let mut display = classroom.connect_display(&remote_owner).await;
    let load = Load::new(&owner, &classroom);

    load.run_with_faults(async || server.database.terminate_connections().await).await;

    let awarded_points = load.acknowledged_count.get();
    display.wait_for_json(|state| state["students"][0]["earnedPoints"] == awarded_points).await;
    owner.apply_operations(&[classroom.build_award(&[classroom.ben_id], 2)]).await;
    assert_eq!(display.receive_json().await["students"][1]["earnedPoints"], 2);
}

#[tokio::test]
async fn duplicate_sent_to_two_instances_at_once_awards_points_once() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let remote_owner = owner.with_instance(&server.start_second_instance().await);

    for _ in 0..20 {
        let operations = [classroom.build_award(&[classroom.ana_id], 1)];
        join!(owner.apply_operations(&operations), remote_owner.apply_operations(&operations));
    }

    assert_eq!(classroom.get_earned_points(&owner).await, [20, 0]);
}

#[tokio::test]
async fn award_that_timed_out_applies_once_when_it_is_repeated() {
    let ClassroomFixture { server, owner, classroom } = ClassroomFixture::create().await;
    let instance =
        server.start_second_instance_with(|config| config.request_timeout = Duration::from_millis(100)).await;
    let mut blocking_transaction = server.database.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM classrooms FOR UPDATE").execute(&mut *blocking_transaction).await.unwrap();
    let operations = [classroom.build_award(&[classroom.ana_id], 2)];
    let response = owner.with_instance(&instance).client.post("/ops", json!({ "operations": operations })).await;
    assert_eq!(response.get_outcome(), "503 service_unavailable");
    blocking_transaction.rollback().await.unwrap();

    owner.apply_operations(&operations).await;

    assert_eq!(classroom.get_earned_points(&owner).await, [2, 0]);
}
