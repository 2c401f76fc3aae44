//! Generated bad input gives an error envelope or a rejection, never a 5xx.

use proptest::{
    collection::{btree_map, vec},
    prelude::*,
    sample::{Index, select},
    test_runner::{Config, TestRunner},
};
use reqwest::Method;
use serde_json::{Value, json};
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
    runtime::Runtime,
};
use url::form_urlencoded::byte_serialize;
use uuid::Uuid;

use crate::support::{BILLING_SECRET, ClassroomFixture, PASSWORD, TestServer, add_client_id, wait_for};

#[rustfmt::skip]
const EDGE_CASE_STRINGS: &[&str] = &[
    "", " ", "\0", "a\0b@example.com", "\r\n", "%", "%00", "'; --", "\u{202e}", "\u{feff}", "😀", "-1", "NaN",
    "00000000-0000-0000-0000-000000000000", "00000000-0000-0000-0000-000000000000:99999999999999999999",
    "0000-01-01", "-262143-01-01", "+262142-12-31", "9999-12-31", "0001-01-01", "2026-02-30",
    "-262143-01-01T00:00:00Z", "+262142-12-31T23:59:59Z", "1970-01-01T00:00:00Z", "2016-12-31T23:59:60Z",
    "9223372036854775807_1", "-9223372036854775808_1", "8210266876799999_0", "-1_-1",
    "Pacific/Kiritimati", "Etc/GMT+12", "\"a b\"@example.com", "a@[127.0.0.1]", "ü@例え.example",
];

fn generate_string() -> impl Strategy<Value = String> {
    prop_oneof![3 => select(EDGE_CASE_STRINGS).prop_map(str::to_owned), 1 => "(?s).{0,80}", 1 => "[a-z]{3000}"]
}

fn generate_json() -> impl Strategy<Value = Value> {
    let scalar = prop_oneof![
        6 => generate_string().prop_map(Value::from),
        1 => select(vec![json!(null), json!(true), json!(0), json!(-1), json!(i32::MAX), json!(u64::MAX), json!(1e300)]),
        1 => any::<i64>().prop_map(Value::from),
    ];
    scalar.prop_recursive(2, 8, 3, |item| {
        prop_oneof![
            vec(item.clone(), 0..3).prop_map(Value::from),
            btree_map("[a-z]{1,5}", item, 0..3).prop_map(|map| json!(map))
        ]
    })
}

fn create_runner(cases: u32) -> TestRunner {
    TestRunner::new(Config { cases, failure_persistence: None, ..Config::default() })
}

fn replace_field(object: &Value, field: Index, value: &Value) -> Value {
    let mut object = object.clone();
    let mut fields: Vec<_> = object.as_object_mut().unwrap().values_mut().collect();
    **field.get_mut(&mut fields) = value.clone();
    object
}

fn encode_parameter(value: &Value) -> String {
    byte_serialize(value.as_str().map_or_else(|| value.to_string(), str::to_owned).as_bytes()).collect()
}

/// Returns each route with valid values for its parameters and body. `/auth/logout` has none.
fn build_valid_requests(fixture: &ClassroomFixture) -> Vec<(&'static str, Value)> {
    let (id, email) = (fixture.classroom.id, format!("{}@example.com", Uuid::new_v4()));
    let range = json!({ "id": id, "from": "2026-06-08", "to": "9999-12-31", "timeZone": "UTC", "studentId": fixture.classroom.ana_id });
    vec![
        (
            "POST /auth/signup",
            json!({ "email": email, "password": PASSWORD, "displayName": "Mr Okafor", "timeZone": "UTC" }),
        ),
        ("POST /auth/login", json!({ "email": email, "password": PASSWORD })),
        ("POST /auth/forgot", json!({ "email": email })),
        ("POST /auth/reset", json!({ "email": email, "code": "ABCDEFGH", "password": PASSWORD })),
        ("POST /account/password", json!({ "currentPassword": "wrong password", "newPassword": PASSWORD })),
        ("DELETE /account", json!({ "password": "wrong password" })),
        ("POST /ops", json!({ "operations": [] })),
        ("GET /sync", json!({ "since": "" })),
        ("GET /events", json!({ "token": "" })),
        ("GET /health", json!({ "unused": "" })),
        ("GET /classrooms/{id}/history", json!({ "id": id, "cursor": "", "studentId": "" })),
        ("GET /classrooms/{id}/stats", range.clone()),
        ("GET /classrooms/{id}/reports", range),
        ("GET /classrooms/{id}/export", json!({ "id": id, "timeZone": "UTC" })),
        ("GET /classrooms/{id}/invitations", json!({ "id": id })),
        ("POST /classrooms/{id}/display-token", json!({ "id": id })),
        ("DELETE /classrooms/{id}/members/{teacherId}", json!({ "id": id, "teacherId": Uuid::new_v4() })),
        ("POST /invitations", json!({ "classId": id, "email": email })),
        ("POST /invitations/accept", json!({ "code": "ABCDEFGH" })),
        ("POST /invitations/{id}/resend", json!({ "id": id })),
        ("DELETE /invitations/{id}", json!({ "id": id })),
        ("GET /display/{token}", json!({ "token": "" })),
        ("GET /display/{token}/events", json!({ "token": "" })),
        ("PUT /billing/entitlement", json!({ "email": email, "entitlement": "yearly" })),
    ]
}

