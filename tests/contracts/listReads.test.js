import { drawingLatestHistoriesQuery, drawingPinsQuery, siteFloorsQuery } from "@threadmark/api";
import { range } from "es-toolkit";
import { buildFloor } from "../support/documentBuilders.js";
import { writeDocuments } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { openApi } from "../support/openApi.js";
import { openTestWorkspace } from "../support/openTestWorkspace.js";
import { waitUntil } from "../support/waitUntil.js";

async function createFloors(floorCount) {
  const scenario = await createScenario();
  const floors = range(floorCount - 1).map(() => buildFloor(scenario.building));
  await writeDocuments("floors", floors);
  return { ...scenario, floors, api: await openApi(scenario.admin) };
}

// Floors have no trigger, so a thousand are cheap to write.
const incrementalFloorsQuery = { ...siteFloorsQuery, isIncremental: true };

test.each([
  ["a whole", siteFloorsQuery],
  ["an incremental", incrementalFloorsQuery],
])("%s list is complete over several pages that share one timestamp", async (_kind, query) => {
  const { api, admin, site } = await createFloors(1100);

  const { rows } = await api.readList({ query, params: site, membership: admin });

  expect(new Set(rows.map(({ id }) => id)).size).toBe(1100);
});

test("a read past a cursor brings only what changed", async () => {
  const { api, admin, site, floors } = await createFloors(20);
  const request = { query: incrementalFloorsQuery, params: site, membership: admin };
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
