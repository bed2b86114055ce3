import { drawingPinsQuery, drawingTagsQuery, pinQuery, siteSummariesQuery } from "@threadmark/api";
import { DAY_MS, getScope } from "@threadmark/domain";
import { createQueueItem } from "@threadmark/mobile/src/sync/queue/createQueueItem.js";
import { createTestStorage } from "../support/device/createTestStorage.js";
import * as builders from "../support/documentBuilders.js";
import { openTestWorkspace } from "../support/openTestWorkspace.js";

const company = builders.buildCompany();
const drawing = builders.buildDrawing(
  builders.buildFloor(builders.buildBuilding(builders.buildSite(company))),
);
const member = builders.buildMembership(company, { role: "company_admin" });
const pin = builders.buildPin({
  drawing,
  template: builders.buildTemplate(company),
  author: member,
});

/** A workspace that has sent a change to `pin` while the drawing's list was stored but not open. */
async function sendPinChange() {
  const server = { pin, summary: { id: drawing.id, counts: {} }, isReachable: true };
  const api = {
    runCommand: async () => (server.pin = { ...pin, asset_ref: "FD-999" }),
    readList: async ({ query }) =>
      server.isReachable
        ? { rows: [query.collection === "pins" ? server.pin : server.summary], cursor: null }
        : Promise.reject({ code: "timeout" }),
  };
  const { storage } = createTestStorage();
  const workspace = await openTestWorkspace({ member, api, storage, onError: () => {} });
  await workspace.lists.refresh(drawingPinsQuery, drawing);
  await workspace.lists.refresh(siteSummariesQuery, drawing);
  const preview = {
    collection: "pins",
    id: pin.id,
    data: { asset_ref: "FD-999" },
    scope: getScope(pin),
  };
  await workspace.submitItem(createQueueItem({ id: "edit", command: {}, previews: [preview] }));
  await jest.advanceTimersByTimeAsync(45_000);
  return { server, storage, workspace };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a sent item is forgotten once the stored list holds its change", async () => {
  const { workspace } = await sendPinChange();

  await workspace.resumeSync();

  expect(workspace.queue.getItems()).toEqual([]);
  expect(await workspace.lists.read(drawingPinsQuery, drawing)).toMatchObject([
    { asset_ref: "FD-999" },
  ]);
});

test("the stored pin counts are refreshed before a sent pin change is forgotten", async () => {
  const { server, workspace } = await sendPinChange();
  server.summary = { id: drawing.id, counts: { defect: { none: 1 } } };

  await workspace.resumeSync();

  expect(await workspace.lists.read(siteSummariesQuery, drawing)).toEqual([server.summary]);
});

test("a pin that is stored by itself is refreshed before its sent change is forgotten", async () => {
  const { server, workspace } = await sendPinChange();
  const changedPin = server.pin;
  server.pin = pin;
  await workspace.lists.refresh(pinQuery, pin);
  server.pin = changedPin;

  await workspace.resumeSync();

  expect(await workspace.lists.read(pinQuery, pin)).toEqual([changedPin]);
});

test("forgetting a sent item reads nothing of another drawing's stored lists", async () => {
  const { storage, workspace } = await sendPinChange();
  await workspace.lists.refresh(drawingPinsQuery, { ...drawing, drawing_id: "other-drawing" });
  const getItem = jest.spyOn(storage, "getItem");

  await workspace.resumeSync();

  expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining("other-drawing"));
});

test("a drawing's stored tags are refreshed after a tag change that names no drawing", async () => {
  const readList = jest.fn(async () => ({ rows: [], cursor: null }));
  const workspace = await openTestWorkspace({
    member,
    api: { readList, runCommand: async () => {} },
  });
  await workspace.lists.refresh(drawingTagsQuery, drawing);
  const preview = { collection: "tags", id: "tag", data: { pin_id: null } };
  await workspace.submitItem(createQueueItem({ id: "detach", command: {}, previews: [preview] }));
  await jest.advanceTimersByTimeAsync(45_000);

  await workspace.resumeSync();

  expect(readList).toHaveBeenCalledTimes(2);
});

test("a sent item is kept when the signal drops before that refresh", async () => {
  const { server, workspace } = await sendPinChange();
  server.isReachable = false;

  await workspace.resumeSync();

  expect(workspace.queue.getItems()).toMatchObject([{ id: "edit", state: "sent" }]);
});

test("a sent item is forgotten although the clock was a year ahead when it was sent", async () => {
  const { workspace } = await sendPinChange();
  jest.setSystemTime(Date.now() - 365 * DAY_MS);

  await workspace.resumeSync();

  expect(workspace.queue.getItems()).toEqual([]);
});
