import {
  BUCKET_NAME,
  OBJECT_STORE_CREDENTIALS,
} from "@threadmark/dev/objectStore/objectStoreSettings.js";
import { AwsClient } from "aws4fetch";
import getPort from "get-port";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { waitUntil } from "./waitUntil.js";

const PORT_OPTIONS = ["master", "volume", "filer", "s3"].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

async function createBucket(port) {
  const client = new AwsClient({ ...OBJECT_STORE_CREDENTIALS, service: "s3", retries: 0 });
  const request = client.fetch(`http://127.0.0.1:${port}/${BUCKET_NAME}`, { method: "PUT" });
  // The connection is refused until the server is up.
  return request.then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts a real S3-protocol server on loopback, with the development bucket and keys. */
export async function startSeaweedFs(binaryPath) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "threadmark-seaweedfs-"));
  const ports = {};
  for (const option of PORT_OPTIONS) ports[option] = await getPort({ host: "127.0.0.1" });
  const options = {
    ...ports,
    dir: directory,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.volumeSizeLimitMB": 16,
    s3: true,
    "s3.port.iceberg": 0,
    "s3.localSocket": path.join(directory, "s3.sock"),
    "filer.localSocket": path.join(directory, "filer.sock"),
  };
  const server = spawn(
    binaryPath,
    ["server", ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)],
    {
      cwd: directory,
      stdio: "ignore",
      env: {
        AWS_ACCESS_KEY_ID: OBJECT_STORE_CREDENTIALS.accessKeyId,
        AWS_SECRET_ACCESS_KEY: OBJECT_STORE_CREDENTIALS.secretAccessKey,
      },
    },
  );
  const exited = once(server, "close");

  async function stop() {
    server.kill("SIGKILL");
    await exited;
    fs.rmSync(directory, { recursive: true, force: true });
  }

  try {
    await waitUntil(() => createBucket(ports["s3.port"]));
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: ports["s3.port"], stop };
}
