import { AppError } from "@threadmark/domain";
import { noop, range } from "es-toolkit";
import { createQueueItem } from "./createQueueItem.js";
import { createSyncQueue } from "./createSyncQueue.js";

const UPLOAD = { uploads: ["photo.jpg"] };

function createQueue(send) {
  const link = { isOnline: true, isServerReachable: true };
  const startedIds = [];
  const queue = createSyncQueue({
    repository: { save: async () => {}, remove: async () => {} },
    sender: {
      reportFailure: async () => {},
      async send(item) {
        startedIds.push(item.id);
        await send(item);
      },
    },
    connection: {
      isOnline: () => link.isOnline,
      check: async () => (link.isOnline = link.isServerReachable),
    },
    getNow: () => new Date().toISOString(),
    events: { onItem: noop, onProgress: noop, onRemoval: noop },
  });

  /** Queues the items together, and lets the queue run for a minute. */
  async function runItems(items) {
    link.isOnline = false;
    for (const fields of items) await queue.enqueue(createQueueItem(fields));
    link.isOnline = true;
    queue.processSyncQueue();
    await jest.advanceTimersByTimeAsync(60_000);
    return Object.fromEntries(queue.getItems().map((item) => [item.id, item]));
  }
  return { link, queue, startedIds, runItems };
}

const waitForever = () => new Promise(noop);
const rejectWith = (code) => Promise.reject(new AppError(code, code));
const refusePin = (item) => item.id === "pin" && rejectWith("access_lost");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a refused item does not hold up an independent one", async () => {
  const items = await createQueue(refusePin).runItems([{ id: "pin" }, { id: "message" }]);

  expect(items).toMatchObject({ pin: { state: "failed" }, message: { state: "sent" } });
});

test("an item that depends on a refused one waits and is kept", async () => {
  const { runItems, startedIds } = createQueue(refusePin);

  const items = await runItems([{ id: "pin" }, { id: "history", depends_on: ["pin"] }]);

  expect(startedIds).toEqual(["pin"]);
  expect(items.history.state).toBe("waiting");
});

test("a refused change to a pin does not hold up the pin's history", async () => {
  const { runItems } = createQueue((item) => item.id === "move" && rejectWith("parent_archived"));

  const items = await runItems([
    { id: "move", document_id: "pin" },
    { id: "history", depends_on: ["pin"] },
  ]);

  expect(items.history.state).toBe("sent");
});

test.each([
  ["is being sent", waitForever],
  ["has been sent", noop],
])("an item that %s cannot be discarded", async (_state, send) => {
  const { queue, runItems } = createQueue(send);
  await runItems([{ id: "history" }]);

  await expect(queue.discardItem("history")).rejects.toMatchObject({ code: "already_sent" });
});

test("changes to one document are sent one at a time", async () => {
  const { runItems, startedIds } = createQueue(waitForever);

  await runItems([{ id: "task" }, { id: "done", document_id: "task" }]);

  expect(startedIds).toEqual(["task"]);
});

test("records go before files", async () => {
  const { runItems, startedIds } = createQueue(waitForever);

  await runItems([{ id: "photo", ...UPLOAD }, { id: "history" }]);

  expect(startedIds).toEqual(["history"]);
});

test("at most 20 records are in flight", async () => {
  const { runItems, startedIds } = createQueue(waitForever);

  await runItems(range(50).map((index) => ({ id: `history-${index}` })));

  expect(startedIds).toHaveLength(20);
});

test("at most 3 files are in flight", async () => {
  const { runItems, startedIds } = createQueue(waitForever);

  await runItems(range(5).map((index) => ({ id: `photo-${index}`, ...UPLOAD })));

  expect(startedIds).toHaveLength(3);
});

test("an upload is retried three times and then fails", async () => {
  const { runItems, startedIds } = createQueue(() => rejectWith("unreachable"));

  const { photo } = await runItems([{ id: "photo", ...UPLOAD }]);

  expect(startedIds).toHaveLength(4);
  expect(photo.state).toBe("failed");
});

test("time offline uses up no retries", async () => {
  const { link, runItems } = createQueue(() => rejectWith("timeout"));
  link.isServerReachable = false;

  const { photo } = await runItems([{ id: "photo", ...UPLOAD }]);

  expect(photo).toMatchObject({ state: "waiting", retry_count: 0 });
});

test("a record on a weak signal backs off and never fails", async () => {
  const { runItems, startedIds } = createQueue(() => rejectWith("timeout"));

  const { history } = await runItems([{ id: "history" }]);

  // At 0, 1, 3, 7, 15 and 31 seconds.
  expect(startedIds).toHaveLength(6);
  expect(history.state).toBe("waiting");
});

test("a change to pin counts keeps the time of its first attempt over retries", async () => {
  const startedAt = new Date().toISOString();
  const { runItems } = createQueue(() => rejectWith("timeout"));

  const items = await runItems([{ id: "history", count_change: {} }]);

  expect(items.history.first_attempt_at).toBe(startedAt);
});
