import { once } from "node:events";
import http from "node:http";
import { buffer as readBuffer } from "node:stream/consumers";
import sharp from "sharp";
import { createTestDevice } from "../support/createTestDevice.js";

const HANDLERS = {
  "/file": (request, response) => response.end("new plan"),
  "/absent": (request, response) => response.writeHead(404).end(),
  "/stalled": (request, response) => response.writeHead(200, { "content-length": 100 }).write("x"),
  "/cut": (request, response) =>
    response.writeHead(200, { "content-length": 100 }).write("x", () => response.destroy()),
  "/count": async (request, response) =>
    response.writeHead(412).end(String((await readBuffer(request)).length)),
};

const server = http.createServer((request, response) => HANDLERS[request.url](request, response));
const getUrl = (path) => `http://127.0.0.1:${server.address().port}${path}`;

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => server.close());

describe("a download", () => {
  test.each([
    ["/cut", "unreachable"],
    ["/stalled", "timeout"],
    ["/absent", "file_missing"],
  ])("from %s fails as %s, and leaves the previous file", async (urlPath, code) => {
    const { files, controls } = createTestDevice();
    await files.writeText("plans/a.png", "old plan");

    const download = files.download(getUrl(urlPath), "plans/a.png", { timeoutMs: 1000 });

    await expect(download).rejects.toMatchObject({ code });
    expect(String(controls.readUri(await files.getUri("plans/a.png")))).toBe("old plan");
    expect(await files.listFiles("partial")).toEqual([]);
  });

  test("stops when its signal is aborted", async () => {
    const { files } = createTestDevice();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(files.download(getUrl("/stalled"), "a.png", options)).rejects.toMatchObject({
      code: "cancelled",
    });
  });

  test("to a full disk says so, and leaves no file", async () => {
    const { files, controls } = createTestDevice();
    controls.setDiskFull(true);
    await expect(files.download(getUrl("/file"), "a.png")).rejects.toMatchObject({
      code: "storage_write_failed",
    });
    expect(await files.getUri("a.png")).toBeNull();
  });
});

describe("an upload", () => {
  test("streams the file in parts, and gives the status of a refusal", async () => {
    const { files, controls } = createTestDevice();
    const uri = controls.createCacheFile("video.mp4", Buffer.alloc(1_000_000));
    const fractions = [];

    const result = await files.upload(uri, getUrl("/count"), {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(result).toEqual({ status: 412, body: "1000000" });
    expect(fractions[0]).toBeLessThan(0.1);
    expect(fractions.at(-1)).toBe(1);
  });

  test("of a purged file fails as missing, not as offline", async () => {
    const { files, controls } = createTestDevice();
    const uri = controls.createCacheFile("photo.jpg", "bytes");
    controls.emptyCacheDirectory();
    await expect(files.upload(uri, getUrl("/count"))).rejects.toMatchObject({
      code: "file_missing",
    });
  });
});

describe("resizing a photo", () => {
  // How each EXIF orientation stores an upright picture: mirrored first, then turned clockwise.
  const STORED_TRANSFORMS = [
    [1, false, 0],
    [2, true, 0],
    [3, false, 180],
    [4, true, 180],
    [5, true, 270],
    [6, false, 270],
    [7, true, 90],
    [8, false, 90],
  ];
  const PORTRAIT_WITH_WHITE_TOP_LEFT = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400"><rect width="300" height="400"/><rect width="100" height="100" fill="white"/></svg>',
  );

  test.each(STORED_TRANSFORMS)(
    "with EXIF orientation %i gives it upright and unmirrored",
    async (orientation, isMirrored, angle) => {
      const { imageProcessor, controls } = createTestDevice();
      const mirroredBytes = await sharp(PORTRAIT_WITH_WHITE_TOP_LEFT)
        .flop(isMirrored)
        .png()
        .toBuffer();
      const storedBytes = await sharp(mirroredBytes)
        .rotate(angle)
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();

      const photo = await imageProcessor.resizeImage(
        controls.createCacheFile("a.jpg", storedBytes),
        { maxSide: 200 },
      );

      const [topLeftValue] = await sharp(controls.readUri(photo.uri)).raw().toBuffer();
      expect(photo).toMatchObject({ width_px: 150, height_px: 200 });
      expect(topLeftValue).toBeGreaterThan(200);
    },
  );

  test("never enlarges it", async () => {
    const { imageProcessor, controls } = createTestDevice();
    const uri = controls.createCacheFile("a.svg", PORTRAIT_WITH_WHITE_TOP_LEFT);
    expect(await imageProcessor.resizeImage(uri, { maxSide: 2000 })).toMatchObject({
      height_px: 400,
    });
  });
});
