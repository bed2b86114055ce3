import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { buildMedia, getInstantInDays } from "../support/documentBuilders.js";
import { createRulesFixture } from "./createRulesFixture.js";
import { buildHistory, buildPin, buildPrice } from "./ownerDocuments.js";
import { buildCreate, buildUpdate, canCommit, seedDocuments } from "./rulesEnvironment.js";

let fixture;
let otherFixture;
let operative;

beforeAll(async () => {
  [fixture, otherFixture] = await Promise.all([createRulesFixture(), createRulesFixture()]);
  ({ operative } = fixture.actors);
});

function canCreatePin(overrides, times) {
  return canCommit(operative, buildCreate("pins", buildPin(fixture, operative, overrides), times));
}

function canSubmit(overrides, actor = operative) {
  return canCommit(actor, buildCreate("histories", buildHistory(fixture, actor, overrides)));
}

async function seedHistory(author, overrides) {
  const history = buildHistory(fixture, author, overrides);
  await seedDocuments({ histories: [history] });
  return history;
}

describe("a new pin", () => {
  test.each([
    { status: "compliant" },
    { next_due: "2030-01-01" },
    { archived: true },
    { chain_hash: "forged" },
    { created_by_name: "Priya Shah" },
    { x: 1.01 },
    { y: "0.5" },
    { asset_ref: "" },
    { description: null },
    { discipline: "asbestos" },
    { created_by: "someone-else" },
    { request_id: "" },
    { site_id: "another-site" },
    { floor_id: "another-floor" },
    { template_family_id: "another-family" },
  ])("is refused with %j", async (overrides) => {
    expect(await canCreatePin(overrides)).toBe(false);
  });

  test.each([
    ["asset_ref", 60],
    ["description", 200],
  ])("takes %s of up to %d characters", async (field, maxLength) => {
    const results = await Promise.all(
      [maxLength, maxLength + 1].map((length) => canCreatePin({ [field]: "a".repeat(length) })),
    );

    expect(results).toEqual([true, false]);
  });

  test("needs a timestamp as its created_at", async () => {
    expect(await canCreatePin({}, { created_at: "yesterday" })).toBe(false);
  });

  test.each(["received_at", "updated_at"])("cannot choose its %s", async (field) => {
    expect(await canCreatePin({}, { [field]: new Date(0) })).toBe(false);
  });

  test("cannot use another company's template", async () => {
    const { id, template_family_id } = otherFixture.template;

    expect(await canCreatePin({ template_id: id, template_family_id })).toBe(false);
  });

  test("cannot be put on another company's drawing", async () => {
    const { companyAdmin } = fixture.actors;
    const pin = buildPin({ ...fixture, drawing: otherFixture.drawing }, companyAdmin, {
      company_id: fixture.company.id,
    });

    expect(await canCommit(companyAdmin, buildCreate("pins", pin))).toBe(false);
  });
});

describe("a new history", () => {
  test.each([
    { effective_at: "2030-01-01T00:00:00.000Z" },
    { price_total: "1.00" },
    { client_uuid: "another-id" },
    { state: "draft" },
    { outcome: "compliant" },
    { answers: "none" },
    { outcome_reason: 1 },
    { used_all_checks_pass: "yes" },
    { media_ids: "photo" },
    { correction_reason: "Nothing is corrected" },
    { template_version: 2 },
    { template_name: "Full door survey" },
    { pin_id: "absent" },
  ])("is refused with %j", async (overrides) => {
    expect(await canSubmit(overrides)).toBe(false);
  });

  test("cannot name a pin on another drawing", async () => {
    expect(await canSubmit({ pin_id: otherFixture.pin.id })).toBe(false);
  });

  test("cannot list more than 20 media items", async () => {
    expect(await canSubmit({ media_ids: range(21).map(String) })).toBe(false);
  });

  test("cannot hold more than 500 answers", async () => {
    const answers = Object.fromEntries(range(501).map((index) => [`field_${index}`, "pass"]));

    expect(await canSubmit({ answers })).toBe(false);
  });

  test("cannot use another company's template", async () => {
    expect(await canSubmit({ template_id: otherFixture.template.id })).toBe(false);
  });

  test("cannot be written a second time", async () => {
    const history = await seedHistory(operative);

    expect(await canCommit(operative, buildCreate("histories", history))).toBe(false);
  });
});

