import { format } from 'node:util';

const messages = [];

/** Returns and clears the errors and warnings logged so far, for a test that expects them. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

// Not a spy, which `jest.restoreAllMocks` in a test would remove.
console.error = console.warn = (...values) => void messages.push(format(...values));

afterEach(() => {
  if (messages.length === 0) return;
  throw new Error(`Unexpected console.error or console.warn:\n${takeConsoleMessages().join('\n')}`);
});
