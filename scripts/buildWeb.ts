import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { buildDisplayPage } from './buildDisplayPage';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|svg|ttf|wav)$/;
const MAX_PRECACHED_FILE_BYTES = 10_000_000;

export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'service-worker.js'),
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // Paper bundles its own icon font, which the app never loads.
    globIgnores: ['display-page/**', 'metadata.json', '**/MaterialCommunityIcons.*'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(live|display)\//, /^\/health/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A new release takes over as soon as it is cached, and shows at the next page load.
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('; ')}`);
}

/** Writes the web app, its service worker and the display page to `webDirectory`. */
export async function buildWeb(webDirectory: string): Promise<void> {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', webDirectory], { stdio: 'inherit' });
  await buildDisplayPage(webDirectory);
  await generateServiceWorker(webDirectory);
}

/** Writes the .br and .gz files that the server sends in place of the originals. */
export async function compressWebFiles(webDirectory: string): Promise<void> {
  const fileNames = await readdir(webDirectory, { recursive: true });
  const compressibleFileNames = fileNames.filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName));

  await Promise.all(
    compressibleFileNames.map(async (fileName) => {
      const filePath = path.join(webDirectory, fileName);
      const content = await readFile(filePath);
      await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
    }),
  );
}
