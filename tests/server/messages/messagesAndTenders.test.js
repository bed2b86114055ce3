import { applyMessage } from "@threadmark/functions/src/messages/applyMessage.js";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { buildMessage } from "../../support/messageFixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";

async function postMessage({ site, admin }, overrides) {
  const message = await writeDocument("messages", buildMessage({ site, author: admin }, overrides));
  await waitUntil(async () => (await readDocument("messages", message.id)).created_by_name);
  return message;
}

describe("a message", () => {
  test("is counted once although its trigger arrives twice", async () => {
    const { id, thread_id } = await postMessage(await createScenario());

    await applyMessage(id);

    expect(await readDocument("threads", thread_id)).toMatchObject({
      title: "Riverside Estate",
      message_count: 1,
    });
  });

  test("whose trigger arrives late does not replace a newer one as the last", async () => {
    const scenario = await createScenario();
    await postMessage(scenario, { body: "Newer" });

    const { thread_id } = await postMessage(scenario, {
      body: "Older",
      received_at: getInstantInDays(-1),
    });

    expect((await readDocument("threads", thread_id)).last_message.preview).toBe("Newer");
  });
});

describe("listTenders", () => {
  test("serves what Firestore holds", async () => {
    const { tenders } = await runCommandAs((await createScenario()).admin, "listTenders", {});

    expect(await readDocument("tenders", tenders[0].id)).toMatchObject(tenders[0]);
  });

  test("reopens samples that have closed", async () => {
    const now = getInstantInDays(60);

    const { tenders } = await runCommandAs(
      (await createScenario()).admin,
      "listTenders",
      {},
      { now },
    );

    expect(tenders.filter((tender) => tender.closes_at >= now.slice(0, 10))).toHaveLength(8);
  });

  test("refuses someone who is signed out", async () => {
    await expect(runCommandAs(null, "listTenders", {})).rejects.toMatchObject({
      code: "signed_out",
    });
  });

  test("refuses someone who is not a member of the company", async () => {
    const [{ admin }, { company }] = await Promise.all([createScenario(), createScenario()]);

    const result = runCommandAs(admin, "listTenders", {}, { companyId: company.id });

    await expect(result).rejects.toMatchObject({ code: "permission_denied" });
  });
});
