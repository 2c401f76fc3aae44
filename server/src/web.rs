//! Serves the web app and the display page from `WEB_DIRECTORY`.

use std::path::Path;

use axum::{
    Router,
    extract::Request,
    handler::HandlerWithoutStateExt,
    http::{HeaderValue, header},
    middleware::{self, Next},
    response::{IntoResponse, Response},
    routing::{MethodRouter, get_service},
};
use tower_http::services::{ServeDir, ServeFile};

use crate::{router::reject_path, state::AppState};

/// The app's screens. Any other path that is not a file is a 404, never the app's HTML.
const APP_PATHS: &[&str] =
    &["/", "/sign-in", "/sign-up", "/forgot-password", "/reset-password", "/all-classrooms", "/plans", "/privacy"];
/// Screens that also have screens below them.
const APP_PATH_PREFIXES: &[&str] = &["/invite", "/classes", "/tools", "/settings"];
/// `ServeDir` answers 500 for a name that is too long for the file system.
const MAX_PATH_BYTES: usize = 255;
/// iOS expects JSON at this path, but the name has no extension from which `ServeDir` could tell.
const APPLE_ASSOCIATION_PATH: &str = "/.well-known/apple-app-site-association";
const HASHED_FILE_PREFIXES: &[&str] = &["/_expo/static/", "/assets/"];

/// react-native-web writes inline styles, and printing inlines its fonts and images as `data:` URLs.
const APP_POLICY: &str = "default-src 'self'; style-src 'self' 'unsafe-inline'; \
    img-src 'self' data: blob:; font-src 'self' data:; media-src 'self' data: blob:; \
    connect-src 'self' data: blob:; object-src 'none'; base-uri 'none'; form-action 'self'; \
    frame-ancestors 'none'";
/// Has no `frame-ancestors`, because any classroom display tool may embed the page.
const DISPLAY_POLICY: &str = "default-src 'self'; style-src 'self' 'unsafe-inline'; \
    img-src 'self' data:; font-src 'self' data:; object-src 'none'; base-uri 'none'; \
    form-action 'none'";

pub fn build_web_router(directory: &Path) -> Router<AppState> {
    let app_page = serve_page(&directory.join("index.html"));
    let display_page = serve_page(&directory.join("display-page/index.html"));
    let files = ServeDir::new(directory)
        .precompressed_br()
        .precompressed_gzip()
        .append_index_html_on_directories(false)
        .call_fallback_on_method_not_allowed(true)
        .fallback(reject_path.into_service());

    let mut router = Router::new().route("/live/{token}", display_page);
    for path in APP_PATHS {
        router = router.route(path, app_page.clone());
    }
    for prefix in APP_PATH_PREFIXES {
        for suffix in ["", "/", "/{*screen}"] {
            router = router.route(&format!("{prefix}{suffix}"), app_page.clone());
        }
    }
    router.fallback_service(files).layer(middleware::from_fn(apply_file_policy))
}

fn serve_page(path: &Path) -> MethodRouter<AppState> {
    get_service(ServeFile::new(path).precompressed_br().precompressed_gzip())
}

async fn apply_file_policy(request: Request, next: Next) -> Response {
    let path = request.uri().path();
    if path.len() > MAX_PATH_BYTES {
        return reject_path().await.into_response();
    }
    let policy = if path.starts_with("/live/") { DISPLAY_POLICY } else { APP_POLICY };
    let is_hashed = HASHED_FILE_PREFIXES.iter().any(|prefix| path.starts_with(prefix));
    let cache_control = if is_hashed { "public, max-age=31536000, immutable" } else { "no-cache" };
    let is_apple_association = path == APPLE_ASSOCIATION_PATH;

    let mut response = next.run(request).await;
    if response.status().as_u16() < 400 {
        let headers = response.headers_mut();
        headers.insert(header::CONTENT_SECURITY_POLICY, HeaderValue::from_static(policy));
        headers.insert(header::CACHE_CONTROL, HeaderValue::from_static(cache_control));
        if is_apple_association {
            headers.insert(header::CONTENT_TYPE, HeaderValue::from_static("application/json"));
        }
    }
    response
}
