import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import sirv from "sirv";
import { hasValidSignature } from "./hasValidSignature.js";

const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "GET, PUT",
  "Access-Control-Allow-Headers": "Content-Type, If-None-Match, Range",
};

/** Stores the body whole or not at all, and resolves with the status code. */
async function storeObject(request, directory, diskPath) {
  const partialPath = path.join(directory, `${randomUUID()}.partial`);
  try {
    await pipeline(request, fs.createWriteStream(partialPath));
    if (request.headers["if-none-match"] === "*" && fs.existsSync(diskPath)) return 412;
    fs.mkdirSync(path.dirname(diskPath), { recursive: true });
    fs.renameSync(partialPath, diskPath);
    return 200;
  } finally {
    fs.rmSync(partialPath, { force: true });
  }
}

/** Serves the part of the S3 protocol that Threadmark uses: presigned GET, PUT and DELETE. */
export async function startObjectStore({ port, host = "127.0.0.1", directory }) {
  fs.mkdirSync(directory, { recursive: true });
  const serveFile = sirv(directory, { dev: true, extensions: [] });

  async function handleRequest(request, response) {
    const sendStatus = (status) => response.writeHead(status).end();
    response.setHeaders(new Headers(CORS_HEADERS));
    if (request.method === "OPTIONS") return sendStatus(204);

    // The URL parser removes ".." segments, so the path stays inside `directory`.
    const url = new URL(request.url, `http://${request.headers.host}`);
    const diskPath = path.join(directory, url.pathname);
    if (!(await hasValidSignature(request, url))) return sendStatus(403);
    if (request.method === "GET") return serveFile(request, response);
    if (request.method === "PUT")
      return sendStatus(await storeObject(request, directory, diskPath));
    if (request.method !== "DELETE") return sendStatus(405);
    fs.rmSync(diskPath, { force: true });
    return sendStatus(204);
  }

  const server = http.createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.writeHead(500).end(error.message));
  });
  await once(server.listen(port, host), "listening");

  async function stop() {
    server.close().closeAllConnections();
    await once(server, "close");
  }
  return { stop };
}
