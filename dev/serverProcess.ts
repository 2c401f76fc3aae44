import { retry } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEV_BILLING_SECRET } from './settings';

export interface ServerOptions {
  binaryPath: string;
  databaseUrl: string;
  listenAddress: string;
  publicUrl: string;
  smtpPort: number;
  webDirectory: string;
  /** Further environment variables. */
  environment?: Record<string, string>;
}

export interface ServerProcess {
  pid: number | undefined;
  /** Resolves once the process has exited. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts the server with the development billing settings, and resolves once it is healthy. */
export async function startServer(options: ServerOptions): Promise<ServerProcess> {
  const child = spawn(options.binaryPath, {
    // The log goes to stderr, which keeps it out of the benchmark's tables.
    stdio: ['ignore', process.stderr.fd, process.stderr.fd],
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: options.listenAddress,
      PUBLIC_URL: options.publicUrl,
      SMTP_URL: `smtp://127.0.0.1:${options.smtpPort}`,
      MAIL_FROM: 'Tallywood <hello@tallywood.example>',
      WEB_DIRECTORY: options.webDirectory,
      BILLING_SECRET: DEV_BILLING_SECRET,
      CHECKOUT_URL: `${options.publicUrl}/checkout`,
      MONTHLY_PRICE: '£4.99',
      YEARLY_PRICE: '£39.99',
      ...options.environment,
    },
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  const healthUrl = `http://127.0.0.1:${options.listenAddress.split(':').at(-1)}/health`;
  const exitSignal = new AbortController();
  child.once('exit', () => exitSignal.abort());
  await retry(() => fetch(healthUrl), { retries: 600, delay: 100, signal: exitSignal.signal }).catch(() => {
    throw new Error(`${options.binaryPath} did not answer at ${healthUrl} (exit code ${child.exitCode})`);
  });

  return {
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
