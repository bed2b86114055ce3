import { EMPTY_PIN_FILTER, filterPins, searchPins } from "./pinFilters.js";

const TODAY = "2027-01-10";
const PINS = [
  { id: "overdue", asset_ref: "FD-10", next_due: "2027-01-09" },
  { id: "due_today", asset_ref: "FD-1", next_due: TODAY, description: "Bin store" },
  { id: "defect", asset_ref: "DM-2", status: "defect", discipline: "electrical" },
  { id: "uninspected", asset_ref: "FD-3", status: "not_inspected", next_due: null },
  { id: "archived", asset_ref: "FD-4", archived: true },
].map((pin) => ({
  status: "compliant",
  discipline: "fire_doors",
  description: "",
  next_due: "2027-06-01",
  archived: false,
  ...pin,
}));
const listIds = (pins) => pins.map((pin) => pin.id);

test.each([
  [{}, ["overdue", "due_today", "defect", "uninspected"]],
  [{ due: "overdue" }, ["overdue"]],
  [{ due: "due" }, ["overdue", "due_today", "uninspected"]],
  [{ statuses: ["defect", "not_inspected"] }, ["defect", "uninspected"]],
  [{ statuses: ["defect"], disciplines: ["fire_doors"] }, []],
  [{ archived: true }, ["archived"]],
])("the filter %j keeps %j", (filter, expectedIds) => {
  expect(listIds(filterPins(PINS, { ...EMPTY_PIN_FILTER, ...filter }, TODAY))).toEqual(expectedIds);
});

describe("searchPins", () => {
  test("ignores case and separators, and puts an exact reference first", () => {
    expect(listIds(searchPins(PINS, [], "fd 1"))).toEqual(["due_today", "overdue"]);
  });

  test("finds a description", () => {
    expect(listIds(searchPins(PINS, [], "bin st"))).toEqual(["due_today"]);
  });

  test("finds a tag code as it is printed", () => {
    const tags = [{ code: "7K4M2Q9X", pin_id: "defect" }];
    expect(listIds(searchPins(PINS, tags, "7k4m-2q9x"))).toEqual(["defect"]);
  });
});
