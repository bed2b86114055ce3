import { chromium } from "playwright-core";
import { findProgram } from "../runner/checkPrerequisites.js";

/** The Chromium on PATH, headless and able to reach only the loopback interface. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findProgram("chromium"),
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost"],
    // The caller closes it, after which it may still have emulators to stop.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
