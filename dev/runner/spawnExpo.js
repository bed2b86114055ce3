import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

/**
 * Runs the Expo CLI on the dev entry point. `exited` resolves with its exit code, which is null
 * after a signal.
 */
export function spawnExpo(cliArguments, { environment = {}, stdio = "inherit" } = {}) {
  const projectDirectory = path.resolve("dev");
  const cliPath = createRequire(path.join(projectDirectory, "index.js")).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd: projectDirectory,
    stdio,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
  });
  const exited = once(child, "exit").then(([exitCode]) => exitCode);

  async function stop() {
    child.kill("SIGINT");
    await exited;
  }
  return { exited, stop };
}
