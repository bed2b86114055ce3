import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { checkPrerequisites } from "@threadmark/dev/runner/checkPrerequisites.js";
import { runScript } from "@threadmark/dev/runner/runScript.js";
import { startBackend } from "@threadmark/dev/runner/startBackend.js";
import { spawn } from "node:child_process";
import { once } from "node:events";

// Arguments go to Jest. With `--serve`, the backend stays up for `npx jest` until interrupted.
const jestArguments = process.argv.slice(2);

function startJest() {
  const jest = spawn(process.execPath, ["node_modules/jest/bin/jest.js", ...jestArguments], {
    stdio: "inherit",
  });
  return { closed: once(jest, "close"), stop: () => jest.kill() };
}

await runScript(async (startService) => {
  const ports = getTestPorts();
  await checkPrerequisites(ports, "THREADMARK_TEST_PORT");
  const backend = await startService(() => startBackend({ ports }));
  if (jestArguments.includes("--serve")) {
    console.log(`The test backend is ready (process ${process.pid}, log ${backend.logPath}).`);
    await once(process, "exit");
  }
  // An interrupted run must not look like a pass.
  process.exitCode = 1;
  const [exitCode] = await startService(startJest).closed;
  process.exitCode = exitCode ?? 1;
});
