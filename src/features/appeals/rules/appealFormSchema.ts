import { z } from 'zod';

import { zAppealRequest } from '@/src/api/generated/schemas/zod.gen';
import type { AppealType } from '@/src/api/generated/sdk';
import { isValidEmail, normalizeEmail } from '@/src/rules/email';
import { normalizePhone } from '@/src/rules/phone';
import { normalizeTaxId } from '@/src/rules/taxId';
import { normalizeMultilineText, normalizeSingleLineText } from '@/src/utils/text';

import { appealValuesSchema } from '../storage/localAppeal';
import type { AppealValues } from '../storage/localAppeal';

const contract = zAppealRequest.shape;

export const MIN_TEXT_LENGTH = contract.text.minLength ?? 0;
export const MAX_TEXT_LENGTH = contract.text.maxLength ?? Infinity;
export const MAX_ATTACHMENT_COUNT = z.toJSONSchema(contract.attachmentIds).maxItems ?? Infinity;

/** The message of each issue is one of these codes, which the form translates. */
export type FieldErrorCode =
  'required' | 'tooShort' | 'tooLong' | 'emailInvalid' | 'phoneInvalid' | 'taxIdInvalid';

function createLineSchema({ maxLength }: z.ZodString): z.ZodString {
  return z
    .string()
    .overwrite(normalizeSingleLineText)
    .max(maxLength ?? Infinity, 'tooLong');
}

const unusedFieldSchema = z.string().overwrite(() => '');

const generalSchema = appealValuesSchema.extend({
  recipientOfficeId: z.string().min(1, 'required'),
  topic: z.string().min(1, 'required'),
  companyName: unusedFieldSchema,
  taxId: unusedFieldSchema,
  linkOrLocation: unusedFieldSchema,
  text: z
    .string()
    .overwrite(normalizeMultilineText)
    .min(MIN_TEXT_LENGTH, 'tooShort')
    .max(MAX_TEXT_LENGTH, 'tooLong'),
  surname: createLineSchema(contract.surname).min(1, 'required'),
  givenName: createLineSchema(contract.givenName).min(1, 'required'),
  patronymic: createLineSchema(contract.patronymic.unwrap()),
  email: z
    .string()
    .overwrite(normalizeEmail)
    .min(1, 'required')
    .refine(isValidEmail, 'emailInvalid'),
  phone: z
    .string()
    .overwrite(normalizePhone)
    .refine((phone) => phone === '' || contract.phone.safeParse(phone).success, 'phoneInvalid'),
  postalAddress: createLineSchema(contract.postalAddress).min(1, 'required'),
  consent: z.boolean().refine((isGiven) => isGiven, 'required'),
});

const extremismSchema = generalSchema.extend({
  recipientOfficeId: unusedFieldSchema,
  linkOrLocation: createLineSchema(contract.linkOrLocation.unwrap()),
});

const entrepreneurSchema = generalSchema.extend({
  companyName: createLineSchema(contract.companyName.unwrap()).min(1, 'required'),
  taxId: z
    .string()
    .overwrite(normalizeTaxId)
    .refine((taxId) => contract.taxId.safeParse(taxId).success, 'taxIdInvalid'),
});

/** Each schema takes the values as typed, and gives them as the API takes them. */
export const APPEAL_FORM_SCHEMAS: Record<AppealType, z.ZodType<AppealValues, AppealValues>> = {
  general: generalSchema,
  serviceFamily: generalSchema,
  minors: generalSchema,
  extremism: extremismSchema,
  entrepreneur: entrepreneurSchema,
};

/** The fields that a person fills in, in the order of the form. */
export const FIELD_NAMES = [
  'recipientOfficeId',
  'topic',
  'linkOrLocation',
  'text',
  'companyName',
  'taxId',
  'surname',
  'givenName',
  'patronymic',
  'email',
  'phone',
  'postalAddress',
  'consent',
] as const satisfies (keyof AppealValues)[];

export type FieldName = (typeof FIELD_NAMES)[number];

/** Lists the fields that keep Submit disabled. */
export function listInvalidFields(type: AppealType, values: AppealValues): FieldName[] {
  const issues = APPEAL_FORM_SCHEMAS[type].safeParse(values).error?.issues ?? [];
  return FIELD_NAMES.filter((name) => issues.some((issue) => issue.path[0] === name));
}
