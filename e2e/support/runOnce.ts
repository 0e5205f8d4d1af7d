import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import { getRunEnvironment } from '../environment/runEnvironment';

/** Calls `createValue` in the first worker that asks for `key`; the others get its result. */
export async function runOnce<Value>(
  key: string,
  createValue: () => Promise<Value>,
): Promise<Value> {
  const directory = join(getRunEnvironment().temporaryDirectory, encodeURIComponent(key));
  const valuePath = join(directory, 'value.json');
  const isFirstCaller = await mkdir(directory).then(
    () => true,
    () => false,
  );
  if (isFirstCaller) {
    await writeFile(`${valuePath}.partial`, JSON.stringify(await createValue()));
    await rename(`${valuePath}.partial`, valuePath);
  }
  await expect.poll(() => existsSync(valuePath), `the value of "${key}" is stored`).toBe(true);
  return JSON.parse(await readFile(valuePath, 'utf8'));
}
