import { drawingPinsQuery } from "@threadmark/api";
import { AppError } from "@threadmark/domain";
import { range, sortBy } from "es-toolkit";
import { createTestStorage } from "../support/device/createTestStorage.js";
import * as builders from "../support/documentBuilders.js";
import { openTestWorkspace } from "../support/openTestWorkspace.js";

const company = builders.buildCompany();
const floor = builders.buildFloor(builders.buildBuilding(builders.buildSite(company)));
const drawing = builders.buildDrawing(floor);
const template = builders.buildTemplate(company);
const member = builders.buildMembership(company, { role: "company_admin" });
const buildPins = (pinCount) =>
  sortBy(
    range(pinCount).map(() => builders.buildPin({ drawing, template, author: member })),
    ["id"],
  );

const workspaces = [];
let storage;
let controls;
let readList;

async function launchWorkspace() {
  workspaces.push(
    await openTestWorkspace({ member, storage, api: { readList: () => readList() } }),
  );
  return workspaces.at(-1);
}

async function storePins(rows) {
  readList = async () => ({ rows, cursor: null });
  await (await launchWorkspace()).lists.refresh(drawingPinsQuery, drawing);
}

const readPinsAfterRestart = async () =>
  (await launchWorkspace()).lists.read(drawingPinsQuery, drawing);

beforeEach(() => {
  ({ storage, controls } = createTestStorage());
});

afterEach(() => workspaces.splice(0).forEach((workspace) => workspace.close()));

test("a list of over 2 MB is read back whole", async () => {
  const pins = buildPins(5000);

  await storePins(pins);

  expect(await readPinsAfterRestart()).toEqual(pins);
});

test("a list that was stored without an index gets one from an unchanged refresh", async () => {
  const pins = buildPins(200);
  readList = async () => ({ rows: pins, cursor: null });
  const earlierQuery = { ...drawingPinsQuery, indexedFields: undefined };
  await (await launchWorkspace()).lists.refresh(earlierQuery, drawing);
  await storePins(pins);
  controls.failStorageReads((key) => /\/chunks\/.*\/0$/.test(key));

  const { lists } = await launchWorkspace();
  const rows = await lists.findRows(drawingPinsQuery, drawing, "id", [pins.at(-1).id]);

  expect(rows).toEqual([pins.at(-1)]);
});

test("a lookup leaves out a stored row that the member may no longer read", async () => {
  const [pin] = buildPins(1);
  await storePins([pin]);
  const { lists, close } = await openTestWorkspace({
    member: { ...member, role: "operative" },
    storage,
    api: {},
  });

  const rows = await lists.findRows(drawingPinsQuery, drawing, "id", [pin.id]);

  close();
  expect(rows).toEqual([]);
});

test("a cached list gives way to a draft when storage is full", async () => {
  await storePins(buildPins(100));
  controls.setStorageLimit(1000);

  await (await launchWorkspace()).saveDraft({ id: "draft", answers: { closes: "pass" } });

  expect((await launchWorkspace()).storedDrafts).toEqual([
    { id: "draft", answers: { closes: "pass" } },
  ]);
});

test("another company's cached list gives way to a draft", async () => {
  await storePins(buildPins(100));
  controls.setStorageLimit(1000);
  const otherMember = builders.buildMembership(builders.buildCompany());
  const workspace = await openTestWorkspace({ member: otherMember, storage, api: {} });

  expect(await workspace.saveDraft({ id: "draft" })).toBe(true);
});

test("a draft that cannot be saved reports it, and leaves the previous one intact", async () => {
  const workspace = await launchWorkspace();
  await workspace.saveDraft({ id: "draft", note: "first" });
  controls.failStorageWrites(true);

  await expect(workspace.saveDraft({ id: "draft", note: "second" })).rejects.toMatchObject({
    code: "storage_write_failed",
  });

  expect((await launchWorkspace()).storedDrafts).toEqual([{ id: "draft", note: "first" }]);
});

test("a save that fails part way leaves the previous list whole", async () => {
  const pins = buildPins(10);
  await storePins(pins);
  controls.failStorageWrites((key) => key.endsWith("/1/1"));

  await expect(storePins(buildPins(2000))).rejects.toMatchObject({ code: "storage_write_failed" });

  expect(await readPinsAfterRestart()).toEqual(pins);
});

test("a failed read of the queue is not taken for an empty queue", async () => {
  controls.failStorageReads(true);

  await expect(launchWorkspace()).rejects.toMatchObject({ code: "storage_read_failed" });
});

test("a refresh with no answer leaves the stored list as it was", async () => {
  const pins = buildPins(10);
  await storePins(pins);
  readList = () => Promise.reject(new AppError("unreachable", "No connection"));

  await expect(
    (await launchWorkspace()).lists.refresh(drawingPinsQuery, drawing),
  ).rejects.toThrow();

  expect(await readPinsAfterRestart()).toEqual(pins);
});
