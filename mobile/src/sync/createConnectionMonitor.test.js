import { AppError } from "@threadmark/domain";
import { noop } from "es-toolkit";
import { createConnectionMonitor } from "./createConnectionMonitor.js";

function startMonitor() {
  const server = { errorCode: null };
  const network = {
    watchConnection(listener) {
      network.emit = listener;
      return noop;
    },
  };
  const monitor = createConnectionMonitor({
    network,
    appState: { watchForeground: () => noop },
    probe: async () => {
      if (server.errorCode) throw new AppError(server.errorCode, "The probe failed");
    },
    onChange: noop,
    onInterval: noop,
  });
  return { server, network, monitor };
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

test("a probe that began before the network dropped does not put the phone back online", async () => {
  const { network, monitor } = startMonitor();
  const check = monitor.check();

  network.emit(false);

  expect(await check).toBe(false);
});
