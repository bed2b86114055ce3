import { formatDrawingExpiry, getExpiryState } from "./drawingExpiry.js";

const NOW = "2027-06-01T09:00:00.000Z";

test.each([
  [NOW, "expired"],
  ["2027-06-08T09:00:00.000Z", "expiring"],
  ["2027-06-08T09:00:00.001Z", "active"],
])("a drawing that expires at %s is %s", (expires_at, expectedState) => {
  expect(getExpiryState({ expires_at }, NOW)).toBe(expectedState);
});

test.each([
  [NOW, "Drawing expired"],
  ["2027-06-01T22:59:00.000Z", "Expires today"],
  ["2027-06-01T23:00:00.000Z", "Expires tomorrow"],
  ["2027-06-06T08:00:00.000Z", "Expires in 5 days"],
])("an expiry at %s reads as %s in London", (expires_at, expectedText) => {
  expect(formatDrawingExpiry({ expires_at }, NOW, "Europe/London")).toBe(expectedText);
});
