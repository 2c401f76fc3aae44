import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface SmtpSink {
  /** Oldest first. */
  messages: ReceivedMail[];
  stop: () => Promise<void>;
}

/** An SMTP server on loopback that keeps every message in memory and delivers none. */
export async function startSmtpSink(port: number): Promise<SmtpSink> {
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        messages.push({ recipients, subject, text, html: html || '', receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  server.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));

  return { messages, stop: () => new Promise((resolve) => server.close(resolve)) };
}
