import { addCalendarDays, getWeekdayIndex, getWeekStart } from "@threadmark/domain";
import { applyTimesheetChange } from "@threadmark/functions/src/timesheets/applyTimesheetChange.js";
import { range } from "es-toolkit";

const SEEDED_DAY_COUNT = 14;
const SHIFTS_BY_WEEKDAY = [
  { site: "riverside", start: "08:00", end: "16:30", note: "Door round, Alder House" },
  { site: "riverside", start: "07:45", end: "16:00" },
  {
    site: "school",
    start: "07:30",
    end: "18:00",
    overtime_min: 90,
    travel_min: 45,
    note: "Plant room, after school hours",
  },
  { site: "riverside", start: "08:00", end: "16:30" },
  { site: "riverside", start: "08:00", end: "14:30" },
];

function buildEntry(seed, member, dayOffset, { site, start, end, ...details }) {
  const start_at = seed.getInstant(dayOffset, start);
  return {
    id: `${member.user_id}-shift${dayOffset}`,
    ...seed.buildOwnerFields(member, start_at),
    site_id: seed.sites[site].id,
    user_id: member.user_id,
    start_at,
    end_at: seed.getInstant(dayOffset, end),
    break_min: 30,
    break_started_at: null,
    overtime_min: 0,
    travel_min: 0,
    note: "",
    archived: false,
    ...details,
  };
}

/**
 * Two weeks of weekday shifts for both operatives. The first's are approved up to the start of this
 * week. The second's await approval, and she forgot to clock out of her last one.
 */
export default async function seedTimesheets(seed) {
  const { operative, secondOperative, companyAdmin } = seed.members;
  const entries = range(-SEEDED_DAY_COUNT, 0).flatMap((dayOffset) => {
    const weekdayIndex = getWeekdayIndex(addCalendarDays(seed.today, dayOffset));
    if (weekdayIndex >= SHIFTS_BY_WEEKDAY.length) return [];
    return [
      buildEntry(seed, operative, dayOffset, SHIFTS_BY_WEEKDAY[weekdayIndex]),
      buildEntry(seed, secondOperative, dayOffset, SHIFTS_BY_WEEKDAY.at(-1 - weekdayIndex)),
    ];
  });
  const lastEntry = entries.at(-1);
  lastEntry.end_at = null;
  await seed.writeDocuments("timesheets", entries);
  for (const entry of entries) {
    await applyTimesheetChange({
      id: entry.id,
      before: null,
      after: { ...entry, updated_at: entry.start_at },
    });
  }
  const earlierEntries = entries.filter(
    (entry) => entry.user_id === operative.user_id && entry.end_at < getWeekStart(seed.today),
  );
  await seed.runCommand(companyAdmin, "approveTimesheets", {
    timesheet_ids: earlierEntries.map((entry) => entry.id),
  });
}
