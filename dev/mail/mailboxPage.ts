import { escape } from 'es-toolkit';
import { createServer } from 'node:http';

import type { ReceivedMail } from './smtpSink';

function renderMessage({ subject, recipients, receivedAt, html }: ReceivedMail): string {
  return `<h2>${escape(subject)}</h2>
    <p>To ${escape(recipients.join(', '))} at ${receivedAt.toLocaleTimeString()}</p>
    <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" width="100%" height="640"
      srcdoc="${escape(`<base target="_blank">${html}`)}"></iframe>`;
}

/** Serves a page on loopback that lists `messages`, newest first. */
export function serveMailboxPage(port: number, messages: ReceivedMail[]): void {
  createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(`<!doctype html><title>Tallywood mail</title>
      <body style="max-width: 720px; margin: 32px auto; font-family: system-ui"><h1>Mail</h1>
      ${messages.map(renderMessage).reverse().join('') || '<p>Nothing has been sent yet.</p>'}`);
  }).listen(port, '127.0.0.1');
}
