//! The Tallywood server: the HTTP API, live updates, and hosting of the web app.

mod account;
mod auth;
mod billing;
mod classrooms;
mod config;
mod database;
mod display;
mod error;
mod events;
mod export;
mod extract;
mod health;
mod history;
mod invitations;
mod jobs;
mod limits;
mod mail;
mod members;
mod operations;
mod rejection;
mod router;
mod secrets;
mod server;
mod state;
mod stats;
mod sync;
mod throttle;
mod values;
mod web;

pub use config::Config;
pub use jobs::erase_expired_data;
pub use router::build_openapi;
pub use server::Server;
