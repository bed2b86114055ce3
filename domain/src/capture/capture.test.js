import fc from "fast-check";
import { createMarkupShape, getMarkupPaths } from "./markup.js";
import { formatMediaCount, getExifCaptureInstant, validateVideo } from "./mediaRules.js";

const getPaths = (markup) => getMarkupPaths({ markup, width_px: 2000, height_px: 1000 });

describe("markup", () => {
  test("an arrow has its head where the drag ended", () => {
    const [path] = getPaths([{ type: "arrow", color: "red", points: [0.1, 0.5, 0.5, 0.5] }]);
    expect(path.d).toBe("M200 500L1000 500M909.9 543.4L1000 500L909.9 456.6");
  });

  test("a circle is round on a photo that is not square", () => {
    const [path] = getPaths([{ type: "circle", color: "red", points: [0.5, 0.2, 0.5, 0.8] }]);
    expect(path.d).toBe("M700 500A300 300 0 1 0 1300 500A300 300 0 1 0 700 500Z");
  });

  test("a tap draws nothing", () => {
    const dragPoints = [
      [0.5, 0.5],
      [0.501, 0.5],
    ];
    expect(createMarkupShape({ type: "arrow", color: "red", dragPoints })).toBeNull();
  });

  test("a stored shape that is invalid is left out", () => {
    const markup = [null, { type: "arrow", color: '"/><script>', points: [0, 0, 1, 1] }];
    expect(getPaths(markup)).toEqual([]);
  });

  test("any drag, however long or far off the photo, gives a shape that can be drawn", () => {
    const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
    const drags = fc.array(fc.tuple(coordinate, coordinate), { maxLength: 900, size: "max" });
    fc.assert(
      fc.property(fc.constantFrom("arrow", "circle", "freehand"), drags, (type, points) => {
        const dragPoints = [[0, 0], ...points, [1, 1]];
        const [path] = getPaths([createMarkupShape({ type, color: "yellow", dragPoints })]);
        expect(path.d).toMatch(/^M[\d .MLAZ-]+$/);
      }),
      { seed: 5, numRuns: 50 },
    );
  });
});

describe("a video", () => {
  const video = { content_type: "video/quicktime", size_bytes: 1000, duration_s: 60.4 };

  test("may overrun 60 s by a few frames", () => {
    expect(validateVideo(video)).toBe("mov");
  });

  test.each([
    [{ duration_s: 61 }, "video_too_long"],
    [{ size_bytes: 600 * 1024 * 1024 }, "file_too_large"],
    [{ content_type: "video/webm" }, "video_format"],
  ])("with %j is refused", (overrides, code) => {
    expect(() => validateVideo({ ...video, ...overrides })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe("a gallery photo's capture time", () => {
  const DateTimeOriginal = "2027:06:01 09:30:15";

  test("uses the offset that the camera recorded", () => {
    const exif = { DateTimeOriginal, OffsetTimeOriginal: "-05:00" };
    expect(getExifCaptureInstant(exif, "Europe/London")).toBe("2027-06-01T14:30:15.000Z");
  });

  test("is in the company's time zone when no offset was recorded", () => {
    expect(getExifCaptureInstant({ DateTimeOriginal }, "Europe/London")).toBe(
      "2027-06-01T08:30:15.000Z",
    );
  });

  test.each([null, {}, { DateTimeOriginal: "0000:00:00 00:00:00" }])(
    "is unknown for %j",
    (exif) => {
      expect(getExifCaptureInstant(exif, "Europe/London")).toBeNull();
    },
  );
});

test.each([
  [[], ""],
  [["photo"], "1 photo"],
  [["video", "photo", "photo"], "2 photos, 1 video"],
])("formatMediaCount of %j is %j", (kinds, expectedText) => {
  expect(formatMediaCount(kinds.map((kind) => ({ kind })))).toBe(expectedText);
});
