import { zodResolver } from "@hookform/resolvers/zod";
import { membersQuery } from "@threadmark/api";
import {
  canReadDrawing,
  compareText,
  createTaskFormSchema,
  getNewTaskFormValues,
  getTaskFormValues,
  isAdmin,
  isMembershipCurrent,
  isStaff,
  REMINDER_OPTIONS,
  ROLE_LABELS,
} from "@threadmark/domain";
import { useForm, useWatch } from "react-hook-form";
import ControlledField from "../../components/inputs/ControlledField.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import DateTimeField from "../../components/inputs/DateTimeField.jsx";
import FieldRow, { DATE_AND_TIME_WIDTHS } from "../../components/inputs/FieldRow.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import Card from "../../components/ui/Card.jsx";
import { useGetNow } from "../../hooks/useClock.js";
import { useList } from "../../hooks/useList.js";
import { useReminderPreferences } from "../../hooks/useReminderSettings.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteOptions } from "../../hooks/useSiteOptions.js";
import { useTaskActions } from "../../hooks/useTasks.js";
import FormScreen from "../shared/FormScreen.jsx";
import PermissionBanner from "./PermissionBanner.jsx";
import TaskPinRow from "./TaskPinRow.jsx";

const NO_SITE_OPTION = { value: null, label: "No site" };

/** Who the user may assign a task to, themselves first. */
function useAssignees(now) {
  const { membership } = useSession();
  const members = useList(membersQuery, isAdmin(membership) ? {} : null);
  const colleagues = members.rows
    .filter(
      (member) =>
        member.id !== membership.id && isStaff(member) && isMembershipCurrent(member, now),
    )
    .sort((left, right) => compareText(left.display_name, right.display_name));
  return [membership, ...colleagues];
}

export default function TaskForm({ task, pinIds, initialTitle = "" }) {
  const { user, membership, timeZone } = useSession();
  const getNow = useGetNow();
  const [preferences] = useReminderPreferences();
  const { createTask, updateTask } = useTaskActions();
  const assignees = useAssignees(getNow());
  const sites = useSiteOptions(task?.site_id);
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
  const assignee = assignees.find((member) => member.user_id === assigneeId);
  const lacksDrawing = pinIds && assignee && !canReadDrawing(assignee, pinIds);

  function handleSave(fields) {
    const options = { fields, assigneeName: assignee?.display_name ?? task.assignee_name };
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
            as={SelectField}
            control={control}
            name="assignee_id"
            label="Assign to"
            placeholder={task?.assignee_name}
            help={
              lacksDrawing && `${assignee.display_name} has no access to this pin's drawing yet.`
            }
            options={assignees.map((member) => ({
              value: member.user_id,
              label: member.display_name,
              description: ROLE_LABELS[member.role],
            }))}
          />
        )}
        {!pinIds && (
          <ControlledField
            as={SelectField}
            control={control}
            name="site_id"
            label="Site"
            options={[NO_SITE_OPTION, ...sites.options]}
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
