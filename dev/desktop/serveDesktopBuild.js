import { execFile } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";

const getOutputDirectory = (ports) => path.resolve("build", `desktop-${ports.auth}`);

/** Builds the dev entry for the emulators on `ports`. Jest cannot load Vite, so it is a child process. */
export async function buildDesktop(ports) {
  const viteArguments = ["build", "dev/desktop", "--outDir", getOutputDirectory(ports)];
  await promisify(execFile)(process.execPath, ["node_modules/vite/bin/vite.js", ...viteArguments], {
    env: { ...process.env, NODE_ENV: "production", VITE_EMULATOR_PORTS: JSON.stringify(ports) },
  });
}

/** Serves the output of `buildDesktop(ports)` on a free loopback port. Resolves with `{ url, stop }`. */
export async function serveDesktopBuild(ports) {
  const server = http.createServer(sirv(getOutputDirectory(ports))).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    stop: () => server.close().closeAllConnections(),
  };
}
