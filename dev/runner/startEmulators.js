import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { PROJECT_ID } from "./backendSettings.js";

const READY_TEXT = "All emulators ready";

function writeEmulatorConfig(ports, host) {
  const getAddress = (name) => ({ host, port: ports[name] });
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "functions", runtime: "nodejs22" },
    emulators: {
      auth: getAddress("auth"),
      firestore: { ...getAddress("firestore"), websocketPort: ports.websocket },
      functions: getAddress("functions"),
      hub: getAddress("hub"),
      logging: getAddress("logging"),
      eventarc: getAddress("eventarc"),
      tasks: getAddress("tasks"),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  // The CLI resolves paths from the config file's directory and refuses any outside it.
  const configPath = path.resolve(`.firebase-${ports.auth}.json`);
  fs.writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

/** A config store with a fresh message of the day, which stops the CLI from requesting one. */
function writeOfflineConfigStore(runDirectory) {
  fs.mkdirSync(path.join(runDirectory, "configstore"), { recursive: true });
  fs.writeFileSync(
    path.join(runDirectory, "configstore", "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/**
 * Starts the Firebase emulators from the repository root, and resolves with `{ stop, logPath }`
 * when they are ready. `environment` reaches the functions.
 */
export async function startEmulators({
  ports,
  host = "127.0.0.1",
  emulatorNames = ["auth", "firestore", "functions"],
  environment = {},
  extraArguments = [],
}) {
  const runDirectory = path.resolve("build", `emulators-${ports.auth}`);
  const logPath = path.join(runDirectory, "emulators.log");
  writeOfflineConfigStore(runDirectory);
  const configPath = writeEmulatorConfig(ports, host);
  const child = spawn(
    "firebase",
    [
      "emulators:start",
      ...["--project", PROJECT_ID, "--config", configPath, "--only", emulatorNames.join(",")],
      ...extraArguments,
    ],
    {
      // Its own process group: a terminal's Ctrl-C plus `stop` would be two signals, a forced exit.
      detached: true,
      stdio: ["ignore", "pipe", "pipe"],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: runDirectory,
        NO_UPDATE_NOTIFIER: "1",
        METADATA_SERVER_DETECTION: "none",
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        FUNCTIONS_EMULATOR_PARALLEL: "4",
        ...environment,
      },
    },
  );
  const logStream = fs.createWriteStream(logPath);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });
  const exited = once(child, "close").finally(() => {
    logStream.end();
    fs.rmSync(configPath, { force: true });
  });

  await new Promise((resolve, reject) => {
    child.stdout.on("data", (output) => output.includes(READY_TEXT) && resolve());
    exited.then(() => reject(new Error(`The Firebase emulators exited; see ${logPath}`)), reject);
  });

  async function stop() {
    child.kill("SIGINT");
    await exited;
  }
  return { stop, logPath };
}
