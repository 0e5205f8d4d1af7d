import { hasProblemCode } from '@/src/api';

/** Returns whether the same booking can succeed with another slot. */
export function isSlotRefusal(error: unknown): boolean {
  return hasProblemCode(error, 'slot_taken') || hasProblemCode(error, 'slot_outside_schedule');
}
