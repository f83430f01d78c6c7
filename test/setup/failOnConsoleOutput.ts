import { format } from 'node:util';

/** These library components update themselves from short timers, between two steps of a test. */
const LIBRARY_TIMER_WARNING =
  /^An update to (VirtualizedList|BottomTabView) inside a test was not wrapped in act/;

const messages = [];

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  const output = messages
    .splice(0)
    .filter((message) => !LIBRARY_TIMER_WARNING.test(message))
    .join('\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
