import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import EmptyState from "../../components/ui/EmptyState.jsx";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useCompanies } from "../../hooks/useCompanies.js";
import { useSessionActions } from "../../hooks/useSessionActions.js";

export default function SubscriptionRequiredScreen() {
  const { blockedCompany, hasActiveCompany } = useCompanies();
  const { closeCompany, refreshCompanies, signOut } = useSessionActions();
  const refreshing = useAction(refreshCompanies);

  return (
    <Screen
      variant="brand"
      title={blockedCompany.name}
      leading={<Logo size={40} />}
      footer={
        <ActionFooter>
          {hasActiveCompany && (
            <Button variant="outline" label="Change company" onPress={() => closeCompany()} />
          )}
          <Button label="Logout" onPress={() => signOut()} />
        </ActionFooter>
      }
    >
      <ScrollBody onRefresh={refreshing.run} isRefreshing={refreshing.isRunning}>
        <EmptyState
          icon="lock-outline"
          tone="warning"
          title="Subscription required"
          message="This company's subscription has lapsed. Its records are safe, and any unsent work on this phone is kept until it is renewed."
        />
      </ScrollBody>
    </Screen>
  );
}
