import { getScope } from "@threadmark/domain";
import { runTransaction } from "@threadmark/functions/src/platform/documentStore.js";
import { priceHistory } from "@threadmark/functions/src/rates/priceHistory.js";
import { randomUUID } from "node:crypto";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createCompany, createMember, createScenario } from "../../support/fixtures.js";
import { BATT_RATE, COLLAR_RATE, createRate } from "../../support/rateFixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

let scenario;
let rate;

beforeEach(async () => {
  scenario = await createScenario();
  rate = await createRate(scenario.company, BATT_RATE);
});

const runAsAdmin = (name, input) => runCommandAs(scenario.admin, name, input);
const listRates = () =>
  listDocuments("rates", { company_id: scenario.company.id, archived: false });

describe("editing rates", () => {
  test("addRate stores the typed price as pounds and pence", async () => {
    const { rate_id } = await runAsAdmin("addRate", { ...COLLAR_RATE, unit_price: "12,5" });
    expect(await readDocument("rates", rate_id)).toMatchObject({ unit_price: "12.50" });
  });

  test("addRate refuses a code in use, whatever its case", async () => {
    await expect(runAsAdmin("addRate", { ...COLLAR_RATE, code: "fs-001" })).rejects.toMatchObject({
      code: "rate_code_in_use",
    });
  });

  test("changeRate replaces the rate and leaves the old price as it was", async () => {
    await runAsAdmin("changeRate", { ...BATT_RATE, rate_id: rate.id, unit_price: "50" });
    expect(await listRates()).toMatchObject([{ code: "FS-001", unit_price: "50.00" }]);
    expect(await readDocument("rates", rate.id)).toMatchObject({ unit_price: "45.50" });
  });

  test("changeRate refuses a rate that someone has already changed", async () => {
    const input = { ...BATT_RATE, rate_id: rate.id, unit_price: "50" };
    await runAsAdmin("changeRate", input);
    await expect(runAsAdmin("changeRate", input)).rejects.toMatchObject({
      code: "rate_superseded",
    });
  });

  test("retireRate takes the rate off the schedule, with an audit event", async () => {
    await runAsAdmin("retireRate", { rate_id: rate.id });
    expect(await listRates()).toEqual([]);
    expect(await listDocuments("auditEvents", { entity_id: rate.id })).toMatchObject([
      { action: "rate.retired", before: BATT_RATE },
    ]);
  });

  describe.each(["addRate", "changeRate", "retireRate"])("%s", (name) => {
    const runAs = (member, options) =>
      runCommandAs(member, name, { ...COLLAR_RATE, rate_id: rate.id }, options);

    test.each(["site_admin", "operative", "guest"])("refuses a %s", async (role) => {
      await expect(runAs(await scenario.addMember(role))).rejects.toMatchObject({
        code: "permission_denied",
      });
    });

    test("refuses a signed-out caller", async () => {
      await expect(runAs(null)).rejects.toMatchObject({ code: "signed_out" });
    });

    test("refuses a lapsed company", async () => {
      await writeDocument("companies", { id: scenario.company.id, subscription_status: "lapsed" });
      await expect(runAs(scenario.admin)).rejects.toMatchObject({ code: "subscription_lapsed" });
    });
  });

  test("another company's admin cannot find the rate", async () => {
    const outsider = await createMember(await createCompany(), { role: "company_admin" });
    await expect(runCommandAs(outsider, "retireRate", { rate_id: rate.id })).rejects.toMatchObject({
      code: "not_found",
    });
  });
});

describe("priceHistory", () => {
  async function priceLines(rate_lines) {
    const history = {
      id: randomUUID(),
      ...getScope(scenario.drawing),
      effective_at: "2027-01-08T10:00:00.000Z",
    };
    if (rate_lines) await writeDocument("historyPrices", { ...history, rate_lines });
    await runTransaction((store) => priceHistory({ store }, history));
    return readDocument("historyPrices", history.id);
  }

  test("stores each line's rate and the total", async () => {
    expect(await priceLines([{ rate_id: rate.id, quantity: "2" }])).toMatchObject({
      priced_lines: [{ ...BATT_RATE, quantity: "2" }],
      price_total: "91.00",
      validation_error: null,
    });
  });

  test("uses the rate that the user saw, although it was replaced", async () => {
    await runAsAdmin("changeRate", { ...BATT_RATE, rate_id: rate.id, unit_price: "50" });
    expect((await priceLines([{ rate_id: rate.id, quantity: "1" }])).price_total).toBe("45.50");
  });

  test("prices a line that has only a code at the rate in force", async () => {
    await runAsAdmin("changeRate", { ...BATT_RATE, rate_id: rate.id, unit_price: "50" });
    expect((await priceLines([{ rate_code: "fs-001", quantity: "2" }])).price_total).toBe("100.00");
  });

  test("adds nothing for a code that is not in the schedule", async () => {
    const lines = ["FS-001", "FS-999"].map((rate_code) => ({ rate_code, quantity: "1" }));
    expect((await priceLines(lines)).price_total).toBe("45.50");
  });

  test("keeps its first price when the trigger is repeated", async () => {
    const price = await priceLines([{ rate_code: "FS-001", quantity: "1" }]);
    await runAsAdmin("changeRate", { ...BATT_RATE, rate_id: rate.id, unit_price: "50" });
    await runTransaction((store) => priceHistory({ store }, price));
    expect((await readDocument("historyPrices", price.id)).price_total).toBe("45.50");
  });

  test("writes nothing for a history with no lines", async () => {
    expect(await priceLines(null)).toBeNull();
  });

  test("does not reveal another company's rate", async () => {
    const otherRate = await createRate(await createCompany(), COLLAR_RATE);
    expect(await priceLines([{ rate_id: otherRate.id, quantity: "1" }])).toMatchObject({
      priced_lines: [],
      validation_error: "rate_unknown",
    });
  });

  test.each([
    ["text", () => ["line"]],
    ["a path for an id", () => [{ rate_id: "a/b", quantity: "1" }]],
    ["a quantity of 0", () => [{ rate_id: rate.id, quantity: "0" }]],
    ["its own price", () => [{ rate_id: rate.id, quantity: "1", unit_price: "1.00" }]],
  ])("stores an error for a line with %s", async (_, buildLines) => {
    expect(await priceLines(buildLines())).toMatchObject({
      price_total: null,
      validation_error: "rate_lines_invalid",
    });
  });
});
