import { onSchedule } from "firebase-functions/v2/scheduler";
import { onOwnerWrite } from "../platform/onOwnerWrite.js";
import { applyTaskChange } from "./applyTaskChange.js";
import { deliverDueReminders } from "./deliverDueReminders.js";

export const onTaskWritten = onOwnerWrite("tasks", applyTaskChange);

export const sendDueReminders = onSchedule(
  { schedule: "every 1 minutes", timeoutSeconds: 300 },
  () => deliverDueReminders(new Date().toISOString()),
);
