//! axum's extractors, wrapped so that their rejections use the API's error envelope.

use std::{fmt::Display, str::FromStr};

use axum::{
    extract::{
        FromRequest, FromRequestParts,
        rejection::{JsonRejection, PathRejection, QueryRejection},
        ws::rejection::WebSocketUpgradeRejection,
    },
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::{Deserializer, Serialize};
use serde_with::{DeserializeAs, NoneAsEmptyString};

use crate::{
    error::{ApiError, ErrorCode},
    limits::MAX_REQUEST_BYTES,
};

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return ErrorCode::PayloadTooLarge
                .with_message(format!("the request body exceeds {MAX_REQUEST_BYTES} bytes (1 MB)"));
        }
        ErrorCode::InvalidRequest.with_message(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        ErrorCode::InvalidRequest.with_message(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        ErrorCode::InvalidRequest.with_message(rejection.body_text())
    }
}

impl From<WebSocketUpgradeRejection> for ApiError {
    fn from(rejection: WebSocketUpgradeRejection) -> Self {
        ErrorCode::InvalidRequest.with_message(rejection.body_text())
    }
}

/// Deserializes an optional query parameter. An empty one, as in `?cursor=`, is absent.
pub fn parse_optional_parameter<'de, D: Deserializer<'de>, T: FromStr<Err: Display>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    NoneAsEmptyString::deserialize_as(deserializer)
}
