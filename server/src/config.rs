use std::{fmt::Display, net::SocketAddr, num::NonZeroU32, path::PathBuf, str::FromStr, time::Duration};

use anyhow::{Context, Result, anyhow, ensure};
use lettre::message::Mailbox;
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;
use tracing::Level;
use url::Url;

use crate::billing::Checkout;

const DEFAULT_DATABASE_POOL_SIZE: u32 = 10;
/// Each step doubles the time for which 100 teachers who sign in together wait.
const PASSWORD_HASH_COST: u32 = 11;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const SOCKET_TIMEOUT: Duration = Duration::from_secs(20);
/// Every ten minutes.
const JOB_SCHEDULE: &str = "0 */10 * * * *";

/// Returns the value of the environment variable with the given name.
type GetVariable<'a> = &'a dyn Fn(&str) -> Option<String>;

pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub listen_address: SocketAddr,
    pub public_url: Url,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub web_directory: Option<PathBuf>,
    pub billing_secret: Option<SecretString>,
    pub checkout: Option<Checkout>,
    pub log_level: Level,
    pub password_hash_cost: u32,
    pub request_timeout: Duration,
    /// The time that a WebSocket client has to authenticate, answer a ping or accept a message.
    pub socket_timeout: Duration,
    /// When expired data is erased, as a cron expression whose first field is the second.
    pub job_schedule: &'static str,
}

impl Config {
    /// An error names the variable but never quotes its value, which may hold a password.
    pub fn from_variables(get_variable: GetVariable) -> Result<Self> {
        let pool_size = parse_optional::<NonZeroU32>(get_variable, "DATABASE_POOL_SIZE")?;
        Ok(Self {
            database: parse_database_url(get_variable)?,
            database_pool_size: pool_size.map_or(DEFAULT_DATABASE_POOL_SIZE, NonZeroU32::get),
            listen_address: parse_required(get_variable, "LISTEN_ADDRESS")?,
            public_url: parse_public_url(get_variable)?,
            smtp_url: parse_smtp_url(get_variable)?,
            mail_from: parse_required(get_variable, "MAIL_FROM")?,
            web_directory: parse_web_directory(get_variable)?,
            billing_secret: parse_optional::<String>(get_variable, "BILLING_SECRET")?.map(SecretString::from),
            checkout: parse_checkout(get_variable)?,
            log_level: parse_optional(get_variable, "LOG_LEVEL")?.unwrap_or(Level::INFO),
            password_hash_cost: PASSWORD_HASH_COST,
            request_timeout: REQUEST_TIMEOUT,
            socket_timeout: SOCKET_TIMEOUT,
            job_schedule: JOB_SCHEDULE,
        })
    }
}

/// An empty variable counts as unset.
fn parse_optional<T: FromStr<Err: Display>>(get_variable: GetVariable, name: &str) -> Result<Option<T>> {
    get_variable(name)
        .filter(|value| !value.trim().is_empty())
        .map(|value| value.trim().parse())
        .transpose()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

fn parse_required<T: FromStr<Err: Display>>(get_variable: GetVariable, name: &str) -> Result<T> {
    parse_optional(get_variable, name)?.with_context(|| format!("{name} is not set"))
}

fn parse_url(get_variable: GetVariable, name: &str, schemes: [&str; 2]) -> Result<Url> {
    let url: Url = parse_required(get_variable, name)?;
    let [first_scheme, second_scheme] = schemes;
    ensure!(schemes.contains(&url.scheme()), "{name} must start with {first_scheme}:// or {second_scheme}://");
    Ok(url)
}

fn parse_database_url(get_variable: GetVariable) -> Result<PgConnectOptions> {
    parse_url(get_variable, "DATABASE_URL", ["postgres", "postgresql"])?;
    parse_required(get_variable, "DATABASE_URL")
}

fn parse_public_url(get_variable: GetVariable) -> Result<Url> {
    let url = parse_url(get_variable, "PUBLIC_URL", ["http", "https"])?;
    ensure!(url.path() == "/" && url.query().is_none(), "PUBLIC_URL must be an origin, without a path or a query");
    Ok(url)
}

fn parse_smtp_url(get_variable: GetVariable) -> Result<Url> {
    let url = parse_url(get_variable, "SMTP_URL", ["smtp", "smtps"])?;
    let requires_tls =
        url.scheme() == "smtps" || url.query_pairs().any(|(name, value)| name == "tls" && value == "required");
    ensure!(
        url.password().is_none() || requires_tls,
        "SMTP_URL has a password, so it must start with smtps:// or end with ?tls=required"
    );
    Ok(url)
}

fn parse_web_directory(get_variable: GetVariable) -> Result<Option<PathBuf>> {
    let directory = parse_optional::<PathBuf>(get_variable, "WEB_DIRECTORY")?;
    ensure!(
        directory.as_ref().is_none_or(|path| path.join("index.html").is_file()),
        "WEB_DIRECTORY must be a directory that contains index.html"
    );
    Ok(directory)
}

fn parse_checkout(get_variable: GetVariable) -> Result<Option<Checkout>> {
    if parse_optional::<String>(get_variable, "CHECKOUT_URL")?.is_none() {
        return Ok(None);
    }
    Ok(Some(Checkout {
        url: parse_url(get_variable, "CHECKOUT_URL", ["http", "https"])?.into(),
        monthly_price: parse_required(get_variable, "MONTHLY_PRICE")?,
        yearly_price: parse_required(get_variable, "YEARLY_PRICE")?,
    }))
}
