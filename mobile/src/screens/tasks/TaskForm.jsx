import { zodResolver } from "@hookform/resolvers/zod";
import {
  createTaskFormSchema,
  getNewTaskFormValues,
  getTaskFormValues,
  isAdmin,
  REMINDER_OPTIONS,
} from "@threadmark/domain";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import ControlledField from "../../components/inputs/ControlledField.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import DateTimeField from "../../components/inputs/DateTimeField.jsx";
import FieldRow, { DATE_AND_TIME_WIDTHS } from "../../components/inputs/FieldRow.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import Card from "../../components/ui/Card.jsx";
import { useGetNow } from "../../hooks/useClock.js";
import { useReminderPreferences } from "../../hooks/useReminderSettings.js";
import { useSession } from "../../hooks/useSession.js";
import { useTaskActions } from "../../hooks/useTasks.js";
import FormScreen from "../shared/FormScreen.jsx";
import SiteField from "../shared/SiteField.jsx";
import AssigneeField from "./AssigneeField.jsx";
import PermissionBanner from "./PermissionBanner.jsx";
import TaskPinRow from "./TaskPinRow.jsx";

export default function TaskForm({ task, pinIds, initialTitle = "" }) {
  const { user, membership, timeZone } = useSession();
  const getNow = useGetNow();
  const [preferences] = useReminderPreferences();
  const { createTask, updateTask } = useTaskActions();
  const [assigneeName, setAssigneeName] = useState(
    task ? task.assignee_name : membership.display_name,
  );
  const form = useForm({
    defaultValues: task
      ? getTaskFormValues(task, timeZone)
      : getNewTaskFormValues(
          { now: getNow(), timeZone },
          {
            title: initialTitle,
            assignee_id: user.id,
            reminder_offset_min: preferences.default_offset_min,
          },
        ),
    resolver: (...resolverArguments) =>
      zodResolver(createTaskFormSchema({ task, now: getNow(), timeZone }))(...resolverArguments),
  });
  const { control } = form;
  const [assigneeId, reminderOffset] = useWatch({
    control,
    name: ["assignee_id", "reminder_offset_min"],
  });

  function handleSave(fields) {
    const options = { fields, assigneeName };
    return task ? updateTask({ ...options, task }) : createTask({ ...options, pin: pinIds });
  }

  return (
    <FormScreen
      title={task ? "Edit task" : "New task"}
      saveLabel="Save task"
      savedMessage="Task saved"
      form={form}
      onSave={handleSave}
    >
      {pinIds && <TaskPinRow pinIds={pinIds} />}
      <Card>
        <ControlledTextField
          control={control}
          name="title"
          label="Title"
          placeholder="What needs doing?"
          required
        />
        {isAdmin(membership) && (
          <ControlledField
            as={AssigneeField}
            control={control}
            name="assignee_id"
            assigneeName={assigneeName}
            pinIds={pinIds}
            onNameChange={setAssigneeName}
          />
        )}
        {!pinIds && (
          <ControlledField
            as={SiteField}
            control={control}
            name="site_id"
            label="Site"
            noSiteLabel="No site"
          />
        )}
      </Card>
      <Card>
        <FieldRow minWidths={DATE_AND_TIME_WIDTHS}>
          <ControlledField as={DateTimeField} control={control} name="due_date" label="Due date" />
          <ControlledField
            as={DateTimeField}
            control={control}
            name="due_time"
            label="Due time"
            mode="time"
          />
        </FieldRow>
        <ControlledField
          as={SelectField}
          control={control}
          name="reminder_offset_min"
          label="Reminder"
          options={REMINDER_OPTIONS}
        />
        {assigneeId === user.id && reminderOffset !== null && <PermissionBanner />}
      </Card>
      <Card>
        <ControlledTextField control={control} name="note" label="Note" multiline />
      </Card>
    </FormScreen>
  );
}
