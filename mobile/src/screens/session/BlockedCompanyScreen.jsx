import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useCompanies } from "../../hooks/useCompanies.js";
import { useSessionActions } from "../../hooks/useSessionActions.js";
import { BLOCKING_NOTICES } from "./blockingNotices.js";

export default function BlockedCompanyScreen() {
  const { blockedEntry, hasAvailableCompany } = useCompanies();
  const { closeCompany, refreshCompanies, signOut } = useSessionActions();
  const refreshing = useAction(refreshCompanies);
  const { icon, title, message } = BLOCKING_NOTICES[blockedEntry.blockingReason];

  return (
    <Screen
      variant="brand"
      title={blockedEntry.company.name}
      leading={<Logo size={40} />}
      footer={
        <ActionFooter>
          {hasAvailableCompany && <Button label="Change company" onPress={() => closeCompany()} />}
          <Button variant="outline" label="Logout" onPress={() => signOut()} />
        </ActionFooter>
      }
    >
      <ScrollBody onRefresh={refreshing.run} isRefreshing={refreshing.isRunning}>
        <EmptyState icon={icon} tone="warning" title={title} message={message} />
      </ScrollBody>
    </Screen>
  );
}
