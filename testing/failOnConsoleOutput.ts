import { format } from 'node:util';

// React reports a missing `act` or `key` only through the console, so any such output fails a test.
const messages: string[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
