import {
  countBreakMinutes,
  getErrorMessage,
  isClockOutForgotten,
  truncateToMinute,
} from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useGetNow } from "../../hooks/useClock.js";
import { useServices } from "../../hooks/useServices.js";
import { useSiteOptions } from "../../hooks/useSiteOptions.js";
import { useTimesheetActions } from "../../hooks/useTimesheets.js";
import ClockOutDialog from "./ClockOutDialog.jsx";

/** Clock in, breaks and clock out. `clock` is from `useOwnTimesheets`. */
export default function ClockFooter({ clock, now, onAddEntry, onEditEntry }) {
  const { openEntry, latestEntry, isClockKnown } = clock;
  const getNow = useGetNow();
  const { haptics } = useServices();
  const sites = useSiteOptions();
  const { createEntry, updateEntry } = useTimesheetActions();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const [clockOutAt, setClockOutAt] = useState(null);

  // Never before the user's last recorded time, should the phone's clock have been put back.
  const getClockTime = (earliestTime) =>
    [truncateToMinute(getNow()), earliestTime ?? ""].sort().at(-1);

  const clockAction = useAction(async (enqueueChange) => {
    await enqueueChange();
    haptics.signalSuccess();
  });

  const isLatestSite = (option) => option.value === latestEntry?.site_id;

  const clockIn = (site_id) =>
    createEntry({ site_id, start_at: getClockTime(latestEntry?.end_at) });

  function toggleBreak() {
    const time = getClockTime(openEntry.start_at);
    return openEntry.break_started_at
      ? updateEntry(
          openEntry,
          { break_min: countBreakMinutes(openEntry, time), break_started_at: null },
          "Break ended",
        )
      : updateEntry(openEntry, { break_started_at: time }, "Break started");
  }

  function handleClockOutPress() {
    const time = getClockTime(openEntry.start_at);
    // `now` can be stale when the app has just left the background.
    if (isClockOutForgotten(openEntry, time)) onEditEntry(openEntry);
    else setClockOutAt(time);
  }

  async function handleClockOut(changes) {
    await updateEntry(openEntry, changes, "Clock out");
    haptics.signalSuccess();
    setClockOutAt(null);
  }

  function listButtons() {
    if (!openEntry) {
      return [
        { label: "Add hours", variant: "outline", onPress: onAddEntry },
        {
          label: "Clock in",
          disabled: !isClockKnown,
          onPress: () => setIsChoosingSite(true),
        },
      ];
    }
    if (isClockOutForgotten(openEntry, now)) {
      return [
        {
          label: "Enter finish time",
          onPress: () => onEditEntry(openEntry),
        },
      ];
    }
    const breakLabel = openEntry.break_started_at ? "End break" : "Start break";
    return [
      {
        label: breakLabel,
        variant: "outline",
        onPress: () => clockAction.run(toggleBreak),
      },
      { label: "Clock out", onPress: handleClockOutPress },
    ];
  }

  return (
    <>
      <ActionFooter
        summary={<FieldError message={clockAction.error && getErrorMessage(clockAction.error)} />}
      >
        {listButtons().map((button) => (
          <Button key={button.label} {...button} />
        ))}
      </ActionFooter>
      <OptionSheet
        visible={isChoosingSite}
        title="Where are you working?"
        options={sortBy(sites.options, [(option) => Number(!isLatestSite(option))]).map(
          (option) => ({
            ...option,
            icon: "office-building-outline",
            description: isLatestSite(option) ? "Your last shift" : undefined,
          }),
        )}
        emptyMessage={
          sites.list.status === "ready"
            ? "You have no sites yet. Ask an admin for access."
            : "Your sites are not on this phone yet. Connect to load them."
        }
        onSelect={(siteId) => clockAction.run(() => clockIn(siteId))}
        onDismiss={() => setIsChoosingSite(false)}
      />
      {openEntry && clockOutAt && (
        <ClockOutDialog
          entry={openEntry}
          endAt={clockOutAt}
          onClockOut={handleClockOut}
          onDismiss={() => setClockOutAt(null)}
        />
      )}
    </>
  );
}
