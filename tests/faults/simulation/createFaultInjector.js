import { AppError } from "@threadmark/domain";
import { mapValues } from "es-toolkit";

const CRASH_PERCENT = 1;
const STORAGE_FAILURE_PERCENT = 3;
const DROPPED_REQUEST_PERCENT = 10;
const LOST_RESPONSE_PERCENT = 10;
const SERVER_ERROR_PERCENT = 5;

/**
 * Puts faults around the services of one run of the app. After a crash no call starts or returns, as
 * when the process is killed. `conditions` is `{ hasFaults, isOnline }`, and may change at any time.
 */
export function createFaultInjector({ random, conditions }) {
  const suspendForever = () => new Promise(() => {});
  const isFault = (percent) => conditions.hasFaults && random.isChance(percent);
  let hasCrashed = false;
  let signalCrash;
  const crashed = new Promise((resolve) => (signalCrash = resolve));

  function crash() {
    hasCrashed = true;
    signalCrash();
  }

  async function passAwaitPoint() {
    if (isFault(CRASH_PERCENT)) crash();
    if (hasCrashed) await suspendForever();
  }

  const wrapService = (service, callMethod) =>
    mapValues(service, (method) => async (...methodArguments) => {
      await passAwaitPoint();
      try {
        return await callMethod(() => method(...methodArguments));
      } finally {
        await passAwaitPoint();
      }
    });

  async function callStorage(call) {
    if (isFault(STORAGE_FAILURE_PERCENT)) throw new Error("disk I/O error");
    return call();
  }

  async function callNetwork(call) {
    if (!conditions.isOnline || isFault(DROPPED_REQUEST_PERCENT))
      throw new AppError("unreachable", "Request dropped");
    if (isFault(SERVER_ERROR_PERCENT)) throw new AppError("server_error", "The server failed");
    const result = await call();
    if (isFault(LOST_RESPONSE_PERCENT)) throw new AppError("timeout", "Response lost");
    return result;
  }

  return {
    crash,
    crashed,
    hasCrashed: () => hasCrashed,
    wrapStorage: (storage) => wrapService(storage, callStorage),
    wrapNetwork: (service) => wrapService(service, callNetwork),
  };
}
