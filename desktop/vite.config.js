import { defineConfig, loadEnv } from "vite";
import { createViteConfig } from "./createViteConfig.js";

const REQUIRED_SETTINGS = ["VITE_FIREBASE_API_KEY", "VITE_FIREBASE_PROJECT_ID"];

export default defineConfig(({ mode }) => {
  const environment = loadEnv(mode, import.meta.dirname);
  const missingNames = REQUIRED_SETTINGS.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(" and ")} in the environment or in desktop/.env`);
  }
  return createViteConfig();
});
