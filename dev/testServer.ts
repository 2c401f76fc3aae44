import getPort from 'get-port';
import type { QueryResultRow } from 'pg';

import { DEBUG_SERVER_BINARY } from '../scripts/buildServer';
import { createDatabase, dropDatabase, getDatabaseUrl, queryDatabase } from './database';
import { startSmtpSink, type ReceivedMail } from './mail/smtpSink';
import { startServer, type ServerOptions } from './serverProcess';

export const WEB_DIRECTORY = 'build/web';

export interface TestServer {
  url: string;
  mail: ReceivedMail[];
  query: (sql: string, values?: unknown[]) => Promise<QueryResultRow[]>;
  /** Kills the process and starts another on the same port and database. */
  restart: () => Promise<void>;
  dispose: () => Promise<void>;
}

/** The real server on loopback, with a database and an SMTP sink of its own. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}): Promise<TestServer> {
  const port = await getPort({ host: '127.0.0.1' });
  const smtpPort = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = getDatabaseUrl(`e2e_${port}`);
  const options = {
    binaryPath: process.env.SERVER_BINARY ?? DEBUG_SERVER_BINARY,
    databaseUrl,
    listenAddress: `127.0.0.1:${port}`,
    publicUrl: url,
    smtpPort,
    webDirectory: WEB_DIRECTORY,
    ...overrides,
  };

  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
  const smtpSink = await startSmtpSink(smtpPort);
  let serverProcess = await startServer(options);

  return {
    url,
    mail: smtpSink.messages,
    query: (sql, values) => queryDatabase(databaseUrl, sql, values),
    async restart() {
      await serverProcess.stop('SIGKILL');
      serverProcess = await startServer(options);
    },
    async dispose() {
      await serverProcess.stop('SIGKILL');
      await smtpSink.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
