import { once } from "node:events";
import http from "node:http";
import path from "node:path";
import sirv from "sirv";
import { SetupError } from "../runner/checkPrerequisites.js";
import { spawnExpo } from "../runner/spawnExpo.js";

const PREVIEW_DIRECTORY = path.resolve("build", "preview");

/** Exports the browser preview. Metro keeps its cache, so only changed files are compiled again. */
export async function exportPreview(startService) {
  const expo = await startService(() =>
    spawnExpo(["export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_DIRECTORY], {
      stdio: ["ignore", "ignore", "inherit"],
    }),
  );
  if ((await expo.exited) !== 0) throw new SetupError("The browser preview failed to bundle.");
}

/** Serves the exported preview on a free loopback port. */
export async function servePreview() {
  const server = http.createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
