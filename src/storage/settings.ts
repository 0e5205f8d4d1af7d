import { z } from 'zod';

import { SECTION_NAMES, type SectionName } from '@/src/types/sections';

import { readStoredValue, writeStoredValue } from './keyValueStore';
import { SETTINGS_KEY } from './storageKeys';

const DEFAULT_TABS: SectionName[] = ['News', 'Appeals', 'Contacts', 'Register'];

// Each field falls back on its own, so one unknown value does not reset the others.
const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']).catch('system'),
  language: z.enum(['ru', 'en', 'system']).catch('system'),
  /** The sections before More, which is always the last tab. */
  tabs: z.array(z.enum(SECTION_NAMES)).catch(DEFAULT_TABS),
  notifications: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function readSettings(): Promise<Settings> {
  return (await readStoredValue(SETTINGS_KEY, settingsSchema)) ?? DEFAULT_SETTINGS;
}

export function writeSettings(settings: Settings): Promise<void> {
  return writeStoredValue(SETTINGS_KEY, settings);
}
