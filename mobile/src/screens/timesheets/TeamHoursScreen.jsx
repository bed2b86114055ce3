import { periodTimesheetsQuery } from "@threadmark/api";
import { compareText, getEntryStartRange, hasTimeInPeriod } from "@threadmark/domain";
import { groupBy, sortBy } from "es-toolkit";
import Card from "../../components/ui/Card.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import { useList } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import PersonHoursCard from "./PersonHoursCard.jsx";
import { useWeek } from "./useWeek.js";
import WeekPicker from "./WeekPicker.jsx";

const EMPTY_STATE = {
  icon: "account-clock-outline",
  title: "No hours in this week",
  message: "Shifts at your sites appear here once they have synced.",
};

function groupByPerson(entries) {
  return Object.entries(groupBy(sortBy(entries, ["start_at"]), (entry) => entry.user_id))
    .map(([id, personEntries]) => ({
      id,
      name:
        personEntries.findLast((entry) => entry.created_by_name)?.created_by_name ?? "Team member",
      entries: personEntries,
    }))
    .sort((left, right) => compareText(left.name, right.name));
}

export default function TeamHoursScreen() {
  const { company, timeZone } = useSession();
  const week = useWeek();
  const list = useList(
    periodTimesheetsQuery,
    getEntryStartRange(week.startDate, week.endDate, timeZone),
  );
  const entries = list.rows.filter(
    (entry) => !entry.archived && hasTimeInPeriod(entry, week, timeZone),
  );

  return (
    <AppScreen title="Team hours" subtitle={company.name}>
      <ListBody
        list={list}
        rows={groupByPerson(entries)}
        header={
          <Card>
            <WeekPicker week={week} />
          </Card>
        }
        empty={EMPTY_STATE}
        renderRow={(person) => <PersonHoursCard person={person} weekStart={week.startDate} />}
      />
    </AppScreen>
  );
}
