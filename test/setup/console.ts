// Fails a test that logs an error. A test that expects one mocks `console.error` with `jest.spyOn`.
import { format } from 'node:util';

// The navigators set state from real timers, so this warning depends on the machine's speed.
const ACT_WARNING = /was not wrapped in act\(/;

const errorMessages = [];

beforeEach(() => {
  console.error = (...parts) => errorMessages.push(format(...parts));
});

afterEach(() => {
  const messages = errorMessages.splice(0).filter((message) => !ACT_WARNING.test(message));
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
