import { periodTimesheetsQuery } from "@threadmark/api";
import {
  canApproveEntry,
  compareText,
  formatCount,
  getEntryStartRange,
  hasTimeInPeriod,
  MAX_APPROVAL_COUNT,
  summarizeWeek,
} from "@threadmark/domain";
import { groupBy, sortBy } from "es-toolkit";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Card from "../../components/ui/Card.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import { useList } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import ApproveButton from "./ApproveButton.jsx";
import PersonHoursCard from "./PersonHoursCard.jsx";
import { useWeek } from "./useWeek.js";
import WeekPicker from "./WeekPicker.jsx";
import WeekSummary from "./WeekSummary.jsx";

const EMPTY_STATE = {
  icon: "account-clock-outline",
  title: "No hours in this week",
  message: "Shifts at your sites appear here once they have synced.",
};

function groupByPerson(entries, isApprovable) {
  return Object.entries(groupBy(sortBy(entries, ["start_at"]), (entry) => entry.user_id))
    .map(([id, personEntries]) => ({
      id,
      name:
        personEntries.findLast((entry) => entry.created_by_name)?.created_by_name ?? "Team member",
      entries: personEntries,
      approvableEntries: personEntries.filter(isApprovable),
    }))
    .sort((left, right) => compareText(left.name, right.name));
}

export default function TeamHoursScreen() {
  const { membership, company, timeZone, isReadOnly } = useSession();
  const week = useWeek();
  const list = useList(
    periodTimesheetsQuery,
    getEntryStartRange(week.startDate, week.endDate, timeZone),
  );
  const entries = list.rows.filter(
    (entry) => !entry.archived && hasTimeInPeriod(entry, week, timeZone),
  );
  const isApprovable = (entry) =>
    !isReadOnly && !entry.sync_state && canApproveEntry(membership, company, entry);
  const approvableEntries = entries.filter(isApprovable);
  const batch = approvableEntries.slice(0, MAX_APPROVAL_COUNT);
  const footer = batch.length > 0 && (
    <ActionFooter>
      <ApproveButton
        label={
          batch.length < approvableEntries.length
            ? `Approve ${batch.length} of ${formatCount(approvableEntries.length, "shift")}`
            : "Approve the week"
        }
        entries={batch}
      />
    </ActionFooter>
  );

  return (
    <AppScreen title="Team hours" subtitle={company.name} footer={footer}>
      <ListBody
        list={list}
        rows={groupByPerson(entries, isApprovable)}
        header={
          <Card>
            <WeekPicker week={week} />
            {entries.length > 0 && (
              <WeekSummary
                summary={summarizeWeek(entries, week.startDate, timeZone)}
                today={week.today}
                isExtended={company.extended_timesheets}
              />
            )}
          </Card>
        }
        empty={EMPTY_STATE}
        renderRow={(person) => <PersonHoursCard person={person} weekStart={week.startDate} />}
      />
    </AppScreen>
  );
}
