//! Every route and operation, as each kind of caller.

use std::collections::BTreeSet;

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ApiClient, PASSWORD, TestClassroom, TestServer, TestTeacher, add_client_id};

#[derive(Clone, Copy, Debug)]
enum Caller {
    Owner,
    Coteacher,
    RemovedCoteacher,
    Stranger,
    SignedOut,
}

const CALLERS: [Caller; 5] =
    [Caller::Owner, Caller::Coteacher, Caller::RemovedCoteacher, Caller::Stranger, Caller::SignedOut];

const FORBIDDEN: &str = "403 forbidden";
const NO_CLASS: &str = "404 class_not_found";
const NO_INVITATION: &str = "404 invitation_not_found";
const UNAUTHORIZED: &str = "401 unauthorized";

/// Each route's expected outcomes, in the order of `CALLERS`.
#[rustfmt::skip]
const ROUTE_OUTCOMES: &[(&str, [&str; 5])] = &[
    ("GET /classrooms/{id}/history", ["200", "200", NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("GET /classrooms/{id}/stats", ["200", "200", NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("GET /classrooms/{id}/reports", ["200", "200", NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("GET /classrooms/{id}/export", ["200", "200", NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("GET /classrooms/{id}/invitations", ["200", FORBIDDEN, NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("GET /display/{token}", ["200"; 5]),
    ("GET /health", ["200"; 5]),
    ("GET /sync", ["200", "200", "200", "200", UNAUTHORIZED]),
    ("POST /ops", ["200", "200", "200", "200", UNAUTHORIZED]),
    ("POST /classrooms/{id}/display-token", ["200", FORBIDDEN, NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("DELETE /classrooms/{id}/members/{teacherId}", ["204", FORBIDDEN, NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("POST /invitations", ["200", FORBIDDEN, NO_CLASS, NO_CLASS, UNAUTHORIZED]),
    ("POST /invitations/{id}/resend", ["200", FORBIDDEN, NO_INVITATION, NO_INVITATION, UNAUTHORIZED]),
    ("DELETE /invitations/{id}", ["204", FORBIDDEN, NO_INVITATION, NO_INVITATION, UNAUTHORIZED]),
    ("POST /invitations/accept", ["409 already_member", "409 already_member", "200", "200", UNAUTHORIZED]),
    ("PUT /billing/entitlement", [UNAUTHORIZED; 5]),
    ("POST /account/password", ["204", "204", "204", "204", UNAUTHORIZED]),
    ("DELETE /account", ["204", "204", "204", "204", UNAUTHORIZED]),
    ("POST /auth/logout", ["204", "204", "204", "204", UNAUTHORIZED]),
];

/// These ignore the Authorization header. Their own modules test the credentials that they take.
const ROUTES_WITHOUT_ROLES: [&str; 6] = [
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/forgot",
    "POST /auth/reset",
    "GET /events",
    "GET /display/{token}/events",
];
const OTHER_OPERATION_TYPES: [&str; 3] = ["create_classroom", "delete_classroom", "restore_classroom"];

struct Scenario {
    owner: TestTeacher,
    classroom: TestClassroom,
    caller: TestTeacher,
}

async fn create_scenario(server: &TestServer, caller_kind: Caller) -> Scenario {
    let owner = server.create_teacher().await;
    let classroom = TestClassroom::create(&owner).await;
    let mut caller = server.create_teacher().await;
    match caller_kind {
        Caller::Owner => caller = owner.with_instance(&server.client),
        Caller::Coteacher => classroom.add_coteacher(&owner, &caller).await,
        Caller::RemovedCoteacher => {
            classroom.add_coteacher(&owner, &caller).await;
            classroom.remove_member(&owner, &caller).await;
        }
        Caller::Stranger => {}
        Caller::SignedOut => caller.client = ApiClient::new(server.client.address),
    }
    Scenario { owner, classroom, caller }
}

async fn call_route(server: &TestServer, route: &str, caller_kind: Caller) -> String {
    let Scenario { owner, classroom, caller } = create_scenario(server, caller_kind).await;
    let other_coteacher = server.create_teacher().await;
    classroom.add_coteacher(&owner, &other_coteacher).await;
    let invitation = classroom.invite_teacher(&owner, "okafor@example.com").await.get_json();

    let (method, path) = route.split_once(' ').unwrap();
    let path = path
        .replace("/classrooms/{id}/", &classroom.build_path(""))
        .replace("/display/{token}", &classroom.get_display_path(&owner).await)
        .replace("{id}", invitation["id"].as_str().unwrap())
        .replace("{teacherId}", &other_coteacher.id);
    // One query and one body hold the fields of every route.
    let path = format!("{path}?to=2026-06-14&timeZone=UTC");
    let body = json!({
        "classId": classroom.id, "email": "lindqvist@example.com", "code": invitation["code"], "entitlement": "yearly",
        "password": PASSWORD, "currentPassword": PASSWORD, "newPassword": PASSWORD, "operations": [],
    });
    caller.client.send_json(method.parse::<Method>().unwrap(), &path, &body).await.get_outcome()
}

fn get_openapi() -> Value {
    serde_json::to_value(tallywood_server::build_openapi()).unwrap()
}

#[tokio::test]
async fn each_route_answers_each_caller_as_specified() {
    let server = TestServer::start().await;

    for (route, expected_outcomes) in ROUTE_OUTCOMES {
        for (caller, expected_outcome) in CALLERS.into_iter().zip(expected_outcomes) {
            assert_eq!(call_route(&server, route, caller).await, *expected_outcome, "{route} as {caller:?}");
        }
    }
}

#[test]
fn route_outcomes_cover_every_route() {
    let openapi = get_openapi();
    let documented_routes = openapi["paths"].as_object().unwrap().iter().flat_map(|(path, methods)| {
        methods.as_object().unwrap().keys().map(move |method| format!("{} {path}", method.to_uppercase()))
    });

    let tested_routes = ROUTE_OUTCOMES.iter().map(|(route, _)| *route).chain(ROUTES_WITHOUT_ROLES);

    assert_eq!(BTreeSet::from_iter(tested_routes.map(str::to_owned)), documented_routes.collect());
}

#[tokio::test]
async fn member_operations_apply_only_for_members() {
    let server = TestServer::start().await;

    for (caller_kind, expected_outcome) in
        CALLERS.into_iter().zip(["applied", "applied", "class_not_found", "class_not_found"])
    {
        let Scenario { classroom, caller, .. } = create_scenario(&server, caller_kind).await;
        let operations = classroom.build_member_operations();
        assert_eq!(
            caller.post_operations(&operations).await,
            vec![expected_outcome; operations.len()],
            "{caller_kind:?}"
        );
    }
}

#[tokio::test]
async fn only_the_owner_deletes_and_restores_a_class() {
    let server = TestServer::start().await;

    for (caller_kind, expected_outcome) in
        CALLERS.into_iter().zip(["applied", "forbidden", "class_not_found", "class_not_found"])
    {
        let Scenario { owner, classroom, caller } = create_scenario(&server, caller_kind).await;
        let deletion_outcome = caller.post_operation(classroom.build_operation("delete_classroom", json!({}))).await;
        owner.post_operation(classroom.build_operation("delete_classroom", json!({}))).await;
        let restoration_outcome =
            caller.post_operation(classroom.build_operation("restore_classroom", json!({}))).await;
        assert_eq!([deletion_outcome, restoration_outcome], [expected_outcome; 2], "{caller_kind:?}");
    }
}

#[tokio::test]
async fn every_teacher_creates_classes_and_updates_only_themselves() {
    let server = TestServer::start().await;

    for caller_kind in [Caller::Coteacher, Caller::RemovedCoteacher, Caller::Stranger] {
        let Scenario { owner, caller, .. } = create_scenario(&server, caller_kind).await;
        let creation = json!({ "type": "create_classroom", "classId": Uuid::new_v4(), "name": "5A" });
        let rename = json!({ "type": "update_teacher", "teacherId": owner.id, "displayName": "Mr Okafor" });

        caller.apply_operations(&[creation, rename].map(add_client_id)).await;

        assert_eq!(owner.sync().await["teacher"]["displayName"], "Ms Rivera");
    }
}

#[tokio::test]
async fn reusing_a_class_id_gives_no_access_to_that_class() {
    let server = TestServer::start().await;
    let Scenario { classroom, caller, .. } = create_scenario(&server, Caller::Stranger).await;
    let operations = [
        classroom.build_operation("create_classroom", json!({ "name": "5A" })),
        classroom.build_award(&[classroom.ana_id], 1),
    ];

    assert_eq!(caller.post_operations(&operations).await, ["invalid_operation", "class_not_found"]);
    assert_eq!(caller.sync().await["classIds"], json!([]));
}

#[tokio::test]
async fn operation_tests_cover_every_class_operation() {
    let server = TestServer::start().await;
    let operations = TestClassroom::create(&server.create_teacher().await).await.build_member_operations();
    let openapi = get_openapi();

    let tested_types =
        operations.iter().map(|operation| operation["type"].as_str().unwrap()).chain(OTHER_OPERATION_TYPES);

    let variants = openapi["components"]["schemas"]["ClassroomChange"]["oneOf"].as_array().unwrap();
    assert_eq!(BTreeSet::from_iter(tested_types).len(), variants.len());
}
