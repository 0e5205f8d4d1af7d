/** Keyed by the `code` of the server's problem responses. */
export const problems = {
  account_deleted: 'This account has been deleted.',
  code_already_sent: 'A code has just been sent. Wait a minute before asking for another.',
  code_expired: 'This code is no longer valid. Ask for a new one.',
  code_incorrect: 'Incorrect code. Check the latest e-mail and try again.',
  not_found: 'This item was not found. It may have been removed.',
  rate_limited: 'Too many attempts. Try again later.',
  unauthorized: 'Your session has ended. Sign in again.',
  validation_failed: 'Some details were not accepted. Check them and try again.',
};
