use std::{env, thread};

use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool, postgres::PgPoolOptions};
use url::Url;
use uuid::Uuid;

/// An empty database with a random name, so that simultaneous test runs do not collide.
pub struct TestDatabase {
    name: String,
    pub url: String,
    pub pool: PgPool,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("tallywood_test_{}", Uuid::new_v4().simple());
        execute_on_base_database(format!("CREATE DATABASE {name}")).await.unwrap();
        let mut url = Url::parse(&get_base_url()).unwrap();
        url.set_path(&name);
        let pool = PgPoolOptions::new().max_connections(2).connect_lazy(url.as_str()).unwrap();
        Self { name, url: url.into(), pool }
    }

    pub async fn execute(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let sql = AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }

    /// Ends every connection to this database, and to no other.
    pub async fn terminate_connections(&self) {
        let sql = format!(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '{}' AND usename = current_user",
            self.name
        );
        execute_on_base_database(sql).await.unwrap();
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and a runtime cannot start on a thread that already runs one.
        let cleanup = thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build()?;
            runtime.block_on(execute_on_base_database(sql))
        });
        if let Err(error) = cleanup.join().unwrap() {
            eprintln!("cannot drop {}: {error}", self.name);
        }
    }
}

fn get_base_url() -> String {
    env::var("DATABASE_URL").expect("DATABASE_URL must name an existing database, for a role with CREATEDB")
}

async fn execute_on_base_database(sql: String) -> sqlx::Result<()> {
    let mut connection = PgConnection::connect(&get_base_url()).await?;
    sqlx::raw_sql(AssertSqlSafe(sql)).execute(&mut connection).await?;
    connection.close().await
}
