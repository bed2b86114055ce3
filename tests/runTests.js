import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { startBackend } from "@threadmark/dev/runner/startBackend.js";
import { spawn } from "node:child_process";
import { once } from "node:events";

// Arguments go to Jest. With `--serve`, the backend stays up for `npx jest` until interrupted.
const jestArguments = process.argv.slice(2);
const backend = await startBackend({ ports: getTestPorts() });
const interrupted = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);

if (jestArguments.includes("--serve")) {
  console.log(`The test backend is ready (process ${process.pid}, log ${backend.logPath}).`);
  await interrupted;
} else {
  const jest = spawn(process.execPath, ["node_modules/jest/bin/jest.js", ...jestArguments], {
    stdio: "inherit",
  });
  interrupted.then(() => jest.kill());
  const [exitCode] = await once(jest, "close");
  process.exitCode = exitCode ?? 1;
}
await backend.stop();
