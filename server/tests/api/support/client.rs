use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;

use super::WAIT_TIMEOUT;

#[derive(Clone)]
pub struct ApiClient {
    http: reqwest::Client,
    pub address: SocketAddr,
    pub token: Option<String>,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        let http = reqwest::Client::builder().no_proxy().timeout(WAIT_TIMEOUT).build().unwrap();
        Self { http, address, token: None }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: Some(token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn send_json(&self, method: Method, path: &str, body: &Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(method, path).json(body)).await
    }

    pub async fn send_text(&self, method: Method, path: &str, body: String) -> ApiResponse {
        ApiResponse::receive(self.build_request(method, path).header("content-type", "application/json").body(body))
            .await
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        self.send_json(Method::POST, path, &body).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        Self { status, headers, text: String::from_utf8(response.bytes().await.unwrap().into()).unwrap() }
    }

    /// Returns the body of a successful response.
    #[track_caller]
    pub fn get_json(&self) -> Value {
        assert_eq!(self.status, 200, "{}", self.text);
        serde_json::from_str(&self.text).unwrap()
    }

    /// Returns the status and any error code, such as `204` or `403 forbidden`.
    #[track_caller]
    pub fn get_outcome(&self) -> String {
        if self.status < 400 {
            return self.status.to_string();
        }
        let error: Value = serde_json::from_str(&self.text).expect("an error body is JSON");
        format!("{} {}", self.status, error["code"].as_str().unwrap())
    }

    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }
}
