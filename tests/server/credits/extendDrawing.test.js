import { range } from "es-toolkit";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const NOW = "2027-03-01T09:00:00.000Z";

async function createExtensionScenario({ credits, expires_at = "2027-02-01T09:00:00.000Z" }) {
  const scenario = await createScenario({ company: { credits }, drawing: { expires_at } });
  const { company, drawing, admin } = scenario;
  return {
    ...scenario,
    extend: (options) =>
      runCommandAs(admin, "extendDrawing", { drawing_id: drawing.id }, { now: NOW, ...options }),
    readExpiry: async () => (await readDocument("drawings", drawing.id)).expires_at,
    readBalance: async () => (await readDocument("companyCredits", company.id)).credits,
    listLedger: () => listDocuments("creditLedger", { company_id: company.id }),
  };
}

test("an expired drawing is extended to 30 days from now", async () => {
  const { extend, readExpiry } = await createExtensionScenario({ credits: 1 });

  await extend();

  expect(await readExpiry()).toBe("2027-03-31T09:00:00.000Z");
});

test("an early extension adds 30 days to the current expiry", async () => {
  const expires_at = "2027-03-05T12:00:00.000Z";
  const { extend, readExpiry } = await createExtensionScenario({ credits: 1, expires_at });

  await extend();

  expect(await readExpiry()).toBe("2027-04-04T12:00:00.000Z");
});

test("the ledger records who spent the credit and on which drawing", async () => {
  const { extend, listLedger, drawing } = await createExtensionScenario({ credits: 3 });

  await extend();

  expect(await listLedger()).toMatchObject([
    { delta: -1, balance: 2, drawing_id: drawing.id, created_by_name: "Priya Shah" },
  ]);
});

test("with no credits the expiry stays", async () => {
  const { extend, readExpiry, drawing } = await createExtensionScenario({ credits: 0 });

  await expect(extend()).rejects.toMatchObject({ code: "no_credits" });

  expect(await readExpiry()).toBe(drawing.expires_at);
});

test("a retried request spends one credit", async () => {
  const { extend, readBalance } = await createExtensionScenario({ credits: 2 });

  await extend({ requestId: "same-request" });
  await extend({ requestId: "same-request" });

  expect(await readBalance()).toBe(1);
});

test("parallel extensions with one credit spend exactly one", async () => {
  const { extend, readBalance, listLedger } = await createExtensionScenario({ credits: 1 });

  const results = await Promise.allSettled(range(3).map(() => extend()));

  const outcomes = results.map((result) => result.reason?.code ?? "extended");
  expect(outcomes.sort()).toEqual(["extended", "no_credits", "no_credits"]);
  expect(await readBalance()).toBe(0);
  expect(await listLedger()).toHaveLength(1);
});
