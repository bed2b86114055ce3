import { getInstantInDays } from "../support/documentBuilders.js";
import { readDocument } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { openApi } from "../support/openApi.js";
import { runCommandAs } from "../support/runCommandAs.js";

test("a signed-in user reads the server's time", async () => {
  const { admin } = await createScenario();
  const api = await openApi(admin);

  const { now } = await api.runCommand("readServerTime", {}, { requestId: "first" });

  expect(Math.abs(Date.parse(now) - Date.now())).toBeLessThan(60_000);
});

test("a refusal reaches the client with its code", async () => {
  const api = await openApi(null);

  const result = api.runCommand("readServerTime", {}, { requestId: "first" });

  await expect(result).rejects.toMatchObject({ code: "signed_out" });
});

test("an account is not deleted when the sign-in is a day old", async () => {
  const operative = await (await createScenario()).addMember("operative");

  const result = runCommandAs(operative, "deleteAccount", {}, { now: getInstantInDays(1) });

  await expect(result).rejects.toMatchObject({ code: "signed_out" });
});

test("a command's receipt expires a year after the command", async () => {
  const { admin } = await createScenario();
  const options = { requestId: "first", now: "2027-01-08T09:00:00.000Z" };

  await runCommandAs(admin, "createSite", { name: "Depot", address: "" }, options);

  const receipt = await readDocument("commandReceipts", `${admin.user_id}_createSite_first`);
  expect(receipt.expires_at).toBe("2028-01-08T09:00:00.000Z");
});
