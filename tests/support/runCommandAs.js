import { getEmulatorEnvironment, getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { runCommand } from "@threadmark/functions/src/commands/runCommand.js";
import { randomUUID } from "node:crypto";

// Importing this module points the Admin SDK of the test process at the test emulators.
Object.assign(process.env, getEmulatorEnvironment(getTestPorts()));

/** Runs a command in the test process as `member`, or signed out when it is null. */
export function runCommandAs(
  member,
  name,
  input,
  { requestId = randomUUID(), companyId, now } = {},
) {
  const caller = {
    userId: member?.user_id ?? null,
    email: member?.email ?? null,
    authenticatedAtMs: Date.now(),
    ipAddress: "127.0.0.1",
  };
  const request = {
    name,
    input,
    request_id: requestId,
    company_id: companyId ?? member?.company_id,
  };
  return runCommand(caller, request, now);
}
