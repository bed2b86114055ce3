import { createConnectionMonitor } from "@threadmark/mobile/src/sync/createConnectionMonitor.js";
import { openWorkspace } from "@threadmark/mobile/src/sync/openWorkspace.js";
import { noop } from "es-toolkit";
import { createFaultInjector } from "./createFaultInjector.js";

const EVENTS = {
  onItem: noop,
  onRemoval: noop,
  onProgress: noop,
  onListChange: noop,
  onError: noop,
};

/** One run of the real workspace, queue and repositories as `member`. Null if it did not start. */
export async function launchSimulatedApp({ member, device, server, random, conditions }) {
  const faults = createFaultInjector({ random, conditions });
  const client = await server.connect(member);
  const services = {
    storage: faults.wrapStorage(device.storage),
    files: device.files,
    api: faults.wrapNetwork(client.api),
    mediaStore: faults.wrapNetwork(client.mediaStore),
  };
  let workspace = null;
  const connection = createConnectionMonitor({
    network: { watchConnection: () => noop },
    appState: { watchForeground: () => noop },
    probe: () => services.api.readDocument("memberships", member.id),
    onChange: () => workspace?.resumeSync(),
    onInterval: () => workspace?.resumeSync(),
  });

  /** Resolves with the step's result, or with null when it fails or the app crashes first. */
  const attemptStep = (step) =>
    Promise.race([step.catch(() => null), faults.crashed.then(() => null)]);

  function close() {
    connection.stop();
    workspace?.close();
  }

  workspace = await attemptStep(
    openWorkspace({
      services,
      connection,
      owner: { userId: member.user_id, companyId: member.company_id },
      getMembership: () => member,
      getNow: () => new Date().toISOString(),
      events: EVENTS,
    }),
  );
  faults.crashed.then(close);
  if (!workspace) {
    close();
    return null;
  }
  workspace.resumeSync();
  return {
    member,
    workspace,
    attemptStep,
    close,
    crash: faults.crash,
    hasCrashed: faults.hasCrashed,
  };
}
