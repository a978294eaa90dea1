import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ParsedMail[];
  /** Addresses that the server refuses with a temporary failure, each with its refusal count. */
  deferredRecipients: Map<string, number>;
  close(): void;
}

const TEMPORARY_FAILURE_CODE = 451;

function createDeferralError(address: string): Error {
  return Object.assign(new Error(`Mail to ${address} is deferred.`), {
    responseCode: TEMPORARY_FAILURE_CODE,
  });
}

/** A mock SMTP server that keeps what it receives in memory. */
export async function startMailbox(isAvailable: () => boolean): Promise<Mailbox> {
  const mails: ParsedMail[] = [];
  const deferredRecipients = new Map<string, number>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(isAvailable() ? null : new Error('SMTP is switched off on the control page.')),
    onRcptTo({ address }, _session, callback) {
      const refusalCount = deferredRecipients.get(address);
      if (refusalCount === undefined) {
        callback();
        return;
      }
      deferredRecipients.set(address, refusalCount + 1);
      callback(createDeferralError(address));
    },
    onData(stream, _session, callback) {
      simpleParser(stream).then(mail => {
        mails.push(mail);
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    deferredRecipients,
    close: () => server.close(),
  };
}
