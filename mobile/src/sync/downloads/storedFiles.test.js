import { drawingLatestMediaQuery, siteDrawingsQuery } from "@threadmark/api";
import { createQueueItem } from "../queue/createQueueItem.js";
import { collectUnsentIds, removeDownloadedData, selectClearableFiles } from "./storedFiles.js";

const SITE_SCOPE = { site_id: "site", building_id: null };
const DRAWING = {
  id: "d1",
  drawing_id: "d1",
  site_id: "site",
  building_id: "alder",
  file_path: "co/drawings/d1/plan-1.png",
};
const THUMBNAIL_PATH = "co/media/m1/thumbnail.jpg";
const PHOTO_PATH = "co/media/m1/original.jpg";
const ROWS_BY_QUERY = new Map([
  [siteDrawingsQuery, [DRAWING]],
  [drawingLatestMediaQuery, [{ id: "m1", company_id: "co" }]],
]);

const lists = { read: async (query) => ROWS_BY_QUERY.get(query), remove: async () => {} };
const uploadItem = createQueueItem({ id: "upload", uploads: [PHOTO_PATH] });

const UNSENT_WORK = [
  ["a draft", [{ media: [{ storage_path: PHOTO_PATH }] }], []],
  ["a queued upload", [], [uploadItem]],
  ["a queued history", [], [createQueueItem({ id: "history", follow_ups: [uploadItem] })]],
];

async function listRemovedPaths(needs) {
  const removeFile = jest.fn();
  await removeDownloadedData({ lists, fileCache: { removeFile } }, SITE_SCOPE, {
    otherDownloads: [],
    unsentIds: new Set(),
    ...needs,
  });
  return removeFile.mock.calls.flat();
}

async function listClearablePaths(needs) {
  const storedFiles = [PHOTO_PATH, THUMBNAIL_PATH].map((path) => ({ path, collection: "media" }));
  const files = await selectClearableFiles(lists, storedFiles, {
    downloads: [],
    keptPaths: [],
    unsentIds: new Set(),
    ...needs,
  });
  return files.map((file) => file.path);
}

describe("removing a download", () => {
  test("removes its plans and thumbnails", async () => {
    expect(await listRemovedPaths()).toEqual([DRAWING.file_path, THUMBNAIL_PATH]);
  });

  test("keeps what another download covers", async () => {
    const otherDownloads = [{ site_id: "site", building_id: "alder" }];

    expect(await listRemovedPaths({ otherDownloads })).toEqual([]);
  });

  test.each(UNSENT_WORK)("keeps the files of %s", async (_description, drafts, items) => {
    expect(await listRemovedPaths({ unsentIds: collectUnsentIds(drafts, items, []) })).toEqual([
      DRAWING.file_path,
    ]);
  });
});

describe("freeing space", () => {
  test("clears a message's photo unless the message is still being written", async () => {
    const [readFile, unsentFile] = ["read", "unsent"].map((id) => ({
      path: `co/messages/${id}/attachment.jpg`,
      collection: "messages",
    }));
    const needs = { downloads: [], keptPaths: [], unsentIds: collectUnsentIds([], [], ["unsent"]) };

    expect(await selectClearableFiles(lists, [readFile, unsentFile], needs)).toEqual([readFile]);
  });

  test("keeps a download's thumbnails and not the full photos", async () => {
    expect(await listClearablePaths({ downloads: [SITE_SCOPE] })).toEqual([PHOTO_PATH]);
  });

  test.each(UNSENT_WORK)("keeps the files of %s", async (_description, drafts, items) => {
    expect(await listClearablePaths({ unsentIds: collectUnsentIds(drafts, items, []) })).toEqual(
      [],
    );
  });
});
