import { format } from 'node:util';

/** A list widens its window from a 50 ms timer, which can fire between two steps of a test. */
const LIST_TIMER_WARNING = /^An update to VirtualizedList inside a test was not wrapped in act/;

const messages = [];

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  const output = messages
    .splice(0)
    .filter((message) => !LIST_TIMER_WARNING.test(message))
    .join('\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
