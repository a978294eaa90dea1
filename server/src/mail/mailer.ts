import { createTransport } from 'nodemailer';

export interface MailAttachment {
  filename: string;
  content: Buffer | string;
  contentType: string;
}

export interface Mail {
  /** Display name of the sender. The address is always MAIL_FROM. */
  senderName: string;
  to: string[];
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// The defaults, 2 and 10 minutes, would let an unresponsive server occupy every job worker.
const CONNECTION_TIMEOUT_MS = 15_000;
const SOCKET_TIMEOUT_MS = 120_000;

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
  return {
    async send({ senderName, ...mail }) {
      await transport.sendMail({
        ...mail,
        from: { name: senderName, address: senderAddress },
        disableFileAccess: true,
        disableUrlAccess: true,
      });
    },
  };
}
