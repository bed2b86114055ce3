import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { once } from "node:events";
import net from "node:net";

const PROXIED_SERVICES = ["auth", "firestore", "functions"];

/**
 * A loopback TCP proxy in front of the emulators; give its `ports` to a client. `setMode` takes:
 * - "open";
 * - "cut": connections are refused, as in airplane mode;
 * - "stalled": connections open, and every byte is dropped;
 * - "responses_lost": requests arrive, and the connection closes in place of the response.
 */
export async function startNetworkProxy({ roundTripMs = 0 } = {}) {
  const targetPorts = getTestPorts();
  const sockets = new Set();
  let mode = "open";

  function forwardData(source, target, isResponse) {
    const runAfterLatency = (step) => (roundTripMs ? setTimeout(step, roundTripMs / 2) : step());
    sockets.add(source);
    source.setNoDelay();
    source.on("data", (data) => {
      if (isResponse && mode === "responses_lost") target.destroy();
      else if (mode !== "stalled") runAfterLatency(() => target.write(data));
    });
    source.on("error", () => target.destroy());
    source.on("close", () => {
      sockets.delete(source);
      runAfterLatency(() => target.end());
    });
  }

  async function listen(service) {
    const server = net.createServer((client) => {
      if (mode === "cut") {
        client.destroy();
        return;
      }
      const upstream = net.connect(targetPorts[service], "127.0.0.1");
      forwardData(client, upstream, false);
      forwardData(upstream, client, true);
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    return server;
  }

  const servers = await Promise.all(PROXIED_SERVICES.map(listen));
  const proxyPorts = PROXIED_SERVICES.map((service, index) => [
    service,
    servers[index].address().port,
  ]);
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    ports: { ...targetPorts, ...Object.fromEntries(proxyPorts) },

    setMode(nextMode) {
      // A connection that has lost bytes cannot carry on.
      if (nextMode === "cut" || mode === "stalled") dropConnections();
      mode = nextMode;
    },

    close() {
      dropConnections();
      servers.forEach((server) => server.close());
    },
  };
}
