export type AccountRoutes = {
  Account: undefined;
  DeleteAccount: undefined;
};
