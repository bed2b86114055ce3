import {
  drawingLatestHistoriesQuery,
  drawingPinsQuery,
  pinQuery,
  ratesQuery,
  siteFloorsQuery,
  sitesQuery,
} from "@threadmark/api";
import { CURSOR_LAG_MS } from "@threadmark/api/firestore/buildListResult.js";
import { downloadScope } from "@threadmark/mobile/src/sync/downloads/downloadScope.js";
import { delay, range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { buildFloor, buildSite } from "../support/documentBuilders.js";
import { readDocument, writeDocuments } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { openApi } from "../support/openApi.js";
import { openTestWorkspace } from "../support/openTestWorkspace.js";
import { BATT_RATE, COLLAR_RATE, createRate } from "../support/rateFixtures.js";
import { waitUntil } from "../support/waitUntil.js";

async function createFloors(floorCount) {
  const scenario = await createScenario();
  const floors = range(floorCount - 1).map(() => buildFloor(scenario.building));
  await writeDocuments("floors", floors);
  return { ...scenario, floors, api: await openApi(scenario.admin) };
}

// Floors have no trigger, so a thousand are cheap to write.
const wholeFloorsQuery = { ...siteFloorsQuery, isIncremental: false };

test.each([
  ["a whole", wholeFloorsQuery],
  ["an incremental", siteFloorsQuery],
])("%s list is complete over several pages that share one timestamp", async (_kind, query) => {
  const { api, admin, site } = await createFloors(1100);

  const { rows } = await api.readList({ query, params: site, membership: admin });

  expect(new Set(rows.map(({ id }) => id)).size).toBe(1100);
});

test("a read past a cursor brings only what changed", async () => {
  const { api, admin, site, floors } = await createFloors(20);
  const request = { query: siteFloorsQuery, params: site, membership: admin };
  await delay(CURSOR_LAG_MS);
  const { cursor } = await api.readList(request);
  await writeDocuments("floors", [{ id: floors[0].id, name: "Roof" }]);

  expect((await api.readList(request, cursor)).rows).toMatchObject([{ name: "Roof" }]);
});

test("a filtered incremental list drops a row that stops matching", async () => {
  const scenario = await createScenario();
  const { admin, drawing } = scenario;
  const { lists, close } = await openTestWorkspace({ member: admin, api: await openApi(admin) });
  const pin = await scenario.addPin();
  async function submitAndRefresh() {
    const { id } = await scenario.addHistory(pin);
    await waitUntil(
      async () => (await lists.refresh(drawingPinsQuery, drawing))[0].last_history_id === id,
    );
    return { id, rows: await lists.refresh(drawingLatestHistoriesQuery, drawing) };
  }

  await submitAndRefresh();
  const { id, rows } = await submitAndRefresh();
  close();

  expect(rows).toMatchObject([{ id }]);
});

test("a member with more sites than one query holds has a cursor for each part", async () => {
  const scenario = await createScenario();
  const sites = range(70).map(() => buildSite(scenario.company));
  await writeDocuments("sites", sites);
  const guest = await scenario.addMember("guest", {
    permissions: { site_ids: sites.map(({ id }) => id) },
  });
  const api = await openApi(guest);
  const request = { query: sitesQuery, params: {}, membership: guest };
  await delay(CURSOR_LAG_MS);
  const { cursor } = await api.readList(request);
  await writeDocuments("sites", [sites[0], sites[69]]);

  const { rows } = await api.readList(request, cursor);

  expect(rows.map(({ id }) => id)).toEqual([sites[0].id, sites[69].id]);
});

test("a cursor stays behind writes that had only just committed", async () => {
  const { api, admin, site, floors } = await createFloors(2);
  const request = { query: siteFloorsQuery, params: site, membership: admin };
  await writeDocuments("floors", [{ id: floors[0].id, name: "Roof" }]);
  const { updated_at } = await readDocument("floors", floors[0].id);
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.parse(updated_at) + 100);
  const { cursor } = await api.readList(request).finally(() => clock.mockRestore());

  const { rows } = await api.readList(request, cursor);

  expect(rows.map(({ name }) => name)).toContain("Roof");
});

test("a second download reads only the rates that have changed", async () => {
  const { admin, company, site } = await createScenario({ drawing: { archived: true } });
  await createRate(company, BATT_RATE);
  const api = await openApi(admin);
  const workspace = await openTestWorkspace({ member: admin, api });
  const download = () => downloadScope(workspace, { site_id: site.id }, {});
  const getNowMs = jest.spyOn(Date, "now").mockReturnValue(Date.now() + CURSOR_LAG_MS);
  await download();
  getNowMs.mockRestore();
  const newRate = await createRate(company, COLLAR_RATE);
  const readList = jest.spyOn(api, "readList");

  await download();

  workspace.close();
  const callIndex = readList.mock.calls.findIndex(([{ query }]) => query === ratesQuery);
  const { rows } = await readList.mock.results[callIndex].value;
  expect(rows.map(({ id }) => id)).toEqual([newRate.id]);
});

describe("a list that names an id", () => {
  async function createPinRequest(scenario, membership, id) {
    const request = { query: pinQuery, params: { ...scenario.drawing, id }, membership };
    return { api: await openApi(membership), request };
  }

  test("is empty when the document is absent", async () => {
    const scenario = await createScenario();
    const { api, request } = await createPinRequest(scenario, scenario.admin, randomUUID());

    expect((await api.readList(request)).rows).toEqual([]);
  });

  test("is empty when the document is outside the member's access", async () => {
    const scenario = await createScenario();
    const operative = await scenario.addMember("operative", { drawing_ids: [] });
    const { api, request } = await createPinRequest(
      scenario,
      operative,
      (await scenario.addPin()).id,
    );

    expect((await api.readList(request)).rows).toEqual([]);
  });

  test("gains the document when it is created after the listener started", async () => {
    const scenario = await createScenario();
    const { api, request } = await createPinRequest(scenario, scenario.admin, randomUUID());
    const rowCounts = [];
    const stop = api.watchList(
      request,
      null,
      ({ rows }) => rowCounts.push(rows.length),
      console.error,
    );
    await waitUntil(() => rowCounts.length > 0);

    await scenario.addPin({ id: request.params.id });

    await waitUntil(() => rowCounts.includes(1));
    stop();
    expect(rowCounts[0]).toBe(0);
  });
});
