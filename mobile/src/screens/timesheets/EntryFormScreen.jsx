import { zodResolver } from "@hookform/resolvers/zod";
import { CommonActions } from "@react-navigation/native";
import {
  addCalendarDays,
  canReadSite,
  countDaysBetween,
  createEntryFormSchema,
  getEntryFormValues,
  getNewEntryFormValues,
  isEntryOpen,
} from "@threadmark/domain";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import ControlledField from "../../components/inputs/ControlledField.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import DateTimeField from "../../components/inputs/DateTimeField.jsx";
import FieldRow, { DATE_AND_TIME_WIDTHS } from "../../components/inputs/FieldRow.jsx";
import Card from "../../components/ui/Card.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useGetNow, useToday } from "../../hooks/useClock.js";
import { useOnlySiteId } from "../../hooks/useOnlySiteId.js";
import { useSession } from "../../hooks/useSession.js";
import { useSite } from "../../hooks/useSite.js";
import { useOwnTimesheets, useTimesheetActions } from "../../hooks/useTimesheets.js";
import FormScreen from "../shared/FormScreen.jsx";
import SiteField from "../shared/SiteField.jsx";
import ExtendedHoursFields from "./ExtendedHoursFields.jsx";
import MinutesField from "./MinutesField.jsx";
import { getWeekOffset } from "./useWeek.js";

/** The member's only site, or else `latestSiteId` while they can still work there. */
function useSuggestedSiteId(latestSiteId = null) {
  const { membership } = useSession();
  const { site_ids } = membership.permissions;
  const site_id = site_ids.length === 1 ? site_ids[0] : latestSiteId;
  const { site } = useSite(site_id);
  // A company admin's membership lists no sites.
  const onlySiteId = useOnlySiteId(site_id === null);
  return canReadSite(membership, { site_id }) && !site?.archived ? (site_id ?? onlySiteId) : null;
}

/**
 * Edits `entry`, or adds one on `date` with `site_id` suggested. A save turns the screen of
 * `week_route_key` to the entry's week.
 */
export default function EntryFormScreen({ navigation, route }) {
  const { entry, date, site_id, week_route_key } = route.params;
  const { company, timeZone } = useSession();
  const getNow = useGetNow();
  const today = useToday();
  const suggestedSiteId = useSuggestedSiteId(entry?.site_id ?? site_id);
  const { createEntry, updateEntry } = useTimesheetActions();
  const defaultValues = entry
    ? getEntryFormValues(entry, timeZone)
    : getNewEntryFormValues({ date, site_id: suggestedSiteId });
  const [startDate, setStartDate] = useState(defaultValues.start_date);
  const { entries } = useOwnTimesheets(startDate, addCalendarDays(startDate, 1));
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const [isRemoved, setIsRemoved] = useState(false);
  const form = useForm({
    defaultValues,
    resolver: (...resolverArguments) =>
      zodResolver(createEntryFormSchema({ entry, entries, now: getNow(), timeZone }))(
        ...resolverArguments,
      ),
  });
  const { control } = form;
  const siteName = useSite(useWatch({ control, name: "site_id" })).site?.name;

  useEffect(() => {
    if (suggestedSiteId && !form.getValues("site_id")) {
      form.resetField("site_id", { defaultValue: suggestedSiteId });
    }
  }, [form, suggestedSiteId]);

  const removal = useAction(async () => {
    await updateEntry(entry, { archived: true }, { title: "Hours removed", siteName });
    setIsRemoved(true);
  });

  async function handleSave(fields) {
    if (entry) await updateEntry(entry, fields, { title: "Hours changed", siteName });
    else await createEntry(fields, { siteName });
    const action = CommonActions.setParams({ week_offset: getWeekOffset(startDate, today) });
    navigation.dispatch({ ...action, source: week_route_key });
  }

  // The end keeps its distance from the start, so a shift moves to another day in one step.
  function handleStartDateChange(newDate) {
    form.setValue(
      "end_date",
      addCalendarDays(form.getValues("end_date"), countDaysBetween(startDate, newDate)),
    );
    setStartDate(newDate);
  }

  // One rule can span several fields, so a change to any of them may clear another's error.
  const handleTimeChange = () => form.clearErrors();
  const dateProps = { as: DateTimeField, control, maximumDate: today, onChange: handleTimeChange };
  const timeProps = {
    as: DateTimeField,
    control,
    mode: "time",
    placeholder: "Choose",
    onChange: handleTimeChange,
  };

  return (
    <FormScreen
      title={entry ? "Edit hours" : "Add hours"}
      actions={[
        entry && { label: "Remove", tone: "danger", onPress: () => setIsConfirmingRemoval(true) },
      ]}
      saveLabel="Save hours"
      savedMessage="Hours saved"
      form={form}
      isFinished={isRemoved}
      onSave={handleSave}
    >
      <Card>
        <ControlledField as={SiteField} control={control} name="site_id" label="Site" />
        <FieldRow minWidths={DATE_AND_TIME_WIDTHS}>
          <ControlledField
            {...dateProps}
            name="start_date"
            label="Start date"
            onChange={handleStartDateChange}
          />
          <ControlledField {...timeProps} name="start_time" label="Start time" />
        </FieldRow>
        <FieldRow minWidths={DATE_AND_TIME_WIDTHS}>
          <ControlledField {...dateProps} name="end_date" label="End date" />
          <ControlledField
            {...timeProps}
            name="end_time"
            label="End time"
            isClearable={entry && isEntryOpen(entry)}
          />
        </FieldRow>
        <MinutesField control={control} name="break_min" label="Break" />
      </Card>
      {company.extended_timesheets && (
        <Card>
          <ExtendedHoursFields control={control} />
        </Card>
      )}
      <Card>
        <ControlledTextField control={control} name="note" label="Note" multiline />
      </Card>
      <ConfirmDialog
        visible={isConfirmingRemoval && !isRemoved}
        destructive
        title="Remove these hours?"
        message="They leave your total. The change stays on your company's record."
        confirmLabel="Remove"
        busy={removal.isRunning}
        error={removal.error}
        onConfirm={removal.run}
        onDismiss={() => setIsConfirmingRemoval(false)}
      />
    </FormScreen>
  );
}
