// Fails a test that logs an error. A test that expects one mocks `console.error` with `jest.spyOn`.
import { format } from 'node:util';

const errorMessages = [];

beforeEach(() => {
  console.error = (...parts) => errorMessages.push(format(...parts));
});

afterEach(() => {
  const messages = errorMessages.splice(0);
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
