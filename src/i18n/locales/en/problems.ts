/** Keyed by the `code` of the server's problem responses. */
export const problems = {
  account_deleted: 'This account has been deleted.',
  already_booked: 'You already have an upcoming appointment at this office.',
  appeal_closed: 'This appeal is closed, so it can no longer be changed.',
  appeal_quota_exceeded: 'You have reached the daily limit on appeals. Send this one tomorrow.',
  attachment_limit_reached: 'No more files can be added to this appeal.',
  attachment_missing: 'A file did not reach the server. Send the appeal again.',
  booking_unavailable: 'This office no longer takes bookings. Choose another.',
  cancellation_too_late:
    'An appointment can be cancelled no later than 24 hours before it starts. If you cannot come, please let the office know.',
  code_already_sent: 'A code has just been sent. Wait a minute before asking for another.',
  code_expired: 'This code is no longer valid. Ask for a new one.',
  code_incorrect: 'Incorrect code. Check the latest e-mail and try again.',
  consent_version_unknown:
    'The consent text has changed. Edit the appeal and give your consent again.',
  escalation_not_allowed: 'The original appeal cannot be escalated to this recipient now.',
  file_too_large: 'The file is too large.',
  idempotency_conflict: 'This has already been sent with different content.',
  local_file_missing:
    'An attachment is no longer on the phone. Edit the appeal and attach it again.',
  mail_unavailable: 'The code could not be sent. Check the address, or try again in a few minutes.',
  message_limit_reached: 'No more messages can be added to this appeal.',
  not_found: 'This item was not found. It may have been removed.',
  office_unavailable: 'This office is not available. Choose another.',
  quiz_set_changed: 'The questions were updated while you were playing.',
  rate_limited: 'Too many attempts. Try again later.',
  subscription_limit: 'You have reached the limit on subscriptions. Remove one first.',
  topic_unavailable: 'The topic is no longer available. Choose another.',
  unauthorized: 'Your session has ended. Sign in again.',
  unsupported_file_type: 'Only PDF, JPG, PNG and DOCX files are accepted.',
  upload_quota_exceeded: 'You have uploaded too many files. Try again later.',
  validation_failed: 'Some details were not accepted. Check them and try again.',
};
