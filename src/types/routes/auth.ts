/** The screen to open once the person has signed in. */
export interface SignInDestination {
  name: string;
  params?: object;
  /** If set, the screen opens for this account only, because `params` may hold its data. */
  accountId?: string;
}

export type AuthRoutes = {
  SignIn: { destination?: SignInDestination; isSessionExpired?: boolean } | undefined;
  SignInCode: { destination?: SignInDestination; email: string; resendAtMs: number };
};
