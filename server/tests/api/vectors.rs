//! Runs the operation vectors that the app's `applyOperation` also runs, so the two cannot drift.

use std::fs;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::{Value, json};

use crate::support::{TestServer, add_client_id};

const VECTOR_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../test/operation-vectors");

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct VectorFile {
    setup_operations: Vec<Value>,
    vectors: Vec<Vector>,
}

#[derive(Deserialize)]
struct Vector {
    name: String,
    operations: Vec<Value>,
    expected: Value,
}

/// Objects match on the expected keys, arrays in length and order, and times as instants.
fn assert_subset(actual: &Value, expected: &Value, path: &str) {
    let parse_time = |value: &Value| value.as_str()?.parse::<DateTime<Utc>>().ok();
    match (actual, expected) {
        (Value::Object(actual), Value::Object(expected)) => {
            for (key, value) in expected {
                assert_subset(&actual[key], value, &format!("{path}.{key}"));
            }
        }
        (Value::Array(actual), Value::Array(expected)) => {
            assert_eq!(actual.len(), expected.len(), "{path}.length");
            for (index, value) in expected.iter().enumerate() {
                assert_subset(&actual[index], value, &format!("{path}[{index}]"));
            }
        }
        _ if parse_time(expected).is_some() => {
            assert_eq!(parse_time(actual), parse_time(expected), "{path}")
        }
        _ => assert_eq!(actual, expected, "{path}"),
    }
}

#[tokio::test]
async fn server_produces_the_snapshot_of_every_shared_vector() {
    let server = TestServer::start().await;
    let paths: Vec<_> = fs::read_dir(VECTOR_DIRECTORY).unwrap().map(|entry| entry.unwrap().path()).collect();
    assert!(!paths.is_empty());

    for path in paths.iter().filter(|path| path.extension().is_some_and(|extension| extension == "json")) {
        let file: VectorFile = serde_json::from_str(&fs::read_to_string(path).unwrap()).unwrap();
        for vector in file.vectors {
            // The vectors reuse ids.
            server.database.execute("DELETE FROM teachers").await;
            let teacher = server.create_teacher().await;
            let operations = [file.setup_operations.clone(), vector.operations].concat();

            teacher.apply_operations(&operations.into_iter().map(add_client_id).collect::<Vec<_>>()).await;

            let mut actual = teacher.sync().await;
            actual["classroom"] = json!(actual["classrooms"].get(0));
            let expected = vector.expected.to_string().replace("$teacherId", &teacher.id);
            assert_subset(&actual, &serde_json::from_str(&expected).unwrap(), &vector.name);
        }
    }
}
