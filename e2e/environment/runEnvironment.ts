/** What the global setup hands to the test workers. */
interface RunEnvironment {
  /** The origin of the app's web export. */
  appUrl: string;
  /** The origin of the dev server: the API, the back office and the mail list. */
  serverUrl: string;
  /** Deleted when the run ends. */
  temporaryDirectory: string;
}

export function setRunEnvironment(environment: RunEnvironment): void {
  process.env.E2E_RUN_ENVIRONMENT = JSON.stringify(environment);
}

export function getRunEnvironment(): RunEnvironment {
  const json = process.env.E2E_RUN_ENVIRONMENT;
  if (!json) {
    throw new Error('E2E_RUN_ENVIRONMENT is not set: the global setup has not run');
  }
  return JSON.parse(json);
}
