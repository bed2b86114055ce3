import { hasTimeInPeriod, isAdmin, summarizeWeek } from "@threadmark/domain";
import Banner from "../../components/ui/Banner.jsx";
import Card from "../../components/ui/Card.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteNames } from "../../hooks/useSite.js";
import { useOwnTimesheets } from "../../hooks/useTimesheets.js";
import AppScreen from "../shared/AppScreen.jsx";
import ClockFooter from "./ClockFooter.jsx";
import EntryRow from "./EntryRow.jsx";
import { TIMESHEET_ROUTES } from "./routeNames.js";
import ShiftCard from "./ShiftCard.jsx";
import { useWeek } from "./useWeek.js";
import WeekPicker from "./WeekPicker.jsx";
import WeekSummary from "./WeekSummary.jsx";

const EMPTY_STATE = {
  compact: true,
  icon: "clock-outline",
  title: "No finished shifts",
  message: "A shift is listed here when you clock out or add its hours.",
};
const OFFLINE_STATE = {
  compact: true,
  icon: "cloud-off-outline",
  tone: "warning",
  title: "Your hours are not on this phone",
  message: "You can still clock in or add hours. They sync when you have a signal.",
};

export default function TimesheetsScreen({ navigation, route }) {
  const { membership, company, timeZone, isReadOnly } = useSession();
  const now = useNow();
  const week = useWeek();
  const clock = useOwnTimesheets(week.startDate, week.endDate);
  const { list, entries, openEntry } = clock;
  const isUnavailable = list.status === "unavailable";
  const rows = entries
    .filter((entry) => entry !== openEntry && hasTimeInPeriod(entry, week, timeZone))
    .reverse();
  const getSiteName = useSiteNames([openEntry, ...rows].map((entry) => entry?.site_id));

  const openForm = (params) =>
    navigation.navigate(TIMESHEET_ROUTES.TimesheetEntry, { ...params, week_route_key: route.key });
  const addEntry = () =>
    openForm({
      date: week.offset === 0 ? week.today : week.startDate,
      site_id: clock.latestEntry?.site_id,
    });
  const editEntry = (entry) => openForm({ entry });
  const getEditHandler = (entry) =>
    isReadOnly || entry.approved_at ? undefined : () => editEntry(entry);

  const header = (
    <>
      {openEntry && (
        <ShiftCard
          entry={openEntry}
          siteName={getSiteName(openEntry.site_id)}
          now={now}
          onPress={getEditHandler(openEntry)}
        />
      )}
      {isAdmin(membership) && (
        <ListRow
          icon="account-multiple-outline"
          title="Team hours"
          accessibilityLabel="Team hours"
          onPress={() => navigation.navigate(TIMESHEET_ROUTES.TeamHours)}
        />
      )}
      <Card>
        <WeekPicker week={week} />
        {list.status === "ready" && (
          <WeekSummary
            summary={summarizeWeek(entries, week.startDate, timeZone)}
            today={week.today}
            isExtended={company.extended_timesheets}
          />
        )}
      </Card>
      {list.status === "ready" && !list.isComplete && (
        <Banner
          rounded
          icon="cloud-off-outline"
          message="Only hours recorded on this phone are shown until it connects."
        />
      )}
    </>
  );
  const addAction = openEntry &&
    !isReadOnly && { icon: "plus", label: "Add hours", onPress: addEntry };

  return (
    <AppScreen
      title="Timesheets"
      subtitle={membership.display_name}
      actions={[addAction]}
      footer={
        !isReadOnly && (
          <ClockFooter clock={clock} now={now} onAddEntry={addEntry} onEditEntry={editEntry} />
        )
      }
    >
      <ListBody
        list={isUnavailable ? { ...list, status: "ready" } : list}
        sections={[{ title: "Shifts", rows }]}
        header={header}
        empty={isUnavailable ? OFFLINE_STATE : EMPTY_STATE}
        renderRow={(entry) => (
          <EntryRow
            entry={entry}
            siteName={getSiteName(entry.site_id)}
            onPress={getEditHandler(entry)}
          />
        )}
      />
    </AppScreen>
  );
}
