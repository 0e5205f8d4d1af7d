// Includes the invisible direction marks that a number copied from Contacts carries.
const PUNCTUATION_PATTERN = /[\s().\p{Pd}\p{Cf}]/gu;
// No area code begins with 79 or 89: ten such digits are a prefix and a mobile number one short.
const PHONE_PATTERN = /^(?:\+7|7|8)?(?![78]9)(\d{10})$/;

/** Returns `+7` and 10 digits if `typedPhone` is such a number, and its bare characters if not. */
export function normalizePhone(typedPhone: string): string {
  return typedPhone.replace(PUNCTUATION_PATTERN, '').replace(PHONE_PATTERN, '+7$1');
}
