export interface AccountRoutes {
  Accounts: undefined;
  AccountDetail: { accountId: string };
}
