import { createServer } from "vite";

/** Serves the desktop area's dev entry on `ports.desktop`, with hot reloading. */
export async function startDesktop({ ports, host = "127.0.0.1" }) {
  const server = await createServer({
    root: import.meta.dirname,
    define: { "import.meta.env.VITE_EMULATOR_PORTS": JSON.stringify(JSON.stringify(ports)) },
    server: { host, port: ports.desktop, strictPort: true },
  });
  await server.listen();
  return { stop: () => server.close() };
}
