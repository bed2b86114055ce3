import { zodResolver } from "@hookform/resolvers/zod";
import { countBreakMinutes, createClockOutSchema, formatTime } from "@threadmark/domain";
import { useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useSession } from "../../hooks/useSession.js";

/** Confirms the break and the note of `entry`, which ends at `endAt`. */
export default function ClockOutDialog({ entry, endAt, onClockOut, onDismiss }) {
  const { timeZone } = useSession();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      break_min: String(countBreakMinutes(entry, endAt) || ""),
      note: entry.note ?? "",
    },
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
      <ControlledTextField
        control={control}
        name="break_min"
        label="Break"
        suffix="min"
        placeholder="0"
        keyboardType="number-pad"
      />
      <ControlledTextField control={control} name="note" label="Note" multiline />
    </FormDialog>
  );
}
