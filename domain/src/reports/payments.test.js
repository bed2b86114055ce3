import fc from "fast-check";
import { calculatePriceTotal, sumMoney } from "../pricing/index.js";
import { buildPayroll } from "./payroll.js";
import { buildValuation, formatMoneyDifference } from "./valuation.js";

/** Each of `works` is `{ lines, site_id, price_error }` and any fields of its history. */
function valueWork(works) {
  const items = works.map((work, index) => ({ id: `history-${index}`, site_id: "site", ...work }));
  return buildValuation({
    histories: items,
    pinRows: items.map(({ id, site_id }) => ({ id, site_id, site_name: site_id })),
    prices: items.map(({ id, site_id, lines, price_error }) => ({
      id,
      site_id,
      pin_id: id,
      validation_error: price_error,
      priced_lines: lines,
      price_total: calculatePriceTotal(lines),
    })),
  });
}

const buildLine = (quantity, unit_price, code = "A") => ({ code, unit: "m", quantity, unit_price });

describe("valuation", () => {
  test("rate amounts and rounding differences add up to the histories' prices", () => {
    const decimalArbitrary = fc
      .integer({ min: 1, max: 99_999 })
      .map((pence) => (pence / 100).toFixed(2));
    const lineArbitrary = fc
      .tuple(decimalArbitrary, decimalArbitrary, fc.constantFrom("A", "B"))
      .map((values) => buildLine(...values));
    const workArbitrary = fc.record({
      site_id: fc.constantFrom("north", "south"),
      lines: fc.array(lineArbitrary, { minLength: 1 }),
    });
    fc.assert(
      fc.property(fc.array(workArbitrary), (works) => {
        const { sites, total } = valueWork(works);
        const amounts = sites.flatMap((site) => [
          ...site.rates.map((rate) => rate.amount),
          site.rounding_difference,
        ]);
        const expectedTotal = sumMoney(works.map((work) => calculatePriceTotal(work.lines)));
        expect([sumMoney(amounts), total]).toEqual([expectedTotal, expectedTotal]);
      }),
      { seed: 8 },
    );
  });

  test("a correction replaces its original's price", () => {
    const valuation = valueWork([
      { lines: [buildLine("9", "10")] },
      { lines: [buildLine("1", "10")], supersedes_id: "history-0" },
    ]);
    expect(valuation).toMatchObject({ total: "10.00", rejected_items: [] });
  });

  test("a history that the server rejected is listed and not valued", () => {
    const valuation = valueWork([
      { lines: [buildLine("1", "10")], validation_error: { code: "missing_answers" } },
    ]);
    expect(valuation).toMatchObject({ total: "0.00", rejected_items: [{ id: "history-0" }] });
  });

  test("a history whose rate lines the server rejected is listed and not valued", () => {
    const valuation = valueWork([
      { lines: [buildLine("1", "10")], price_error: { code: "unknown_rate" } },
    ]);
    expect(valuation).toMatchObject({ total: "0.00", rejected_items: [{ id: "history-0" }] });
  });

  test("a rate's quantity is the sum of its lines", () => {
    const { sites } = valueWork([
      { lines: [buildLine("0.1", "10")] },
      { lines: [buildLine("0.2", "10")] },
    ]);
    expect(sites[0].rates).toMatchObject([{ quantity: "0.3" }]);
  });

  test("each site has its own total", () => {
    const { sites } = valueWork([
      { site_id: "south", lines: [buildLine("2", "10")] },
      { site_id: "north", lines: [buildLine("1", "10")] },
    ]);
    expect(sites).toMatchObject([
      { name: "north", total: "10.00" },
      { name: "south", total: "20.00" },
    ]);
  });

  test("a rounding difference is shown with its sign", () => {
    expect(["0.01", "-0.02"].map(formatMoneyDifference)).toEqual(["+£0.01", "−£0.02"]);
  });

  test("a code whose price changed has a row for each price", () => {
    const { sites } = valueWork([
      { lines: [buildLine("1", "10")] },
      { lines: [buildLine("1", "12")] },
    ]);
    expect(sites[0].rates.map((rate) => rate.amount)).toEqual(["10.00", "12.00"]);
  });
});

describe("payroll", () => {
  const SUNDAY_NIGHT_SHIFT = {
    user_id: "sam",
    person_name: "Sam Okafor",
    site_id: "site",
    site_name: "Riverside Estate",
    start_at: "2027-01-10T22:00:00.000Z",
    end_at: "2027-01-11T06:00:00.000Z",
    break_min: 0,
    overtime_min: 0,
    travel_min: 0,
  };
  const buildJanuaryPayroll = (entry, to = "2027-01-31") =>
    buildPayroll([entry], { from: "2027-01-01", to }, "Europe/London");

  test("a shift across two weeks counts in each", () => {
    expect(buildJanuaryPayroll(SUNDAY_NIGHT_SHIFT).rows).toMatchObject([
      { week_start_on: "2027-01-11", worked_min: 360 },
      { week_start_on: "2027-01-04", worked_min: 120 },
    ]);
  });

  test("hours are under the weekday on which they were worked", () => {
    const [, sundayRow] = buildJanuaryPayroll(SUNDAY_NIGHT_SHIFT).rows;
    expect(sundayRow.weekday_minutes).toEqual([0, 0, 0, 0, 0, 0, 120]);
  });

  test("an open shift that starts after the period is not listed", () => {
    const payroll = buildJanuaryPayroll({ ...SUNDAY_NIGHT_SHIFT, end_at: null }, "2027-01-09");
    expect(payroll.uncounted_entries).toEqual([]);
  });

  test("hours after the end of the period are left for the next", () => {
    expect(buildJanuaryPayroll(SUNDAY_NIGHT_SHIFT, "2027-01-10").totals.worked_min).toBe(120);
  });

  test("hours that are not approved are not in the approved total", () => {
    expect(buildJanuaryPayroll(SUNDAY_NIGHT_SHIFT).totals.approved_min).toBe(0);
  });

  test("a person's hours on two sites are in separate rows", () => {
    const entries = ["north", "south"].map((site_id) => ({ ...SUNDAY_NIGHT_SHIFT, site_id }));
    const { rows } = buildPayroll(entries, { from: "2027-01-11", to: "2027-01-11" }, "UTC");
    expect(rows.map((row) => row.worked_min)).toEqual([360, 360]);
  });

  test("a person's total covers all of their weeks and sites, and nobody else's hours", () => {
    const entries = [
      SUNDAY_NIGHT_SHIFT,
      { ...SUNDAY_NIGHT_SHIFT, site_id: "north" },
      { ...SUNDAY_NIGHT_SHIFT, user_id: "ada", person_name: "Ada Byrne" },
    ];
    const { people } = buildPayroll(entries, { from: "2027-01-01", to: "2027-01-31" }, "UTC");
    expect(people).toMatchObject([
      { person_name: "Ada Byrne", worked_min: 480 },
      { person_name: "Sam Okafor", worked_min: 960 },
    ]);
  });

  test("a deleted shift is neither counted nor listed", () => {
    const payroll = buildJanuaryPayroll({ ...SUNDAY_NIGHT_SHIFT, archived: true });
    expect(payroll).toMatchObject({ rows: [], uncounted_entries: [] });
  });

  test("a shift with no clock-out is listed and adds no hours", () => {
    const entry = { ...SUNDAY_NIGHT_SHIFT, end_at: null };
    expect(buildJanuaryPayroll(entry)).toMatchObject({ rows: [], uncounted_entries: [entry] });
  });
});
