import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useToast } from "../../components/ui/useToast.js";
import { useOpenedReminders } from "../../hooks/useOpenedReminders.js";
import { useReminderDelivery } from "../../hooks/useReminderDelivery.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { TASK_ROUTES } from "./routeNames.js";

/** Delivers reminders and opens their tasks. Mount it beside the navigator while a company is open. */
export default function ReminderScheduler() {
  const navigation = useNavigation();
  const showToast = useToast();
  const { pushGateway } = useServices();
  const { company } = useSession();
  const openTask = (taskId) => navigation.navigate(TASK_ROUTES.TaskDetail, { task_id: taskId });

  const handlePush = useEffectEvent(({ title, data }) => {
    const action = { label: "Open", onPress: () => openTask(data.task_id) };
    showToast(`Reminder: ${title}`, data.company_id === company.id ? action : undefined);
  });

  useReminderDelivery();
  useOpenedReminders(openTask);
  useEffect(() => pushGateway.onMessage((message) => handlePush(message)), [pushGateway]);
  return null;
}
