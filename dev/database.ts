import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tallywood';
const CONNECTION_TIMEOUT_MS = 10_000;

/** `DATABASE_URL`, or with `suffix` a sibling database on the same server. */
export function getDatabaseUrl(suffix?: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (suffix) url.pathname += `_${suffix}`;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message || error.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://user:password@host:5432/tallywood',
    );
  });
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function parseDatabaseUrl(databaseUrl: string): { databaseName: string; maintenanceUrl: string } {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  return { databaseName, maintenanceUrl: url.href };
}

/** Does nothing when the database exists. */
export async function createDatabase(databaseUrl: string): Promise<void> {
  const { databaseName, maintenanceUrl } = parseDatabaseUrl(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rows.length === 0) await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { databaseName, maintenanceUrl } = parseDatabaseUrl(databaseUrl);
  await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
