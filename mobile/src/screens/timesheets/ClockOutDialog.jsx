import { zodResolver } from "@hookform/resolvers/zod";
import {
  countBreakMinutes,
  createClockOutSchema,
  formatTime,
  getEntryFormValues,
} from "@threadmark/domain";
import { useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useSession } from "../../hooks/useSession.js";
import ExtendedHoursFields from "./ExtendedHoursFields.jsx";
import MinutesField from "./MinutesField.jsx";

/** Confirms the break, any overtime and travel, and the note of `entry`, which ends at `endAt`. */
export default function ClockOutDialog({ entry, endAt, onClockOut, onDismiss }) {
  const { company, timeZone } = useSession();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getEntryFormValues(
      { ...entry, break_min: countBreakMinutes(entry, endAt) },
      timeZone,
    ),
    resolver: zodResolver(createClockOutSchema(entry, endAt)),
  });
  const submission = useAction(handleSubmit(onClockOut));

  return (
    <FormDialog
      visible
      title="Finish your shift?"
      message={`From ${formatTime(entry.start_at, timeZone)} to ${formatTime(endAt, timeZone)}.`}
      submitLabel="Clock out"
      isDirty={formState.isDirty}
      busy={submission.isRunning}
      error={submission.error}
      onSubmit={submission.run}
      onDismiss={onDismiss}
    >
      <MinutesField control={control} name="break_min" label="Break" />
      {company.extended_timesheets && <ExtendedHoursFields control={control} />}
      <ControlledTextField control={control} name="note" label="Note" multiline />
    </FormDialog>
  );
}