/// Sends `fields` as path parameters, and also as the query of a GET or the body of any other method.
async fn send_fields(fixture: &ClassroomFixture, route: &str, fields: &Value) -> String {
    let (method, template) = route.split_once(' ').unwrap();
    let mut path = format!("{template}?");
    for (name, value) in fields.as_object().unwrap() {
        path = path.replace(&format!("{{{name}}}"), &encode_parameter(value));
        if method == "GET" {
            path += &format!("{name}={}&", encode_parameter(value));
        }
    }
    let client =
        if method == "PUT" { &fixture.server.client.with_token(BILLING_SECRET) } else { &fixture.owner.client };
    let response = if method == "GET" {
        client.get(&path).await
    } else {
        client.send_json(method.parse().unwrap(), &path, fields).await
    };
    response.get_outcome()
}

#[test]
fn bad_value_in_any_field_of_any_route_never_gives_a_5xx() {
    let runtime = Runtime::new().unwrap();
    let fixture = runtime.block_on(ClassroomFixture::create());
    runtime.block_on(fixture.owner.apply_operations(&fixture.classroom.build_member_operations()));

    let result = create_runner(200).run(&(any::<Index>(), generate_json()), |(field, value)| {
        runtime.block_on(async {
            fixture.server.database.execute("DELETE FROM throttle_counters; DELETE FROM invitations").await;
            for (route, fields) in build_valid_requests(&fixture) {
                let outcome = send_fields(&fixture, route, &replace_field(&fields, field, &value)).await;
                prop_assert!(!outcome.starts_with('5'), "{route}: {outcome}");
            }
            Ok(())
        })
    });

    result.unwrap();
}

#[test]
fn bad_value_in_any_field_of_any_operation_gets_a_result_and_keeps_the_class_readable() {
    let runtime = Runtime::new().unwrap();
    let fixture = runtime.block_on(ClassroomFixture::create());

    let result = create_runner(150).run(&(any::<Index>(), generate_json()), |(field, value)| {
        let mut operations = fixture.classroom.build_member_operations();
        operations.push(add_client_id(
            json!({ "type": "update_teacher", "displayName": "A", "timeZone": "UTC", "soundPrefs": {} }),
        ));
        let operations: Vec<_> = operations.iter().map(|operation| replace_field(operation, field, &value)).collect();
        runtime.block_on(async {
            prop_assert_eq!(fixture.owner.post_operations(&operations).await.len(), operations.len());
            prop_assert_eq!(fixture.owner.client.get("/sync").await.status, 200);
            prop_assert_eq!(fixture.get_resource("stats?to=9999-12-31&timeZone=Etc/GMT%2B12").await.status, 200);
            Ok(())
        })
    });

    result.unwrap();
}

#[tokio::test]
async fn body_that_is_not_a_json_object_is_an_invalid_request() {
    let fixture = ClassroomFixture::create().await;

    for body in ["", "{", "null", "<html>", r#"{"email": "\ud83d"}"#, &"[".repeat(100_000)] {
        for path in ["/ops", "/auth/login", "/invitations"] {
            let response = fixture.owner.client.send_text(Method::POST, path, body.to_owned()).await;
            assert_eq!(response.get_outcome(), "400 invalid_request");
        }
    }
}

#[tokio::test]
async fn deeply_nested_operation_is_rejected() {
    let fixture = ClassroomFixture::create().await;
    let body = format!(r#"{{"operations": [{{"goal": {}{}}}]}}"#, "[".repeat(100_000), "]".repeat(100_000));

    let response = fixture.owner.client.send_text(Method::POST, "/ops", body).await;

    assert_eq!(response.get_json()["results"][0]["code"], "invalid_operation");
}

#[tokio::test]
async fn gigabyte_body_is_refused_after_its_first_megabyte() {
    let server = TestServer::start().await;
    let mut stream = TcpStream::connect(server.client.address).await.unwrap();
    let head = "POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 1000000000\r\n\r\n";

    stream.write_all((head.to_owned() + &" ".repeat(1024 * 1024 + 1)).as_bytes()).await.unwrap();

    let mut status_line = [0; 12];
    wait_for(stream.read_exact(&mut status_line)).await.unwrap();
    assert_eq!(&status_line, b"HTTP/1.1 413");
}

#[tokio::test]
async fn unknown_path_and_method_use_the_error_envelope() {
    let server = TestServer::start().await;

    assert_eq!(server.client.get("/unknown").await.get_outcome(), "404 not_found");
    assert_eq!(server.client.get("/ops").await.get_outcome(), "405 method_not_allowed");
}
