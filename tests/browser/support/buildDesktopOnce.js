import { buildDesktop } from "@threadmark/dev/desktop/serveDesktopBuild.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";

/** Jest's `globalSetup` for the browser tests, which share one build. */
export default function buildDesktopOnce() {
  return buildDesktop(getTestPorts());
}
