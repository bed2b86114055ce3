import { execFile } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";

/**
 * Builds the dev entry for the emulators on `ports` and serves it as plain files on a free loopback
 * port. Resolves with `{ url, stop }`. Vite runs as a child process because Jest cannot load it.
 */
export async function serveDesktopBuild(ports) {
  const outputDirectory = path.resolve("build", `desktop-${process.pid}`);
  await promisify(execFile)(
    process.execPath,
    ["node_modules/vite/bin/vite.js", "build", "dev/desktop", "--outDir", outputDirectory],
    { env: { ...process.env, NODE_ENV: "production", VITE_EMULATOR_PORTS: JSON.stringify(ports) } },
  );
  const server = http.createServer(sirv(outputDirectory)).listen(0, "127.0.0.1");
  await once(server, "listening");

  async function stop() {
    server.close();
    server.closeAllConnections();
    await fs.rm(outputDirectory, { recursive: true });
  }
  return { url: `http://127.0.0.1:${server.address().port}/`, stop };
}
