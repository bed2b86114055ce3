import { createScenario } from "../support/fixtures.js";
import { openApi } from "../support/openApi.js";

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
