import { once } from "node:events";
import net from "node:net";
import which from "which";

/** A fault in the machine's setup. Its message is one line that says what to do. */
export class SetupError extends Error {}

const PROGRAMS = {
  java: { commands: ["java"], remedy: "Install Java 17 or later" },
  firebase: {
    commands: ["firebase"],
    remedy: 'Install it with "npm install -g firebase-tools@14.27.0"',
  },
  chromium: {
    commands: ["chromium", "chromium-browser", "google-chrome"],
    remedy: "Install Chromium",
  },
};

/** The path of "java", "firebase" or "chromium". Throws a `SetupError` when it is not on PATH. */
export function findProgram(name) {
  const { commands, remedy } = PROGRAMS[name];
  const programPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!programPath) throw new SetupError(`"${name}" is not on PATH. ${remedy}.`);
  return programPath;
}

async function isPortFree(port) {
  const server = net.createServer().listen(port, "127.0.0.1");
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return false;
    throw error;
  }
  await once(server.close(), "close");
  return true;
}

/**
 * Throws a `SetupError` unless the emulators can run and all of `ports` are free. `portVariable`
 * names the environment variable that moves them.
 */
export async function checkPrerequisites(ports, portVariable) {
  findProgram("java");
  findProgram("firebase");
  for (const [service, port] of Object.entries(ports)) {
    if (await isPortFree(port)) continue;
    throw new SetupError(
      `Port ${port} (${service}) is in use. Stop that process, or set ${portVariable} to another base port.`,
    );
  }
}
