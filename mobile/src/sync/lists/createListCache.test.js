import { sitesQuery } from "@threadmark/api";
import { AppError } from "@threadmark/domain";
import { noop } from "es-toolkit";
import { createListCache } from "./createListCache.js";

const membership = { company_id: "company", role: "company_admin" };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a refresh reopens a listener that ended with an error", async () => {
  const errorHandlers = [];
  const lists = createListCache({
    api: {
      readList: async () => ({ rows: [], cursor: null }),
      watchList(_request, _cursor, _onResult, onError) {
        errorHandlers.push(onError);
        return noop;
      },
    },
    repository: { read: async () => null, readHeader: async () => null, save: async () => {} },
    getMembership: () => membership,
    onListChange: noop,
  });
  lists.watch(sitesQuery, {});
  await jest.advanceTimersByTimeAsync(0);
  errorHandlers[0](new AppError("server_error", "The listener ended"));

  await lists.refresh(sitesQuery);

  await jest.advanceTimersByTimeAsync(0);
  expect(errorHandlers).toHaveLength(2);
});
