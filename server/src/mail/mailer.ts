import { createTransport } from 'nodemailer';

export interface Mail {
  /** Display name of the sender. The address is always MAIL_FROM. */
  senderName: string;
  to: string[];
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: Buffer | string; contentType: string }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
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
