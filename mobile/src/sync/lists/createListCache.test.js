import { membersQuery } from "@threadmark/api";
import { AppError } from "@threadmark/domain";
import { noop } from "es-toolkit";
import { createListCache } from "./createListCache.js";

const EMPTY_RESULT = { rows: [], cursor: null };
const membership = { company_id: "company", role: "company_admin" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A cache that watches one list, and the handlers of each listener that it has opened. */
async function watchMembers() {
  const listeners = [];
  const api = {
    readList: async () => EMPTY_RESULT,
    watchList(_request, _cursor, onResult, onError) {
      listeners.push({ onResult, onError });
      return noop;
    },
    reconnect: jest.fn(),
  };
  const lists = createListCache({
    api,
    repository: { read: async () => null, readHeader: async () => null, save: async () => {} },
    getMembership: () => membership,
    onListChange: noop,
  });
  lists.watch(membersQuery, {});
  await jest.advanceTimersByTimeAsync(0);
  return { api, lists, listeners };
}

test("a refresh reopens a listener that ended with an error", async () => {
  const { lists, listeners } = await watchMembers();
  listeners[0].onError(new AppError("server_error", "The listener ended"));

  await lists.refresh(membersQuery);

  await jest.advanceTimersByTimeAsync(0);
  expect(listeners).toHaveLength(2);
});

test("listeners that stay silent after direct reads reopen the stream once", async () => {
  const { api, lists } = await watchMembers();

  await lists.recoverListener(membersQuery, {});
  await lists.recoverListener(membersQuery, {});

  expect(api.reconnect).toHaveBeenCalledTimes(1);
});

test("a slow listener that answers before the direct read keeps its stream", async () => {
  const { api, lists, listeners } = await watchMembers();

  const recovery = lists.recoverListener(membersQuery, {});
  listeners[0].onResult(EMPTY_RESULT);
  await recovery;

  expect(api.reconnect).not.toHaveBeenCalled();
});
