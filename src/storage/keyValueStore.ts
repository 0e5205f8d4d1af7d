import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { parseJson } from './parseJson';

/** Resolves to null if `key` has no value, or one that does not match `schema`. */
export async function readStoredValue<Value>(
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return parseJson(await AsyncStorage.getItem(key), schema);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function listStoredKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}