describe("a correction", () => {
  const getCorrection = ({ id }) => ({ supersedes_id: id, correction_reason: "Wrong door" });

  test.each([
    ["operative", "operative", true],
    ["siteAdmin", "operative", true],
    ["operative", "siteAdmin", false],
  ])("by %s of a history by %s is allowed: %s", async (actorName, authorName, expected) => {
    const original = await seedHistory(fixture.actors[authorName]);

    expect(await canSubmit(getCorrection(original), fixture.actors[actorName])).toBe(expected);
  });

  test("needs a reason", async () => {
    const correction = getCorrection(await seedHistory(operative));

    expect(await canSubmit({ ...correction, correction_reason: "" })).toBe(false);
  });

  test("must be on the original's pin", async () => {
    const original = await seedHistory(operative, { pin_id: "another-pin" });

    expect(await canSubmit(getCorrection(original))).toBe(false);
  });

  test("commits with its price and 20 media documents in one batch", async () => {
    const history = buildHistory(fixture, operative, {
      ...getCorrection(await seedHistory(operative)),
      media_ids: range(20).map(() => randomUUID()),
    });

    const isAllowed = await canCommit(
      operative,
      buildCreate("histories", history),
      buildCreate("historyPrices", buildPrice(history)),
      ...history.media_ids.map((id) => buildCreate("media", buildMedia(history, { id }))),
    );

    expect(isAllowed).toBe(true);
  });
});

describe("a history's price", () => {
  test.each([
    { price_total: "999.00" },
    { priced_lines: [] },
    { rate_lines: [] },
    { rate_lines: "closer" },
    { site_id: "another-site" },
  ])("is refused with %j", async (overrides) => {
    const history = buildHistory(fixture, operative);
    const price = buildCreate("historyPrices", buildPrice(history, overrides));

    expect(await canCommit(operative, buildCreate("histories", history), price)).toBe(false);
  });

  test("is refused without a history", async () => {
    const price = buildPrice(buildHistory(fixture, operative));

    expect(await canCommit(operative, buildCreate("historyPrices", price))).toBe(false);
  });

  test("cannot be added after its history", async () => {
    const price = buildPrice(await seedHistory(operative));

    expect(await canCommit(operative, buildCreate("historyPrices", price))).toBe(false);
  });
});

describe("a media document", () => {
  test.each([
    { id: "unlisted" },
    { storage_path: "another-company/media/1/original.jpg" },
    { upload_state: "uploaded" },
    { is_latest: true },
    { duration_s: 90 },
    { field_key: 1 },
    { width_px: -1 },
    { height_px: -1 },
    { size_bytes: "1" },
    { captured_at: 1 },
    { source: "scanner" },
    { markup: "arrow" },
    { pin_id: "another-pin" },
  ])("is refused with %j", async (overrides) => {
    const id = randomUUID();
    const history = buildHistory(fixture, operative, { media_ids: [id] });
    const media = buildCreate("media", buildMedia(history, { id, ...overrides }));

    expect(await canCommit(operative, buildCreate("histories", history), media)).toBe(false);
  });

  test("cannot be added after its history", async () => {
    const id = randomUUID();
    const media = buildMedia(await seedHistory(operative, { media_ids: [id] }), { id });

    expect(await canCommit(operative, buildCreate("media", media))).toBe(false);
  });

  test.each([
    ["failed", { upload_state: "uploaded" }, true],
    ["uploaded", { upload_state: "pending" }, false],
    ["pending", { upload_state: "uploaded", markup: [{ type: "arrow" }] }, false],
  ])("that is %s may take %j: %s", async (upload_state, changes, expected) => {
    const media = buildMedia(buildHistory(fixture, operative), { upload_state });
    await seedDocuments({ media: [media] });

    expect(await canCommit(operative, buildUpdate("media", media, changes))).toBe(expected);
  });
});

describe.each([
  ["pins", buildPin],
  ["histories", buildHistory],
])("%s synced late", (collection, build) => {
  async function canSync(drawing, created_at) {
    const lateFixture = await createRulesFixture({ drawing });
    const author = lateFixture.actors.operative;
    await seedDocuments({ pins: [{ ...lateFixture.pin, archived: Boolean(drawing.archived) }] });
    return canCommit(author, buildCreate(collection, build(lateFixture, author, { created_at })));
  }

  test.each([
    ["made before an expiry 6 days ago", -6, -6.1, true],
    ["made before an expiry 8 days ago", -8, -8.1, false],
    ["made after the expiry", -1, -0.9, false],
  ])("%s", async (_description, expiryDay, creationDay, expected) => {
    const drawing = { expires_at: getInstantInDays(expiryDay) };

    expect(await canSync(drawing, getInstantInDays(creationDay))).toBe(expected);
  });

  test("are accepted after their drawing and pin were archived", async () => {
    expect(await canSync({ archived: true }, getInstantInDays(-1))).toBe(true);
  });
});
