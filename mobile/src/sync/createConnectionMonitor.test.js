import { AppError } from "@threadmark/domain";
import { noop } from "es-toolkit";
import { createConnectionMonitor } from "./createConnectionMonitor.js";

function startMonitor() {
  const server = { errorCode: null };
  const monitor = createConnectionMonitor({
    network: { watchConnection: () => noop },
    appState: { watchForeground: () => noop },
    probe: async () => {
      if (server.errorCode) throw new AppError(server.errorCode, "The probe failed");
    },
    onChange: noop,
    onInterval: noop,
  });
  return { server, monitor };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a link that drops every packet is found within a minute", async () => {
  const { server, monitor } = startMonitor();
  server.errorCode = "timeout";

  await jest.advanceTimersByTimeAsync(60_000);

  expect(monitor.isOnline()).toBe(false);
});

test("the server's return is found by the timer, with no network event", async () => {
  const { server, monitor } = startMonitor();
  server.errorCode = "unreachable";
  await monitor.check();
  server.errorCode = null;

  await jest.advanceTimersByTimeAsync(15_000);

  expect(monitor.isOnline()).toBe(true);
});

test("a refusal is an answer, so the phone is online", async () => {
  const { server, monitor } = startMonitor();
  server.errorCode = "permission_denied";

  expect(await monitor.check()).toBe(true);
});
