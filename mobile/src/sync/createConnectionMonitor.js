import { isNetworkError } from "@threadmark/domain";

const CHECK_INTERVAL_MS = 15_000;
const ONLINE_INTERVALS_PER_PROBE = 4;

/**
 * Decides whether the server is reachable. The system's own report is only a hint: a captive portal
 * looks connected, and no event marks its end. So `probe`, a real request, has the last word.
 *
 * `onChange(isOnline)` reports a change, and `onInterval` is called regularly while online.
 */
export function createConnectionMonitor({ network, appState, probe, onChange, onInterval }) {
  let isOnline = true;
  let isStopped = false;
  let activeCheck = null;
  let intervalCount = 0;
  let disconnectCount = 0;

  function setOnline(value) {
    if (isStopped || value === isOnline) return;
    isOnline = value;
    onChange(isOnline);
  }

  async function runProbe() {
    const disconnectCountAtStart = disconnectCount;
    const isAnswered = await probe().then(
      () => true,
      (error) => !isNetworkError(error),
    );
    // A response that was already in transit when the network dropped does not show that it is back.
    setOnline(isAnswered && disconnectCount === disconnectCountAtStart);
    activeCheck = null;
    return isOnline;
  }

  function check() {
    activeCheck ??= runProbe();
    return activeCheck;
  }

  async function checkAndResume() {
    // A probe that began before the connection returned would report it as still down.
    await activeCheck;
    if (!isStopped && (await check()) && !isStopped) onInterval();
  }

  function handleDisconnect() {
    disconnectCount += 1;
    setOnline(false);
  }

  const timer = setInterval(() => {
    intervalCount += 1;
    if (activeCheck) return;
    if (!isOnline || intervalCount % ONLINE_INTERVALS_PER_PROBE === 0) checkAndResume();
    else onInterval();
  }, CHECK_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(timer),
    network.watchConnection((isConnected) => (isConnected ? checkAndResume() : handleDisconnect())),
    appState.watchForeground((isForeground) => isForeground && checkAndResume()),
  ];

  return {
    /** Probes now, and resolves with whether the server answered. */
    check,
    isOnline: () => isOnline,
    stop() {
      isStopped = true;
      stopFunctions.forEach((stop) => stop());
    },
  };
}
