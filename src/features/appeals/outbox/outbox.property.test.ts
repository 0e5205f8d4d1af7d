import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createTestOutbox } from '@/testing/appeals/createTestOutbox';
import { FAULTS, installFakeAppealServer } from '@/testing/appeals/fakeAppealServer';
import { createFakeServices } from '@/testing/fakes';

import { resendAppeal } from '../storage/transitions';
import { startOutboxScheduler } from './startOutboxScheduler';

type FaultName = keyof typeof FAULTS;

/** One phone with two accounts, its network and its server. */
class Simulation {
  private readonly services = createFakeServices();
  readonly server = installFakeAppealServer(this.services.fileStorage);
  private activeOutbox = createTestOutbox(this.services.fileStorage);
  private otherOutbox = createTestOutbox(this.services.fileStorage);
  private stopScheduler = this.startScheduler();
  readonly submissions: { id: string; accountId: string; fileContents: string[] }[] = [];

  private startScheduler() {
    return startOutboxScheduler({
      ...this.activeOutbox.options,
      connectivity: this.services.connectivity,
    });
  }

  async submitAppeal(fileContents: string[]) {
    const { accountId, submitAppeal } = this.activeOutbox;
    // When the write fails, the form says so and stays open: nothing was submitted.
    const id = await submitAppeal(fileContents).catch(() => null);
    if (id) {
      this.submissions.push({ id, accountId, fileContents });
    }
  }

  injectFaults(faultNames: FaultName[]) {
    this.server.faults.push(...faultNames.map((name) => FAULTS[name]));
  }

  restartApp() {
    this.stopScheduler();
    this.stopScheduler = this.startScheduler();
  }

  switchAccount() {
    [this.activeOutbox, this.otherOutbox] = [this.otherOutbox, this.activeOutbox];
    this.restartApp();
  }

  /** Runs `interruptApp` after the server has handled a request and before the app has its answer. */
  interruptRequest(interruptApp: () => void) {
    this.server.faults.push((forwardRequest) => forwardRequest().finally(interruptApp));
  }

  async resendRefusedAppeals() {
    const { accountId, listEntries } = this.activeOutbox;
    const refusedEntries = (await listEntries()).filter(({ status }) => status === 'refused');
    await Promise.allSettled(refusedEntries.map(({ id }) => resendAppeal(accountId, id)));
  }

  async listLocalIds() {
    const entries = [await this.activeOutbox.listEntries(), await this.otherOutbox.listEntries()];
    return entries.flat().map(({ id }) => id);
  }

  listFiledAppeals() {
    return [...this.server.appeals.values()].map(({ id, userId, attachmentIds }) => ({
      id,
      accountId: userId,
      fileContents: attachmentIds.map((attachmentId) =>
        this.server.contentByAttachmentId.get(attachmentId),
      ),
    }));
  }

  /** Ends every fault, signs in to each account once, and closes the app. */
  async recoverAndStop() {
    this.server.faults.length = 0;
    failingWriteCount = 0;
    for (let accountIndex = 0; accountIndex < 2; accountIndex += 1) {
      this.switchAccount();
      await this.resendRefusedAppeals();
      await jest.advanceTimersByTimeAsync(0);
    }
    this.stopScheduler();
  }
}

let failingWriteCount = 0;

function injectWriteFailures<Args extends unknown[]>(
  write: jest.MockInstance<Promise<void>, Args>,
) {
  const writeToStorage = write.getMockImplementation()!;
  write.mockImplementation(async (...args) => {
    if (failingWriteCount === 0) {
      return writeToStorage(...args);
    }
    failingWriteCount -= 1;
    throw new Error('database or disk is full');
  });
}

function defineStep<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  runStep: (simulation: Simulation, value: Value) => unknown,
) {
  return values.map((value) => ({
    runStep: (simulation: Simulation) => runStep(simulation, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
}

const noValue = fc.constant(null);
const faultNames = fc.array(
  fc.oneof(
    fc.constant<FaultName>('none'),
    fc.constantFrom(...(Object.keys(FAULTS) as FaultName[])),
  ),
  { maxLength: 5 },
);
const fileContents = fc.array(fc.string({ minLength: 1 }), { maxLength: 3 });

const steps = fc.array(
  fc.oneof(
    defineStep('submit', fileContents, (simulation, contents) => simulation.submitAppeal(contents)),
    defineStep(
      'submitWithFaults',
      fc.tuple(fileContents, faultNames),
      (simulation, [contents, names]) => {
        simulation.injectFaults(names);
        return simulation.submitAppeal(contents);
      },
    ),
    defineStep('injectFaults', faultNames, (simulation, names) => simulation.injectFaults(names)),
    defineStep('failWrites', fc.nat(3), (_simulation, count) => (failingWriteCount = count)),
    defineStep('waitMinutes', fc.nat(20), (_simulation, minutes) =>
      jest.advanceTimersByTimeAsync(minutes * 60_000),
    ),
    defineStep('restart', noValue, (simulation) => simulation.restartApp()),
    defineStep('switchAccount', noValue, (simulation) => simulation.switchAccount()),
    defineStep('restartInRequest', noValue, (simulation) =>
      simulation.interruptRequest(() => simulation.restartApp()),
    ),
    defineStep('switchAccountInRequest', noValue, (simulation) =>
      simulation.interruptRequest(() => simulation.switchAccount()),
    ),
    defineStep('expireUploads', noValue, (simulation) => simulation.server.deleteUnboundUploads()),
    defineStep('resendRefused', noValue, (simulation) => simulation.resendRefusedAppeals()),
  ),
  { maxLength: 30, size: 'max' },
);

beforeAll(() => {
  injectWriteFailures(jest.mocked(AsyncStorage.setItem));
  injectWriteFailures(jest.mocked(AsyncStorage.removeItem));
});

test('after any failures, restarts and account changes, each appeal is filed once, whole and by its author', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      await AsyncStorage.clear();
      const simulation = new Simulation();
      for (const step of stepList) {
        await step.runStep(simulation);
        await jest.advanceTimersByTimeAsync(0);
      }

      await simulation.recoverAndStop();

      expect(new Set(simulation.listFiledAppeals())).toEqual(new Set(simulation.submissions));
      expect(await simulation.listLocalIds()).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
