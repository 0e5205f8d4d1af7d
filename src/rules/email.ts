import { z } from 'zod';

import { zEmailAddress } from '@/src/api/generated/schemas/zod.gen';

// `z.email()` rejects internationalised domains such as `.рф`, also in punycode.
const LOCAL_PART_PATTERN = /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*$/;
const DOMAIN_LABEL_PATTERN = /^[\p{L}\p{N}]([\p{L}\p{N}-]{0,61}[\p{L}\p{N}])?$/u;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase().normalize('NFC');
}

/** Returns whether `text`, once normalised, is one bare address with a dotted domain. */
export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text);
  const [localPart = '', domain = '', ...extraParts] = email.split('@');
  const domainLabels = domain.split('.');
  return (
    zEmailAddress.safeParse(email).success &&
    extraParts.length === 0 &&
    LOCAL_PART_PATTERN.test(localPart) &&
    domainLabels.length > 1 &&
    domainLabels.every((label) => DOMAIN_LABEL_PATTERN.test(label))
  );
}

export const emailSchema = z.string().overwrite(normalizeEmail).refine(isValidEmail);
