use std::time::Duration;

use axum::{
    Router,
    extract::{DefaultBodyLimit, MatchedPath, Request, State},
    http::{HeaderValue, header},
    middleware::{self, Next},
    response::Response,
};
use tokio::time::timeout;
use tower_http::{
    CompressionLevel,
    compression::{CompressionLayer, predicate::SizeAbove},
    cors::{Any, CorsLayer},
    set_header::SetResponseHeaderLayer,
    trace::TraceLayer,
};
use tracing::Span;
use utoipa::{
    Modify, OpenApi,
    openapi::security::{Http, HttpAuthScheme, SecurityScheme},
};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{
    account, auth, billing, display,
    error::{ApiError, ApiResult, ErrorCode, ErrorResponse},
    events, export, health, history, invitations,
    limits::MAX_REQUEST_BYTES,
    members, operations,
    state::AppState,
    stats, sync, web,
};

const PREFLIGHT_CACHE_DURATION: Duration = Duration::from_secs(24 * 60 * 60);
/// An unchanged `/sync` stays below this, so the poll costs no compression.
const MIN_COMPRESSED_BYTES: u64 = 4096;

#[derive(OpenApi)]
#[openapi(
    info(title = "Tallywood API", description = "Every error response has an `ErrorResponse` body."),
    components(schemas(ErrorResponse, events::ServerEvent)),
    modifiers(&BearerScheme),
    security(("bearer" = [])),
)]
struct ApiDocument;

struct BearerScheme;

impl Modify for BearerScheme {
    fn modify(&self, openapi: &mut utoipa::openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        openapi.components.get_or_insert_default().add_security_scheme("bearer", scheme);
        // utoipa fills in an empty license for a package that declares none.
        openapi.info.license = None;
    }
}

fn build_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(auth::sign_up))
        .routes(routes!(auth::sign_in))
        .routes(routes!(auth::sign_out))
        .routes(routes!(auth::reset::send_reset_code))
        .routes(routes!(auth::reset::reset_password))
        .routes(routes!(account::change_password))
        .routes(routes!(account::delete_account))
        .routes(routes!(operations::post_operations))
        .routes(routes!(sync::get_changes))
        .routes(routes!(events::open_event_socket))
        .routes(routes!(history::get_history))
        .routes(routes!(stats::get_stats))
        .routes(routes!(stats::reports::get_reports))
        .routes(routes!(export::export_history))
        .routes(routes!(members::remove_member))
        .routes(routes!(invitations::list_invitations))
        .routes(routes!(invitations::revoke_invitation))
        .routes(routes!(invitations::send::create_invitation))
        .routes(routes!(invitations::send::resend_invitation))
        .routes(routes!(invitations::accept::accept_invitation))
        .routes(routes!(display::regenerate_display_token))
        .routes(routes!(display::get_display))
        .routes(routes!(display::open_display_socket))
        .routes(routes!(billing::set_entitlement))
        .routes(routes!(health::get_health))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    build_api_routes().into_openapi()
}

pub fn build_router(state: AppState) -> Router {
    let compression =
        CompressionLayer::new().quality(CompressionLevel::Fastest).compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES));
    // Any origin is safe to allow: requests carry a bearer token, and no cookie is ever set.
    // Files need it too, for a display page in a sandboxed iframe, whose origin is opaque.
    let cors = CorsLayer::new()
        .allow_origin(Any)
        .allow_methods(Any)
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .max_age(PREFLIGHT_CACHE_DURATION);

    let api_router = Router::from(build_api_routes())
        .method_not_allowed_fallback(reject_method)
        .layer(DefaultBodyLimit::max(MAX_REQUEST_BYTES))
        .layer(middleware::from_fn_with_state(state.config.request_timeout, limit_duration))
        .layer(compression);
    let router = match &state.config.web_directory {
        Some(directory) => api_router.merge(web::build_web_router(directory)),
        None => api_router.fallback(reject_path),
    };
    router
        .layer(cors)
        .layer(set_default_header(header::CONTENT_SECURITY_POLICY, "default-src 'none'; frame-ancestors 'none'"))
        .layer(set_default_header(header::CACHE_CONTROL, "no-store"))
        .layer(set_default_header(header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .layer(set_default_header(header::REFERRER_POLICY, "no-referrer"))
        .layer(TraceLayer::new_for_http().make_span_with(create_request_span))
        .with_state(state)
}

fn set_default_header(name: header::HeaderName, value: &'static str) -> SetResponseHeaderLayer<HeaderValue> {
    SetResponseHeaderLayer::if_not_present(name, HeaderValue::from_static(value))
}

/// Records the route pattern, never the URI, which can hold a display token, a code or an email.
fn create_request_span(request: &Request) -> Span {
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

async fn limit_duration(State(request_timeout): State<Duration>, request: Request, next: Next) -> ApiResult<Response> {
    timeout(request_timeout, next.run(request))
        .await
        .map_err(|_| ErrorCode::ServiceUnavailable.with_message(format!("the request exceeded {request_timeout:?}")))
}

async fn reject_method() -> ApiError {
    ErrorCode::MethodNotAllowed.with_message("the route does not support this method")
}

pub async fn reject_path() -> ApiError {
    ErrorCode::NotFound.with_message("no route or file has this path")
}
