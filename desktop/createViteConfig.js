import react from "@vitejs/plugin-react";

/** What the production and dev entries share. Relative URLs let the site run from any directory. */
export function createViteConfig() {
  return {
    base: "./",
    plugins: [react()],
    worker: { format: "es" },
    build: { outDir: "build", emptyOutDir: true, chunkSizeWarningLimit: 2000 },
  };
}
