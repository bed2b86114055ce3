import { openTasksQuery, recentlyDoneTasksQuery } from "@threadmark/api";
import { hasFutureReminder, isAdmin, isStaff, matchesSearch } from "@threadmark/domain";
import { useState } from "react";
import Banner from "../../components/ui/Banner.jsx";
import FilterChips from "../../components/ui/FilterChips.jsx";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useDuePinCounts } from "../../hooks/useDuePinCounts.js";
import { combineLists, useList } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteNames } from "../../hooks/useSite.js";
import { useOwnOpenTasks } from "../../hooks/useTasks.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import { buildDoneSections, buildOpenSections } from "./buildTaskSections.js";
import PermissionBanner from "./PermissionBanner.jsx";
import { TASK_ROUTES } from "./routeNames.js";
import TaskRow from "./TaskRow.jsx";
import { useTaskCompletion } from "./useTaskCompletion.js";

const MIN_SEARCHABLE_TASK_COUNT = 8;
const EMPTY_STATES = {
  mine: {
    icon: "clipboard-check-outline",
    title: "Nothing due",
    message: "Your tasks, and pins that are overdue or due soon, appear here.",
  },
  guest: {
    icon: "clipboard-check-outline",
    title: "Nothing due",
    message: "Pins on your sites that are overdue or due soon appear here.",
  },
  team: {
    icon: "account-multiple-outline",
    title: "No open tasks for others",
    message: "Add a task and choose who it is for.",
  },
  done: {
    icon: "check-circle-outline",
    title: "Nothing done yet",
    message: "Tick a task and it moves here.",
  },
  search: { icon: "magnify", title: "No matching tasks", message: "Try fewer words." },
};

export default function TasksScreen({ navigation }) {
  const { user, membership, company, timeZone, isReadOnly } = useSession();
  const now = useNow();
  const [view, setView] = useState("mine");
  const [searchText, setSearchText] = useState("");
  const { toggleTask, canToggleTask } = useTaskCompletion();
  const ownTasks = useOwnOpenTasks();
  const pinCounts = useDuePinCounts();
  const otherTasks = useList(
    view === "done" ? recentlyDoneTasksQuery : openTasksQuery,
    view === "mine" ? null : {},
  );

  const taskList = view === "mine" ? ownTasks : otherTasks;
  const viewTasks =
    view === "mine"
      ? ownTasks.rows
      : otherTasks.rows.filter((task) => view === "done" || task.assignee_id !== user.id);
  const viewPinCounts = view === "mine" ? pinCounts.rows : [];
  const getSiteName = useSiteNames([
    ...viewTasks.map((task) => task.site_id),
    ...viewPinCounts.map((site) => site.id),
  ]);
  const tasks = viewTasks.filter((task) =>
    matchesSearch(searchText, task.title, task.note, task.assignee_name, getSiteName(task.site_id)),
  );
  const sitePinCounts = searchText ? [] : viewPinCounts;
  const sections =
    view === "done"
      ? buildDoneSections(tasks)
      : buildOpenSections({ tasks, sitePinCounts, now, timeZone });
  const emptyState = EMPTY_STATES[isStaff(membership) ? view : "guest"];
  const viewOptions = [
    { value: "mine", label: "Mine" },
    ...(isAdmin(membership) ? [{ value: "team", label: "Team" }] : []),
    { value: "done", label: "Done" },
  ];

  const renderRow = ({ id, task, pins }) =>
    task ? (
      <TaskRow
        task={task}
        siteName={getSiteName(task.site_id)}
        now={now}
        onOpen={() => navigation.navigate(TASK_ROUTES.TaskDetail, { task_id: id })}
        onToggle={canToggleTask(task) ? () => toggleTask(task) : undefined}
      />
    ) : (
      <ListRow
        icon="map-marker-alert-outline"
        iconTone={pins.isOverdue ? "danger" : "primary"}
        title={pins.title}
        subtitle={getSiteName(id)}
        onPress={() => navigation.navigate(TASK_ROUTES.DuePins, { site_id: id })}
      />
    );

  const header = isStaff(membership) && (
    <>
      <FilterChips options={viewOptions} value={view} onChange={setView} />
      {(viewTasks.length >= MIN_SEARCHABLE_TASK_COUNT || searchText !== "") && (
        <SearchField label="Search tasks" value={searchText} onChangeText={setSearchText} />
      )}
      {taskList.status === "ready" && !taskList.isComplete && (
        <Banner
          rounded
          icon="cloud-off-outline"
          message="Only changes made on this phone are shown until it connects."
        />
      )}
      {view === "mine" && ownTasks.rows.some((task) => hasFutureReminder(task, now)) && (
        <PermissionBanner />
      )}
    </>
  );

  return (
    <AppScreen
      title="Tasks"
      subtitle={company.name}
      floatingAction={
        isStaff(membership) &&
        !isReadOnly && (
          <FloatingAction label="Add task" onPress={() => navigation.navigate(ROUTES.TaskForm)} />
        )
      }
    >
      <ListBody
        list={view === "mine" ? combineLists(ownTasks, pinCounts) : otherTasks}
        sections={sections}
        renderRow={renderRow}
        header={header}
        empty={searchText ? EMPTY_STATES.search : emptyState}
      />
    </AppScreen>
  );
}
