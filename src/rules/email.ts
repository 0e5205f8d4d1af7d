import { z } from 'zod';

import { zEmailAddress } from '@/src/api/generated/schemas/zod.gen';

// These follow the server. `z.email()` rejects domains such as `.рф`, also in punycode.
const MAX_LOCAL_PART_BYTES = 64;
const LOCAL_ATOM_PATTERN = /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN_LABEL_PATTERN = /^[\p{L}\p{N}]([\p{L}\p{N}-]{0,61}[\p{L}\p{N}])?$/u;
const TOP_LEVEL_DOMAIN_PATTERN = /\.[^.\d][^.]+$/;

/** Also removes the invisible marks that a copied address can carry. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .normalize('NFC');
}

/** Returns whether `text`, once normalized, is one bare address with a dotted domain. */
export function isValidEmail(text: string): boolean {
  const email = normalizeEmail(text);
  const [localPart = '', domain = '', ...extraParts] = email.split('@');
  return (
    zEmailAddress.safeParse(email).success &&
    extraParts.length === 0 &&
    new TextEncoder().encode(localPart).length <= MAX_LOCAL_PART_BYTES &&
    localPart.split('.').every((atom) => LOCAL_ATOM_PATTERN.test(atom)) &&
    domain.split('.').every((label) => DOMAIN_LABEL_PATTERN.test(label)) &&
    TOP_LEVEL_DOMAIN_PATTERN.test(domain)
  );
}

export const emailSchema = z.string().overwrite(normalizeEmail).refine(isValidEmail);
