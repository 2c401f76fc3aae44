/** `npm run build`: writes dist/tallywood-server and dist/web/. */
import { copyFile, rm } from 'node:fs/promises';

import { buildServer, RELEASE_SERVER_BINARY } from './buildServer';
import { buildWeb, compressWebFiles } from './buildWeb';

async function buildRelease(): Promise<void> {
  await rm('dist', { recursive: true, force: true });
  await buildWeb('dist/web');
  await compressWebFiles('dist/web');
  buildServer('release');
  await copyFile(RELEASE_SERVER_BINARY, 'dist/tallywood-server');
}

void buildRelease();
