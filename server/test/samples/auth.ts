import { createInvitation, createSecondSession, requestResetCode } from '../factories/auth.ts';
import { addMember, getBody } from '../support/clients.ts';

export const samples = {
  async session({ manager }) {
    const secondClient = await createSecondSession(manager);
    const { items } = await getBody(secondClient.get('/auth/sessions'));
    return items.find(session => session.isCurrent);
  },
  invitation: ({ manager }) => createInvitation(manager),
  resetCode: async ({ manager }) => requestResetCode(await addMember(manager, 'member')),
};

export const overrides = {
  acceptInvitation: async ({ getSample }) => ({
    body: { code: (await getSample('invitation')).code },
  }),
  resetPassword: async ({ getSample }) => ({ body: { code: await getSample('resetCode') } }),
};
