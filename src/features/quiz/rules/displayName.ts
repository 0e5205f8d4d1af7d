import { z } from 'zod';

import { zUserUpdate } from '@/src/api/generated/schemas/zod.gen';
import { normalizeSingleLineText } from '@/src/utils/text';

const contract = zUserUpdate.shape.displayName.unwrap();

export const DISPLAY_NAME_LIMITS = {
  min: contract.minLength ?? 0,
  max: contract.maxLength ?? Infinity,
};

/** Takes the name as typed, and gives it as the API takes it. */
export const displayNameSchema = z.string().overwrite(normalizeSingleLineText).pipe(contract);
