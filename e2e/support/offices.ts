import { listOffices, type Office } from '@/src/api/generated/sdk';

import { createServerClient } from './accounts';

export async function getSeedOffice(code: string): Promise<Office> {
  const { items } = (await listOffices({ client: createServerClient() })).data;
  const office = items.find((candidate) => candidate.code === code);
  if (!office) {
    throw new Error(`no office has the code "${code}"`);
  }
  return office;
}
