const REAL_APIS = ['setImmediate', 'nextTick', 'queueMicrotask'];

/** Promise chains still settle. A task's time slice never ends, as `performance.now` stands still. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: REAL_APIS });
}

/** Call before rendering. A long task then pauses after each slice until the timers advance. */
export function enableTimeSlices() {
  jest.useFakeTimers({ doNotFake: [...REAL_APIS, 'performance'] });
}
