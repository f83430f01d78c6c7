/** A device clock that moves only when a test tells it to. */
export function createFakeClock() {
  let monotonicMs = 5_000;
  let epochMs = Date.UTC(2027, 0, 4, 8);
  let bootCount = 1;
  return {
    getTimestamp: () => ({ monotonicMs, epochMs, clockId: `boot-${bootCount}` }),
    advance(durationMs) {
      monotonicMs += durationMs;
      epochMs += durationMs;
    },
    shiftWallClock(offsetMs) {
      epochMs += offsetMs;
    },
    reboot() {
      bootCount += 1;
      monotonicMs = 0;
    },
  };
}
