import { siteDrawingsQuery, sitesQuery } from "@threadmark/api";
import { range } from "es-toolkit";
import { buildDrawing, buildSite } from "../../support/documentBuilders.js";
import { readDocument, writeDocuments } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { openApi } from "../../support/openApi.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const getIds = (rows) => rows.map((row) => row.id).sort();

async function listIds(membership, query, params) {
  const api = await openApi(membership);
  return getIds((await api.readList({ query, params, membership })).rows);
}

test("a member with 100 sites lists exactly those", async () => {
  const { company, addMember } = await createScenario();
  const sites = range(100).map(() => buildSite(company));
  await writeDocuments("sites", sites);

  const guest = await addMember("guest", { permissions: { site_ids: getIds(sites) } });

  expect(await listIds(guest, sitesQuery)).toEqual(getIds(sites));
});

test("an operative who is granted 500 drawings at once lists exactly those", async () => {
  const { site, floor, admin, addMember } = await createScenario();
  const drawings = range(500).map(() => buildDrawing(floor, { floor_id: "large-floor" }));
  await writeDocuments("drawings", drawings);
  const { id, user_id } = await addMember("operative", { drawing_ids: [] });

  const scope = { site_id: site.id, floor_id: "large-floor" };
  await runCommandAs(admin, "grantDrawingAccess", { ...scope, user_id });

  // The SDK tests `instanceof Array`, which an array from `fetch` fails inside Jest's sandbox.
  const operative = JSON.parse(JSON.stringify(await readDocument("memberships", id)));
  expect(await listIds(operative, siteDrawingsQuery, scope)).toEqual(getIds(drawings));
});
