import { type OutboxOptions, processOutbox } from '@/src/features/appeals/outbox/processOutbox';

import { createFakeServices } from '../fakes';
import { createTestOutbox } from './createTestOutbox';
import { installFakeAppealServer } from './fakeAppealServer';

export function setUpOutbox() {
  const { fileStorage } = createFakeServices();
  const server = installFakeAppealServer(fileStorage);
  const outbox = createTestOutbox(fileStorage);
  const runOutbox = (options?: Partial<OutboxOptions>) =>
    processOutbox({ ...outbox.options, ignoreDeadlines: true, ...options });
  return { ...outbox, server, fileStorage, runOutbox };
}
