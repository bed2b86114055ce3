import { createViteConfig } from "../../desktop/createViteConfig.js";

export default {
  ...createViteConfig(),
  logLevel: "warn",
  cacheDir: "../../build/vite-cache",
  // The scan for dependencies does not enter workers, and one found later reloads the page.
  optimizeDeps: { entries: ["index.html", "../../desktop/src/**/*Worker.js"] },
};
