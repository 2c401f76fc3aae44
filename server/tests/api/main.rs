//! API tests. Each runs a server on its own new database, beside the one at `DATABASE_URL`.

#![allow(clippy::unwrap_used)]

mod account;
mod auth;
mod awards;
mod bad_input;
mod billing;
mod concurrency;
mod display;
mod events;
mod export;
mod faults;
mod history;
mod invitations;
mod jobs;
mod limits;
mod logs;
mod members;
mod openapi;
mod operations;
mod password_reset;
mod roles;
mod sign_in_throttle;
mod startup;
mod stats;
mod support;
mod sync;
mod totals;
mod validation;
mod vectors;
mod web;
