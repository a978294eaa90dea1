import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server. Set `isAvailable` to false to make it refuse connections. */
export async function startSmtpServer() {
  const smtp = { url: '', isAvailable: true, mails: [], getMailsTo, close };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(
        smtp.isAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 }),
      ),
    onData: (stream, _session, callback) =>
      simpleParser(stream).then(mail => {
        smtp.mails.push(mail);
        callback();
      }, callback),
  });

  function getMailsTo(address) {
    return smtp.mails.filter(mail => mail.to.value.some(to => to.address === address));
  }

  function close() {
    return new Promise(resolve => server.close(resolve));
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return smtp;
}
