import { selectCurrentRates, selectLinkedRates } from "./rateSchedule.js";

test.each([
  [1, "original"],
  [2, "replacement"],
])("at rates_version %i only the %s is in force", (rates_version, expectedId) => {
  const rates = [
    { id: "original", added_in_version: 1, retired_in_version: 2 },
    { id: "replacement", added_in_version: 2, retired_in_version: null },
  ];
  expect(selectCurrentRates(rates, { rates_version })).toMatchObject([{ id: expectedId }]);
});

describe("selectLinkedRates", () => {
  const [JANUARY, FEBRUARY] = ["2027-01-01T09:00:00.000Z", "2027-02-01T09:00:00.000Z"];
  const buildRate = (id) => ({ id, code_key: "A1", added_in_version: 0, retired_in_version: null });
  const buildList = (codeKeys, ids, refreshedAt) => ({
    codeKeys,
    rows: ids.map(buildRate),
    refreshedAt,
  });
  const selectRates = (rateLists, linkedAt) =>
    selectLinkedRates(rateLists, { codeKeys: ["A1"], company: {}, linkedAt });

  describe.each([
    ["the schedule", ["A1"], null],
    ["a template's links", null, ["A1"]],
  ])("when the later list is %s", (_, earlierKeys, laterKeys) => {
    const earlierList = buildList(earlierKeys, ["old"], JANUARY);

    test("a replaced rate has its new price", () => {
      const { ratesByCode } = selectRates([earlierList, buildList(laterKeys, ["new"], FEBRUARY)]);
      expect(ratesByCode.get("A1").id).toBe("new");
    });

    test("a retired rate is missing", () => {
      expect(selectRates([earlierList, buildList(laterKeys, [], FEBRUARY)])).toEqual({
        ratesByCode: new Map(),
        missingCodeKeys: ["A1"],
      });
    });
  });

  test("another template's links say nothing of a code", () => {
    expect(selectRates([buildList(["B2"], [], FEBRUARY)]).missingCodeKeys).toEqual([]);
  });

  test("a schedule from before the link does not make its code missing", () => {
    expect(selectRates([buildList(null, [], JANUARY)], FEBRUARY).missingCodeKeys).toEqual([]);
  });
});
