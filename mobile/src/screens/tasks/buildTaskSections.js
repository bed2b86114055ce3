import { DUE_SOON_DAYS, formatCount, groupTasksByDueDate } from "@threadmark/domain";
import { orderBy } from "es-toolkit";

const toTaskRows = (tasks) => tasks.map((task) => ({ id: task.id, task }));

function toPinRows(sitePinCounts, countField, description) {
  const sites = sitePinCounts.filter((site) => site[countField] > 0);
  return orderBy(sites, [countField, "id"], ["desc", "asc"]).map((site) => ({
    id: site.id,
    pins: {
      title: `${formatCount(site[countField], "pin")} ${description}`,
      isOverdue: countField === "overdue",
    },
  }));
}

/** Each row has a `task`, or has `pins` and a site's id. */
export function buildOpenSections({ tasks, sitePinCounts = [], now, timeZone }) {
  const { overdue, today, upcoming } = groupTasksByDueDate(tasks, now, timeZone);
  return [
    {
      title: "Overdue",
      rows: [...toTaskRows(overdue), ...toPinRows(sitePinCounts, "overdue", "overdue")],
    },
    { title: "Today", rows: toTaskRows(today) },
    {
      title: "Upcoming",
      rows: [
        ...toTaskRows(upcoming),
        ...toPinRows(sitePinCounts, "due_soon", `due within ${DUE_SOON_DAYS} days`),
      ],
    },
  ];
}

export function buildDoneSections(tasks) {
  return [{ title: "Recently done", rows: toTaskRows(orderBy(tasks, ["completed_at"], ["desc"])) }];
}
