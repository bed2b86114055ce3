import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import { startDesktop } from "../desktop/startDesktop.js";
import { readSeededAreas, seedBackend } from "../seed/seedBackend.js";
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from "../testLogins.js";
import { getDevelopmentPorts } from "./backendSettings.js";
import { checkPrerequisites, SetupError } from "./checkPrerequisites.js";
import { runScript } from "./runScript.js";
import { spawnExpo } from "./spawnExpo.js";
import { startBackend } from "./startBackend.js";

const LOOPBACK_ADDRESS = "127.0.0.1";
const DATA_DIRECTORY = path.resolve(".dev-data");
const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, "emulators");
const OBJECT_DIRECTORY = path.join(DATA_DIRECTORY, "objects");

function findLanAddress() {
  const lanInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new SetupError("--lan needs a network. Join the phone's Wi-Fi first.");
  return lanInterface.address;
}

function printSummary(ports, publicHost, logPath) {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(32)}${description}`,
  );
  console.log(`
Threadmark is running. Ctrl-C stops it and keeps its data.

  Phone app, in a browser         http://${publicHost}:${ports.expo} (once Expo has started, below)
  Desktop area                    http://${publicHost}:${ports.desktop}
  Server log                      ${path.relative(".", logPath)}

Test logins, all with the password ${TEST_LOGIN_PASSWORD}

${logins.join("\n")}
`);
}

await runScript(async (startService) => {
  const { values: options } = parseArgs({
    options: {
      reset: { type: "boolean", default: false },
      lan: { type: "boolean", default: false },
      "fake-media": { type: "boolean", default: false },
    },
  });
  const ports = getDevelopmentPorts();
  const host = options.lan ? "0.0.0.0" : LOOPBACK_ADDRESS;
  const publicHost = options.lan ? findLanAddress() : LOOPBACK_ADDRESS;
  await checkPrerequisites(ports, "THREADMARK_DEV_PORT");
  if (options.reset) fs.rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(EXPORT_DIRECTORY, { recursive: true });

  console.log("Starting the Firebase emulators…");
  const backend = await startService(() =>
    startBackend({
      ports,
      host,
      publicHost,
      objectDirectory: OBJECT_DIRECTORY,
      extraArguments: ["--import", EXPORT_DIRECTORY, "--export-on-exit"],
    }),
  );
  if (!(await readSeededAreas(ports))) {
    console.log("Writing the sample data…");
    await seedBackend({ ports, objectDirectory: OBJECT_DIRECTORY });
  }
  await startService(() => startDesktop({ ports, host }));

  printSummary(ports, publicHost, backend.logPath);
  const expo = await startService(() =>
    spawnExpo(["start", "--port", `${ports.expo}`, options.lan ? "--lan" : "--localhost"], {
      environment: {
        EXPO_PUBLIC_THREADMARK_HOST: publicHost,
        EXPO_PUBLIC_THREADMARK_PORT: `${ports.auth}`,
        EXPO_PUBLIC_THREADMARK_FAKE_MEDIA: options["fake-media"] ? "1" : "",
      },
    }),
  );
  // In a terminal Expo reads the keyboard, so Ctrl-C reaches this process as Expo's exit.
  process.exitCode = (await expo.exited) ?? 0;
  console.log("Saving the data and stopping…");
});
