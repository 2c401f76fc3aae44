/** `npm run test:server`: runs `cargo test`. Each test creates its own database beside the one named here. */
import { spawnSync } from 'node:child_process';

import { createDatabase, getDatabaseUrl } from '../dev/database';
import { SERVER_MANIFEST_ARGUMENTS } from './buildServer';

async function testServer(): Promise<void> {
  const databaseUrl = getDatabaseUrl('test');
  await createDatabase(databaseUrl);
  const { status } = spawnSync('cargo', ['test', '--locked', ...SERVER_MANIFEST_ARGUMENTS, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  process.exitCode = status ?? 1;
}

void testServer();
