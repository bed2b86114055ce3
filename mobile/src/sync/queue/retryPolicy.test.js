import { getRetryDelayMs, shouldRetry } from "./retryPolicy.js";

test("the retry delay doubles up to a minute", () => {
  expect([0, 1, 5, 6, 20].map(getRetryDelayMs)).toEqual([1000, 2000, 32_000, 60_000, 60_000]);
});

test("an upload whose file is missing is not retried", () => {
  expect(shouldRetry({ uploads: ["photo.jpg"], retry_count: 0 }, { code: "file_missing" })).toBe(
    false,
  );
});

test.each([
  [2, true],
  [3, false],
])("after %i retries of a record, retrying a server error is %s", (retry_count, expected) => {
  expect(shouldRetry({ uploads: [], retry_count }, { code: "server_error" })).toBe(expected);
});
