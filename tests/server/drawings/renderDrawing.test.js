import { postFile } from "@threadmark/api";
import { MAX_DRAWING_FILE_BYTES } from "@threadmark/domain";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { buildPdf } from "../../support/buildPdf.js";
import { createScenario } from "../../support/fixtures.js";
import { openApi } from "../../support/openApi.js";

const A4_PORTRAIT = { width: 595, height: 842 };

// The transformation that gives the stored pixels for each EXIF orientation.
const STORED_TRANSFORMS = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

let scenario;

async function upload(bytes, url, { method, headers }) {
  const response = await fetch(url, { method, headers, body: bytes });
  return { status: response.status, body: await response.text() };
}

async function render(bytes, input, member = scenario.admin, companyId = scenario.company.id) {
  const services = { api: await openApi(member), files: { upload } };
  return postFile(services, "renderDrawing", bytes, { companyId, input });
}

function createImage(width, height, background = "white") {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** 120 x 80 px, with a red top left quarter. */
async function createMarkedImage(background) {
  const input = await createImage(60, 40, "red").png().toBuffer();
  const image = createImage(120, 80, background).composite([{ input, left: 0, top: 0 }]);
  return sharp(await image.png().toBuffer());
}

/** The colours of the quarters, in reading order. */
async function describeQuarters({ base64 }) {
  const image = sharp(Buffer.from(base64, "base64")).resize(2, 2, { fit: "fill" });
  const pixels = await image.raw().toBuffer();
  const describePixel = (red, green) =>
    green > 127 ? "white" : ["black", "red"][Number(red > 127)];
  return [0, 3, 6, 9].map((offset) => describePixel(pixels[offset], pixels[offset + 1])).join(" ");
}

beforeAll(async () => {
  scenario = await createScenario();
});

describe("a PDF", () => {
  test.each([
    [0, 2894, 4096, "red white white white"],
    [90, 4096, 2894, "white red white white"],
    [270, 4096, 2894, "white white red white"],
  ])("with /Rotate %d is %d x %d px and upright", async (rotate, width_px, height_px, quarters) => {
    const plan = await render(buildPdf([{ ...A4_PORTRAIT, rotate }]));

    expect(plan).toMatchObject({ width_px, height_px, original_extension: "pdf" });
    expect(await describeQuarters(plan)).toBe(quarters);
  });

  test("gives the chosen page and the page count", async () => {
    const bytes = buildPdf([A4_PORTRAIT, { width: 800, height: 100 }]);

    expect(await render(bytes, { page_number: 2 })).toMatchObject({
      height_px: 512,
      page_count: 2,
    });
  });

  test("is recognised after leading bytes", async () => {
    const bytes = Buffer.concat([Buffer.from("\r\n\r\n"), buildPdf([{ width: 800, height: 100 }])]);

    expect(await render(bytes)).toMatchObject({ original_extension: "pdf" });
  });

  test("has no page past its last", async () => {
    await expect(render(buildPdf([A4_PORTRAIT]), { page_number: 2 })).rejects.toMatchObject({
      code: "drawing_page_missing",
      details: { page_count: 1 },
    });
  });
});

describe("an image", () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    "with EXIF orientation %d is upright",
    async (orientation) => {
      const stored = STORED_TRANSFORMS[orientation](await createMarkedImage());

      const plan = await render(await stored.withMetadata({ orientation }).jpeg().toBuffer());

      expect(plan).toMatchObject({ width_px: 120, height_px: 80 });
      expect(await describeQuarters(plan)).toBe("red white white white");
    },
  );

  test.each([
    ["transparent PNG", (image) => image.png()],
    ["16-bit PNG", (image) => image.toColourspace("rgb16").png()],
    ["transparent WebP", (image) => image.webp()],
    ["CMYK JPEG", (image) => image.flatten({ background: "white" }).toColourspace("cmyk").jpeg()],
  ])("that is a %s comes out in colour on white", async (_description, encode) => {
    const bytes = await encode(await createMarkedImage("transparent")).toBuffer();

    expect(await describeQuarters(await render(bytes))).toBe("red white white white");
  });

  test("is turned clockwise on request", async () => {
    const bytes = await (await createMarkedImage()).toBuffer();

    const plan = await render(bytes, { rotation_degrees: 90 });

    expect(plan).toMatchObject({ width_px: 80, height_px: 120 });
    expect(await describeQuarters(plan)).toBe("white red white white");
  });

  test("of 6000 x 6000 px is reduced to a bitmap that Android can draw", async () => {
    const plan = await render(await createImage(6000, 6000).jpeg().toBuffer());

    expect(plan).toMatchObject({ width_px: 4096, height_px: 4096 });
  });

  test("past the pixel limit is refused from its header", async () => {
    const bytes = await createImage(8, 8).png().toBuffer();
    bytes.writeUInt32BE(20_000, 16);
    bytes.writeUInt32BE(20_000, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);

    await expect(render(bytes)).rejects.toMatchObject({ code: "drawing_too_many_pixels" });
  });

  test.each(["png", "jpeg"])("that is a truncated %s is reported as corrupt", async (format) => {
    const noise = { type: "gaussian", mean: 128, sigma: 30 };
    const image = sharp({ create: { width: 200, height: 200, channels: 3, noise } });
    const bytes = await image.toFormat(format).toBuffer();

    await expect(render(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: "drawing_file_corrupt",
    });
  });
});

test.each([
  ["file_empty", Buffer.alloc(0)],
  ["file_too_large", Buffer.alloc(MAX_DRAWING_FILE_BYTES + 1)],
  ["drawing_type_unsupported", Buffer.from("Floor 4, fire strategy")],
  ["drawing_file_corrupt", Buffer.from("%PDF-1.7\n1 0 obj\n<< /Ty")],
  ["drawing_password_protected", buildPdf([A4_PORTRAIT], { isEncrypted: true })],
])("a bad file is refused with %s", async (code, bytes) => {
  await expect(render(bytes)).rejects.toMatchObject({ code });
});

describe("access", () => {
  const bytes = buildPdf([A4_PORTRAIT]);

  test.each(["operative", "guest"])("the role %s is refused", async (role) => {
    const result = render(bytes, {}, await scenario.addMember(role));

    await expect(result).rejects.toMatchObject({ code: "permission_denied" });
  });

  test("another company's admin is refused", async () => {
    const { admin } = await createScenario();

    await expect(render(bytes, {}, admin)).rejects.toMatchObject({ code: "permission_denied" });
  });

  test("a lapsed company is refused", async () => {
    const { admin } = await createScenario({ company: { subscription_status: "lapsed" } });

    const result = render(bytes, {}, admin, admin.company_id);

    await expect(result).rejects.toMatchObject({ code: "subscription_lapsed" });
  });

  test("a request without a token is refused", async () => {
    const url = (await openApi(null)).getFunctionUrl("renderDrawing");

    const { body } = await upload(bytes, url, { method: "POST" });

    expect(JSON.parse(body).error.code).toBe("signed_out");
  });
});
