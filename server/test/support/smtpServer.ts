import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A loopback SMTP server. Set `isAvailable` to false to make it refuse connections, and
 * `isResponding` to false to make it count messages in `unansweredCount` and never reply.
 */
export async function startSmtpServer(port = 0) {
  const smtp = {
    url: '',
    isAvailable: true,
    isResponding: true,
    unansweredCount: 0,
    mails: [],
    getMailsTo,
    close: closeServer,
  };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1000,
    onConnect: (_session, callback) =>
      callback(
        smtp.isAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 421 }),
      ),
    onData: (stream, _session, callback) =>
      simpleParser(stream).then(mail => {
        if (!smtp.isResponding) {
          smtp.unansweredCount += 1;
          return;
        }
        smtp.mails.push(mail);
        callback();
      }, callback),
  });

  // A killed client resets its connection, which the server reports as an error.
  server.on('error', error => console.warn(`SMTP server: ${error.message}`));

  function getMailsTo(address) {
    return smtp.mails.filter(mail => mail.to.value.some(to => to.address === address));
  }

  function closeServer() {
    return new Promise(resolve => server.close(resolve));
  }

  await once(server.listen(port, '127.0.0.1'), 'listening');
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return smtp;
}
