import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useSessionActions } from "./useSessionActions.js";

/** Calls `onOpenTask(taskId)` when the user taps a reminder, after changing to its company. */
export function useOpenedReminders(onOpenTask) {
  const { localNotifications } = useServices();
  const { company } = useSession();
  const companies = useSelector((state) => state.session.companies);
  const { closeCompany, openCompany } = useSessionActions();

  const handleOpen = useEffectEvent(async ({ company_id, task_id }) => {
    const isMember = companies.some((entry) => entry.company.id === company_id);
    if (isMember && company_id !== company.id) {
      // The tap stays unacknowledged, so this hook gets it again once that company is open.
      await closeCompany();
      await openCompany(company_id);
      return;
    }
    await localNotifications.acknowledgeOpened();
    if (isMember) onOpenTask(task_id);
  });

  useEffect(
    () => localNotifications.watchOpened((data) => handleOpen(data).catch(logBackgroundError)),
    [localNotifications],
  );
}
