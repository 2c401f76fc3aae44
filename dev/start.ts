/** `npm run dev`: starts the SMTP sink, the server and Expo, and stops them together. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';

import { buildDisplayPage } from '../scripts/buildDisplayPage';
import { buildServer, DEBUG_SERVER_BINARY } from '../scripts/buildServer';
import { createDatabase, getDatabaseUrl, queryDatabase } from './database';
import { loadDemoData } from './demo/loadDemoData';
import { signUpTeacher } from './demo/teacherAccount';
import { serveMailboxPage } from './mail/mailboxPage';
import { startSmtpSink } from './mail/smtpSink';
import { startServer } from './serverProcess';
import { DEV_API_PORT, DEV_EXPO_PORT, DEV_MAILBOX_PORT, DEV_SMTP_PORT } from './settings';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const API_URL = `http://localhost:${DEV_API_PORT}`;
const APP_URL = `http://localhost:${DEV_EXPO_PORT}`;
/** Expo serves the app itself, so this holds only the display page and a redirect to Expo. */
const WEB_DIRECTORY = 'build/dev-web';

async function loadDemoDataIfEmpty(databaseUrl: string): Promise<void> {
  const teacherRows = await queryDatabase(databaseUrl, 'SELECT FROM teachers LIMIT 1');
  if (teacherRows.length > 0) return;

  console.log('Loading the demo data…');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const owner = await signUpTeacher(API_URL, { ...TEST_LOGINS.owner, timeZone });
  const coteacher = await signUpTeacher(API_URL, { ...TEST_LOGINS.coteacher, timeZone });
  await loadDemoData(owner, coteacher);
}

function printAddresses(): void {
  console.log(`
  App       ${APP_URL}  (on a phone, scan the QR code below with Expo Go)
  API       ${API_URL}
  Mail      http://localhost:${DEV_MAILBOX_PORT}
  Logins    ${TEST_LOGINS.owner.email}, ${TEST_LOGINS.coteacher.email}
  Password  ${TEST_PASSWORD}
`);
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await createDatabase(databaseUrl);
  buildServer('dev');
  await buildDisplayPage(WEB_DIRECTORY);
  await writeFile(`${WEB_DIRECTORY}/index.html`, `<meta http-equiv="refresh" content="0; url=${APP_URL}">`);

  serveMailboxPage(DEV_MAILBOX_PORT, (await startSmtpSink(DEV_SMTP_PORT)).messages);
  await startServer({
    binaryPath: DEBUG_SERVER_BINARY,
    databaseUrl,
    // Every interface, so that a phone on the same network reaches the API.
    listenAddress: `0.0.0.0:${DEV_API_PORT}`,
    publicUrl: APP_URL,
    smtpPort: DEV_SMTP_PORT,
    webDirectory: WEB_DIRECTORY,
  });
  await loadDemoDataIfEmpty(databaseUrl);
  printAddresses();

  // Expo needs the terminal itself for its QR code and keys. The server stops when this process exits.
  await once(spawn('expo', ['start', 'dev', '--port', String(DEV_EXPO_PORT)], { stdio: 'inherit' }), 'exit');
}

startDevelopment().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
