import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { loadDemoData, type DemoClassrooms } from '../../dev/demo/loadDemoData';
import { signUpTeacher, type TeacherAccount, type TeacherDetails } from '../../dev/demo/teacherAccount';
import type { ReceivedMail } from '../../dev/mail/smtpSink';
import { TEST_LOGINS } from '../../dev/testLogins';
import { startTestServer, type TestServer } from '../../dev/testServer';

export { expect };
export { openSignedIn } from '../../dev/browser';
export { createClassroom } from '../../dev/demo/createClassroom';
export { shareClassroom } from '../../dev/demo/teacherAccount';

interface Fixtures {
  createTeacher: (details?: Partial<TeacherDetails>) => Promise<TeacherAccount>;
  /** A new teacher with no classes. `page` is not signed in until `openSignedIn`. */
  teacher: TeacherAccount;
  /** Gives `teacher` the demo classes. */
  demo: DemoClassrooms & { coteacher: TeacherAccount };
  /** Opens a page that shares no storage with `page`: a second device. */
  openDevice: () => Promise<Page>;
  waitForMail: (recipient: string) => Promise<ReceivedMail>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context }, provide) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
  createTeacher: ({ server }, provide) =>
    provide((details) =>
      signUpTeacher(server.url, {
        email: `teacher.${randomUUID().slice(0, 6)}@school.example`,
        displayName: TEST_LOGINS.owner.displayName,
        timeZone: 'Europe/London',
        ...details,
      }),
    ),
  teacher: async ({ createTeacher }, provide) => provide(await createTeacher()),
  demo: async ({ teacher, createTeacher }, provide) => {
    const coteacher = await createTeacher({ displayName: TEST_LOGINS.coteacher.displayName });
    await provide({ ...(await loadDemoData(teacher, coteacher)), coteacher });
  },
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  waitForMail: ({ server }, provide) =>
    provide(async (recipient) => {
      const findMail = () => server.mail.findLast(({ recipients }) => recipients.includes(recipient));
      await expect.poll(findMail).toBeDefined();
      return findMail()!;
    }),
});
