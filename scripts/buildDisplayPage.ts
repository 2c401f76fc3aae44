import { build } from 'esbuild';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Writes the page that the server sends for `/live/{token}`, and its assets, to `<webDirectory>/display-page`. */
export async function buildDisplayPage(webDirectory: string): Promise<void> {
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [
      'display/index.html',
      'display/main.ts',
      'display/styles.css',
      'assets/avatars/*.svg',
      'assets/brand/point.svg',
    ],
    outdir: path.resolve(webDirectory, 'display-page'),
    entryNames: '[name]',
    assetNames: '[name]',
    loader: { '.html': 'copy', '.svg': 'copy', '.ttf': 'file' },
    bundle: true,
    minify: true,
    // Interactive whiteboards keep their browser for many years.
    target: ['chrome86', 'firefox78', 'safari14.1'],
    logLevel: 'warning',
  });
}
