import { z } from 'zod';

import { zAppointmentRequest } from '@/src/api/generated/schemas/zod.gen';
import { countCodePoints, normalizeMultilineText, normalizeSingleLineText } from '@/src/utils/text';

const contract = zAppointmentRequest.shape;

const MAX_LENGTHS = {
  visitorName: contract.visitorName.unwrap().maxLength ?? Infinity,
  reason: contract.reason.maxLength ?? Infinity,
};

/** Takes the values as typed, and gives them as the API takes them. Keys are in the form's order. */
export const bookingSchema = z.object({
  officeId: z.string().min(1),
  slotStart: z.string().min(1),
  visitorName: z.string().overwrite(normalizeSingleLineText).min(1).max(MAX_LENGTHS.visitorName),
  reason: z.string().overwrite(normalizeMultilineText).min(1).max(MAX_LENGTHS.reason),
});

export type BookingValues = z.infer<typeof bookingSchema>;

export type TextFieldName = keyof typeof MAX_LENGTHS;

/** Returns the number of code points to remove from `text`, which is not positive if it fits. */
export function getExcessLength(name: TextFieldName, text: string): number {
  const normalizeText = name === 'reason' ? normalizeMultilineText : normalizeSingleLineText;
  return countCodePoints(normalizeText(text)) - MAX_LENGTHS[name];
}

/** Lists the fields that keep the button disabled. */
export function listInvalidFields(values: BookingValues): (keyof BookingValues)[] {
  return bookingSchema
    .keyof()
    .options.filter((name) => !bookingSchema.shape[name].safeParse(values[name]).success);
}
