import {
  countBreakMinutes,
  getErrorMessage,
  isClockOutForgotten,
  truncateToMinute,
} from "@threadmark/domain";
import { unionBy } from "es-toolkit";
import { useState } from "react";
import FieldError from "../../components/inputs/FieldError.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useGetNow } from "../../hooks/useClock.js";
import { useServices } from "../../hooks/useServices.js";
import { useSite } from "../../hooks/useSite.js";
import { useTimesheetActions } from "../../hooks/useTimesheets.js";
import SiteSheet from "../shared/SiteSheet.jsx";
import ClockOutDialog from "./ClockOutDialog.jsx";

/** Clock in, breaks and clock out. `clock` is from `useOwnTimesheets`. */
export default function ClockFooter({ clock, now, onAddEntry, onEditEntry }) {
  const { openEntry, latestEntry, isClockKnown } = clock;
  const getNow = useGetNow();
  const { haptics } = useServices();
  const { site } = useSite((openEntry ?? latestEntry)?.site_id ?? null);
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

  function listLatestSiteFirst(options) {
    // Offline, the last shift's site can be on the phone when the list of sites is not.
    const latestOptions = site && !site.archived ? [{ value: site.id, label: site.name }] : [];
    return unionBy(latestOptions, options, ({ value }) => value).map((option) => ({
      ...option,
      icon: "office-building-outline",
      description: option.value === site?.id ? "Your last shift" : undefined,
    }));
  }

  const clockIn = (site_id, siteName) =>
    createEntry({ site_id, start_at: getClockTime(latestEntry?.end_at) }, { siteName });

  const updateOpenEntry = (changes, title) =>
    updateEntry(openEntry, changes, { title, siteName: site?.name });

  function toggleBreak() {
    const time = getClockTime(openEntry.start_at);
    return openEntry.break_started_at
      ? updateOpenEntry(
          { break_min: countBreakMinutes(openEntry, time), break_started_at: null },
          "Break ended",
        )
      : updateOpenEntry({ break_started_at: time }, "Break started");
  }

  function handleClockOutPress() {
    const time = getClockTime(openEntry.start_at);
    // `now` can be stale when the app has just left the background.
    if (isClockOutForgotten(openEntry, time)) onEditEntry(openEntry);
    else setClockOutAt(time);
  }

  async function handleClockOut(changes) {
    await updateOpenEntry(changes, "Clock out");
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
      <SiteSheet
        visible={isChoosingSite}
        title="Where are you working?"
        mapOptions={listLatestSiteFirst}
        emptyMessage="You have no sites yet. Ask an admin for access."
        onSelect={(siteId, { label }) => clockAction.run(() => clockIn(siteId, label))}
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
