import { drawingTagsQuery } from "@threadmark/api";
import { buildTagTombstone, getTagId } from "@threadmark/domain";
import { noop, range } from "es-toolkit";
import { createListRepository } from "../database/createListRepository.js";
import { createStorageClient } from "../database/createStorageClient.js";
import { createTagIndex } from "../database/createTagIndex.js";
import { createTagLookup } from "./createTagLookup.js";
import { createListCache } from "./lists/createListCache.js";

const owner = { userId: "user", companyId: "company" };
const membership = { company_id: "company", role: "company_admin" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildTag(code, drawing_id, updated_at = "2027-01-01T00:00:00.000Z") {
  const scope = { company_id: "company", site_id: "site", drawing_id };
  return { id: getTagId("company", code), ...scope, code, pin_id: `${drawing_id}-pin`, updated_at };
}

/** One phone's storage. Each function opens it afresh, as a launch of the app does. */
function createPhone() {
  const values = new Map();
  const storage = {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
  const storageClient = createStorageClient(storage);

  function openLists({ changedRows, hasIndex = true } = {}) {
    const plainRepository = createListRepository({ storageClient, owner });
    const tagIndex = createTagIndex({ storageClient, owner, listRepository: plainRepository });
    const lists = createListCache({
      api: { readList: async () => ({ rows: changedRows, cursor: [{ id: "last" }] }) },
      repository: hasIndex ? tagIndex.listRepository : plainRepository,
      getMembership: () => membership,
      onListChange: noop,
    });
    return { lists, tagIndex };
  }

  return {
    storage,
    values,
    syncRows: (changedRows, options) =>
      openLists({ changedRows, ...options }).lists.refresh(drawingTagsQuery, changedRows[0]),
    removeList: (params) => openLists().lists.remove(drawingTagsQuery, params),
    findTag(code) {
      const workspace = { ...openLists(), owner, queue: { getItems: () => [] } };
      return createTagLookup({ workspace, isOnline: false }).findTag(code);
    },
  };
}

test("reads as many keys with 30 stored drawings as with 1", async () => {
  async function countReads(drawingCount) {
    const phone = createPhone();
    for (const index of range(drawingCount)) await phone.syncRows([buildTag(`T${index}`, index)]);
    phone.storage.getItem.mockClear();
    expect((await phone.findTag("T0")).status).toBe("found");
    return phone.storage.getItem.mock.calls.length;
  }
  expect(await countReads(30)).toBe(await countReads(1));
});

test("finds a tag that a later refresh added", async () => {
  const phone = createPhone();
  await phone.syncRows([buildTag("A", "first")]);
  await phone.syncRows([buildTag("B", "first")]);
  expect((await phone.findTag("B")).status).toBe("found");
});

test("finds a tag that was stored without an index", async () => {
  const phone = createPhone();
  await phone.syncRows([buildTag("A", "first")], { hasIndex: false });
  expect((await phone.findTag("A")).status).toBe("found");
});

test("does not find a tag whose tombstone has arrived", async () => {
  const phone = createPhone();
  await phone.syncRows([buildTag("A", "first")]);
  await phone.syncRows([
    { ...buildTagTombstone(buildTag("A", "first")), updated_at: "2027-01-02T00:00:00.000Z" },
  ]);
  expect((await phone.findTag("A")).status).toBe("not_downloaded");
});

test("finds a moved tag on its new pin, although its previous drawing's list is stale", async () => {
  const phone = createPhone();
  await phone.syncRows([buildTag("A", "second", "2027-01-02T00:00:00.000Z")]);
  await phone.syncRows([buildTag("A", "first")]);
  expect((await phone.findTag("A")).tag.pin_id).toBe("second-pin");
});

test("keeps no entry for a list that was removed", async () => {
  const phone = createPhone();
  await phone.syncRows([buildTag("A", "first")]);
  await phone.removeList(buildTag("A", "first"));
  expect([...phone.values.values()].join()).not.toContain("first");
});
