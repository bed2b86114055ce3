import fc from "fast-check";
import {
  applyPendingHistories,
  calculateNextDue,
  derivePinState,
  isPinOverdue,
} from "./pinState.js";
import { countPins, diffPinCounts, mergePinCounts, summarizePinCounts } from "./pinSummary.js";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const TIME_ZONE = "Europe/London";
const TODAY = "2027-01-10";

function buildHistory(day, outcome, overrides) {
  const effective_at = new Date(Date.UTC(2027, 0, day, 9)).toISOString();
  return { id: `history-${day}`, effective_at, outcome, frequency_days: 180, ...overrides };
}

const historiesArbitrary = fc
  .uniqueArray(
    fc.tuple(
      fc.integer({ min: 1, max: 400 }),
      fc.constantFrom("pass", "fail", "remedial", "no_access"),
    ),
    {
      selector: ([day]) => day,
    },
  )
  .map((entries) => entries.map(([day, outcome]) => buildHistory(day, outcome)));

const pinsArbitrary = fc.array(
  fc.record({
    status: fc.constantFrom("not_inspected", "compliant", "defect", "remedial_done"),
    next_due: fc.constantFrom(null, "2027-01-09", TODAY, "2027-07-01"),
    archived: fc.boolean(),
  }),
);

describe("the next due date", () => {
  test("counts from the company's calendar date, not UTC's", () => {
    expect(calculateNextDue("2027-05-31T23:30:00Z", 180, TIME_ZONE)).toBe("2027-11-28");
  });

  test.each([0, -1, 1.5, "180", NaN])("refuses a frequency of %p", (frequencyDays) => {
    expect(() => calculateNextDue("2027-01-10T09:00:00Z", frequencyDays, TIME_ZONE)).toThrow(
      /frequencyDays/,
    );
  });

  test.each([
    ["2027-01-09", true],
    [TODAY, false],
    [null, false],
  ])("of %p gives overdue %p", (next_due, expected) => {
    expect(isPinOverdue({ next_due }, TODAY)).toBe(expected);
  });
});

describe("a pin's state", () => {
  test.each([
    ["pass", "compliant"],
    ["fail", "defect"],
    ["remedial", "remedial_done"],
    ["no_access", "not_inspected"],
  ])("after %s is %s", (outcome, expectedStatus) => {
    expect(derivePinState([buildHistory(1, outcome)], TIME_ZONE).status).toBe(expectedStatus);
  });

  test("shows a defect although its report is incomplete", () => {
    const history = buildHistory(1, "fail", { validation_error: { code: "invalid_answers" } });
    expect(derivePinState([history], TIME_ZONE).status).toBe("defect");
  });

  test("ignores an invalid correction, although it reports a defect", () => {
    const correction = buildHistory(2, "fail", {
      supersedes_id: "history-1",
      validation_error: { code: "already_corrected" },
    });
    const histories = [buildHistory(1, "pass"), correction];
    expect(derivePinState(histories, TIME_ZONE).status).toBe("compliant");
  });

  test("shows a queued correction of its latest history", () => {
    const pin = derivePinState([buildHistory(1, "pass")], TIME_ZONE);
    const correction = buildHistory(1, "fail", { id: "correction", supersedes_id: "history-1" });
    expect(applyPendingHistories(pin, [correction], TIME_ZONE).status).toBe("defect");
  });

  test("does not depend on the order in which histories arrive", () => {
    fc.assert(
      fc.property(historiesArbitrary, (histories) => {
        expect(derivePinState([...histories].reverse(), TIME_ZONE)).toEqual(
          derivePinState(histories, TIME_ZONE),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("with queued histories is what the server will derive", () => {
    fc.assert(
      fc.property(historiesArbitrary, fc.nat(10), (histories, sentCount) => {
        const pin = derivePinState(histories.slice(0, sentCount), TIME_ZONE);
        expect(applyPendingHistories(pin, histories.slice(sentCount), TIME_ZONE)).toEqual(
          derivePinState(histories, TIME_ZONE),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("a summary", () => {
  test("kept by increments equals one counted afresh", () => {
    fc.assert(
      fc.property(pinsArbitrary, pinsArbitrary, (previousPins, nextPins) => {
        const counts = mergePinCounts([
          countPins(previousPins),
          diffPinCounts(previousPins, nextPins),
        ]);
        expect(counts).toEqual(countPins(nextPins));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("does not count an overdue pin as compliant", () => {
    const counts = { compliant: { "2027-01-09": 1, [TODAY]: 1 } };
    expect(summarizePinCounts(counts, TODAY)).toMatchObject({
      compliant_percent: 50,
      overdue: 1,
      due_soon: 1,
    });
  });

  test("leaves out archived pins", () => {
    expect(countPins([{ status: "defect", next_due: null, archived: true }])).toEqual({});
  });

  test("counts a pin as due soon up to 30 days ahead", () => {
    const counts = { compliant: { "2027-02-09": 1, "2027-02-10": 2 } };
    expect(summarizePinCounts(counts, TODAY).due_soon).toBe(1);
  });

  test("shows 100% only when every pin is compliant", () => {
    const counts = { compliant: { "2027-07-01": 999 }, defect: { "2027-07-01": 1 } };
    expect(summarizePinCounts(counts, TODAY).compliant_percent).toBe(99);
  });
});
