import { anonymous, createClient, generateEmail, getBody } from '../support/clients.ts';
import { runJobs, smtp } from '../support/testServer.ts';

export function signIn({ member, password }, fields = {}) {
  return anonymous.post('/auth/login', { email: member.email, password, ...fields });
}

/** A client with another session of the same member. */
export async function createSecondSession(client, fields = {}) {
  return createClient(await getBody(signIn(client, fields)));
}

/** Delivers the queued mail and returns the code in the latest message to `email`. */
export async function receiveCode(email) {
  await runJobs();
  return smtp
    .getMailsTo(email)
    .at(-1)
    .text.match(/^\w{4}-\w{4}-\w{4}$/m)[0];
}

/** A mailed invitation with its `code`. */
export async function createInvitation(manager, fields = {}) {
  const invitation = await getBody(
    manager.post('/invitations', { email: generateEmail(), role: 'member', ...fields }),
  );
  return { ...invitation, code: await receiveCode(invitation.email) };
}

export async function requestResetCode({ member }) {
  await getBody(anonymous.post('/auth/password-resets', { email: member.email }));
  return receiveCode(member.email);
}
