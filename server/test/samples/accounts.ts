import { createAccount, createContact } from '../factories/accounts.ts';

export const samples = {
  account: ({ manager }) => createAccount(manager),
  contact: async ({ manager, getId }) =>
    createContact(manager, { accountId: await getId('account') }),
};
