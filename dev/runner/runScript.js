import { once } from "node:events";
import { SetupError } from "./checkPrerequisites.js";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

function reportError(error) {
  const isUsageError = error instanceof SetupError || error.code?.startsWith?.("ERR_PARSE_ARGS");
  console.error(isUsageError ? error.message : error);
  process.exitCode = 1;
}

/**
 * Runs a command-line script until it returns, throws or is interrupted, then stops its services in
 * reverse order and exits. `main` gets `startService(start)`, where `start` resolves with `{ stop }`.
 */
export async function runScript(main) {
  const startingServices = [];
  const interruption = new AbortController();
  // The listeners stay: npm forwards Ctrl-C, and that second signal must not end the shutdown.
  STOP_SIGNALS.forEach((signal) => process.on(signal, () => interruption.abort()));

  function startService(start) {
    interruption.signal.throwIfAborted();
    const startingService = start();
    startingServices.unshift(startingService);
    return startingService;
  }

  await Promise.race([main(startService), once(interruption.signal, "abort")]).catch(reportError);
  interruption.abort();
  for (const startingService of startingServices) {
    // A service that failed to start has nothing to stop.
    const [{ value: service }] = await Promise.allSettled([startingService]);
    await service?.stop();
  }
  process.exit();
}
