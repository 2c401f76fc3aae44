use std::fs;

use reqwest::Method;
use tempfile::TempDir;

use crate::support::{ApiResponse, TestServer};

const BUNDLE_PATH: &str = "/_expo/static/js/entry-1a2b.js";

/// Each file's content is its own path.
async fn start_web_server() -> (TestServer, TempDir) {
    let root = TempDir::new().unwrap();
    let directory = root.path().join("web");
    let compressed_bundle_path = format!("{BUNDLE_PATH}.br");
    for path in ["/index.html", "/service-worker.js", "/display-page/index.html", BUNDLE_PATH, &compressed_bundle_path]
    {
        let file = directory.join(&path[1..]);
        fs::create_dir_all(file.parent().unwrap()).unwrap();
        fs::write(file, path).unwrap();
    }
    fs::write(root.path().join("private.txt"), "private").unwrap();
    (TestServer::start_with(|config| config.web_directory = Some(directory)).await, root)
}

#[tokio::test]
async fn app_paths_serve_the_app_page() {
    let (server, _root) = start_web_server().await;

    for path in
        ["/", "/sign-in", "/reset-password?code=A", "/invite", "/invite/ABCD2345", "/classes/1/stats", "/settings/"]
    {
        assert_eq!(server.client.get(path).await.text, "/index.html", "{path}");
    }
}

#[tokio::test]
async fn missing_file_or_route_is_a_404_and_is_not_cached() {
    let (server, _root) = start_web_server().await;

    for path in [
        "/_expo/static/js/old.js",
        "/classrooms/unknown",
        "/_expo",
        "/..%2Fprivate.txt",
        "/%00",
        "/index.html/x",
        &"/x".repeat(3000),
    ] {
        let response = server.client.get(path).await;
        assert_eq!(response.get_outcome(), "404 not_found", "{path}");
        assert_eq!(response.get_header("cache-control"), "no-store");
    }
}

#[tokio::test]
async fn only_hashed_files_are_cached_without_revalidation() {
    let (server, _root) = start_web_server().await;

    assert_eq!(server.client.get(BUNDLE_PATH).await.get_header("cache-control"), "public, max-age=31536000, immutable");
    for path in ["/", "/service-worker.js", "/live/token"] {
        assert_eq!(server.client.get(path).await.get_header("cache-control"), "no-cache", "{path}");
    }
}

#[tokio::test]
async fn precompressed_file_is_served_to_a_client_that_accepts_it() {
    let (server, _root) = start_web_server().await;

    let response = ApiResponse::receive(
        server.client.build_request(Method::GET, BUNDLE_PATH).header("accept-encoding", "gzip, br"),
    )
    .await;

    assert_eq!(response.get_header("content-encoding"), "br");
    assert_eq!(response.text, format!("{BUNDLE_PATH}.br"));
    assert!(response.headers.get_all("vary").iter().any(|value| value == "accept-encoding"));
}

#[tokio::test]
async fn only_the_display_page_may_be_framed() {
    let (server, _root) = start_web_server().await;

    let display_page = server.client.get("/live/token").await;

    assert_eq!(display_page.text, "/display-page/index.html");
    assert!(!display_page.get_header("content-security-policy").contains("frame-ancestors"));
    for path in ["/", "/index.html", "/health", "/live/token/..%2F..%2Findex.html", "/live/..%2Findex.html/"] {
        assert!(
            server.client.get(path).await.get_header("content-security-policy").contains("frame-ancestors 'none'"),
            "{path}"
        );
    }
}

#[tokio::test]
async fn preflight_lets_another_origin_send_a_bearer_token() {
    let server = TestServer::start().await;
    let request = server.client.build_request(Method::OPTIONS, "/ops");

    let response = ApiResponse::receive(
        request.header("origin", "http://localhost:8081").header("access-control-request-method", "POST"),
    )
    .await;

    assert_eq!(response.get_header("access-control-allow-origin"), "*");
    assert!(response.get_header("access-control-allow-headers").contains("authorization"));
}

#[tokio::test]
async fn app_link_association_files_are_served_as_json() {
    let (server, root) = start_web_server().await;
    let directory = root.path().join("web/.well-known");
    fs::create_dir(&directory).unwrap();

    for name in ["apple-app-site-association", "assetlinks.json"] {
        fs::write(directory.join(name), "{}").unwrap();
        let response = server.client.get(&format!("/.well-known/{name}")).await;
        assert_eq!([response.get_header("content-type"), &response.text], ["application/json", "{}"], "{name}");
    }
}
