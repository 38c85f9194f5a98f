import { format } from 'node:util';

const consoleMessages = [];

function recordMessage(...values) {
  consoleMessages.push(format(...values));
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
