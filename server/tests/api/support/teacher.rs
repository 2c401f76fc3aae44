use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ApiClient, ApiResponse};

pub const PASSWORD: &str = "correct horse";

pub struct TestTeacher {
    /// Signed in as this teacher.
    pub client: ApiClient,
    pub id: String,
    pub email: String,
}

impl TestTeacher {
    pub async fn sign_up(client: &ApiClient) -> Self {
        let email = format!("{}@example.com", Uuid::new_v4());
        let body =
            json!({ "email": email, "password": PASSWORD, "displayName": "Ms Rivera", "timeZone": "Europe/London" });
        let client = client.with_token(client.post("/auth/signup", body).await.get_json()["token"].as_str().unwrap());
        let id = client.get("/sync").await.get_json()["teacher"]["id"].as_str().unwrap().to_owned();
        Self { client, id, email }
    }

    pub async fn sign_in(&self, password: &str) -> ApiResponse {
        self.client.post("/auth/login", json!({ "email": self.email, "password": password })).await
    }

    /// Returns a client with a session of its own.
    pub async fn add_device(&self) -> ApiClient {
        self.client.with_token(self.sign_in(PASSWORD).await.get_json()["token"].as_str().unwrap())
    }

    /// Returns this teacher's session on another server instance.
    pub fn with_instance(&self, instance: &ApiClient) -> Self {
        let client = instance.with_token(self.client.token.as_ref().unwrap());
        Self { client, id: self.id.clone(), email: self.email.clone() }
    }

    pub async fn sync(&self) -> Value {
        self.client.get("/sync").await.get_json()
    }

    /// Returns for each operation `applied`, its rejection code, or `limit_exceeded <limitName>`.
    pub async fn post_operations(&self, operations: &[Value]) -> Vec<String> {
        let response = self.client.post("/ops", json!({ "operations": operations })).await.get_json();
        let describe_result = |result: &Value| match (result["code"].as_str(), result["limitName"].as_str()) {
            (Some(code), Some(limit_name)) => format!("{code} {limit_name}"),
            (Some(code), None) => code.to_owned(),
            (None, _) => result["status"].as_str().unwrap().to_owned(),
        };
        response["results"].as_array().unwrap().iter().map(describe_result).collect()
    }

    pub async fn post_operation(&self, operation: Value) -> String {
        self.post_operations(&[operation]).await.remove(0)
    }

    /// Posts operations that must all be applied.
    pub async fn apply_operations(&self, operations: &[Value]) {
        for chunk in operations.chunks(200) {
            assert_eq!(self.post_operations(chunk).await, vec!["applied"; chunk.len()]);
        }
    }

    pub async fn accept_invitation(&self, code: &Value) -> ApiResponse {
        self.client.post("/invitations/accept", json!({ "code": code })).await
    }

    pub async fn delete_account(&self, password: &str) -> ApiResponse {
        self.client.send_json(Method::DELETE, "/account", &json!({ "password": password })).await
    }
}
