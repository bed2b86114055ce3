import fc from "fast-check";
import { addCalendarDays } from "../calendar/calendarDates.js";
import { buildMemberAccess, getLastAccessDate } from "./memberAccess.js";

const VALUES = {
  site_ids: ["riverside"],
  can_view_docs: false,
  can_edit_pins: true,
  last_access_date: "2027-06-30",
};

test("a guest cannot be given pin editing", () => {
  expect(buildMemberAccess({ ...VALUES, role: "guest" }).permissions.can_edit_pins).toBe(false);
});

test.each(["operative", "site_admin", "company_admin"])("the role %s has no end date", (role) => {
  expect(buildMemberAccess({ ...VALUES, role }).access_ends_at).toBeNull();
});

test("a last date is read back on any day in any time zone", () => {
  const timeZones = fc.constantFrom("Europe/London", "America/Santiago", "Pacific/Auckland");

  fc.assert(
    fc.property(fc.nat(730), timeZones, (dayCount, timeZone) => {
      const last_access_date = addCalendarDays("2027-01-01", dayCount);
      const access = buildMemberAccess({ ...VALUES, role: "guest", last_access_date }, timeZone);
      return getLastAccessDate(access, timeZone) === last_access_date;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
