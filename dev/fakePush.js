/**
 * A `PushGateway` that emits scripted events. It refuses registration until it has a `token`. Each
 * entry of `script` is `{ delayMs, message }`, and is emitted that long after a listener is added.
 */
export function createFakePush({ token = null, script = [] } = {}) {
  const listeners = new Set();
  const registeredCompanyIds = new Set();

  return {
    async register({ companyId }) {
      if (token) registeredCompanyIds.add(companyId);
      return token;
    },

    async unregister({ companyId }) {
      if (companyId === null) registeredCompanyIds.clear();
      else registeredCompanyIds.delete(companyId);
    },

    onMessage(callback) {
      listeners.add(callback);
      const timers = script.map(({ delayMs, message }) => setTimeout(callback, delayMs, message));
      return () => {
        listeners.delete(callback);
        timers.forEach((timer) => clearTimeout(timer));
      };
    },

    controls: {
      setPushToken: (newToken) => (token = newToken),
      emitPush: (message) => listeners.forEach((callback) => callback(message)),
      listPushCompanyIds: () => [...registeredCompanyIds],
    },
  };
}
