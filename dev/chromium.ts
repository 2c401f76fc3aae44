import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium at `CHROMIUM_PATH` or on the `PATH`. */
export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH: set CHROMIUM_PATH`);
  return { executablePath };
}
