import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ParsedMail[];
  close(): void;
}

/** A mock SMTP server that keeps what it receives in memory. */
export async function startMailbox(isAvailable: () => boolean): Promise<Mailbox> {
  const mails: ParsedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(isAvailable() ? null : new Error('SMTP is switched off on the control page.')),
    onData(stream, _session, callback) {
      simpleParser(stream).then(mail => {
        mails.push(mail);
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return { smtpUrl: `smtp://127.0.0.1:${port}`, mails, close: () => server.close() };
}
