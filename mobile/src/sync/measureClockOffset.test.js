import { measureClockOffset } from "./measureClockOffset.js";

function measureWithServerAhead(aheadMs) {
  async function runCommand() {
    jest.advanceTimersByTime(2000);
    const now = new Date(Date.now() + aheadMs).toISOString();
    jest.advanceTimersByTime(100);
    return { now };
  }
  return measureClockOffset({ api: { runCommand }, createId: () => "request" });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a right clock is not corrected, however slow the request", async () => {
  expect(await measureWithServerAhead(0)).toBe(0);
});

test.each([3_600_000, -3_600_000])(
  "a clock that is out by %i ms is corrected to within the request's time",
  async (aheadMs) => {
    expect(Math.abs((await measureWithServerAhead(aheadMs)) - aheadMs)).toBeLessThanOrEqual(2100);
  },
);

test("a clock that is ahead by less than a cold start is still corrected", async () => {
  const requestDurationsMs = [6000, 100];
  async function runCommand() {
    jest.advanceTimersByTime(requestDurationsMs.shift());
    return { now: new Date(Date.now() - 5000).toISOString() };
  }

  expect(await measureClockOffset({ api: { runCommand }, createId: () => "request" })).toBe(-4900);
});
