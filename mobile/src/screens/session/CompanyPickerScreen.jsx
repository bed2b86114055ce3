import { getErrorMessage, ROLE_LABELS } from "@threadmark/domain";
import { useState } from "react";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Avatar from "../../components/ui/Avatar.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useCompanies } from "../../hooks/useCompanies.js";
import { useSession } from "../../hooks/useSession.js";
import { useSessionActions } from "../../hooks/useSessionActions.js";
import { ROUTES } from "../../navigation/routeNames.js";
import DeleteAccountDialog from "../people/profile/DeleteAccountDialog.jsx";
import ConnectionBanners from "../shared/ConnectionBanners.jsx";
import { BLOCKING_NOTICES } from "./blockingNotices.js";

function BlockingBadge({ reason }) {
  const { icon, label } = BLOCKING_NOTICES[reason];
  return <Badge tone="warning" icon={icon} label={label} />;
}

export default function CompanyPickerScreen({ navigation }) {
  const { user } = useSession();
  const { companies, error: sessionError } = useCompanies();
  const { openCompany, refreshCompanies, signOut } = useSessionActions();
  const opening = useAction(openCompany);
  const refreshing = useAction(refreshCompanies);
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  const error = opening.error ?? refreshing.error ?? sessionError;
  const joinAction = {
    icon: "plus",
    label: "Join with an invitation",
    onPress: () => navigation.navigate(ROUTES.JoinCompany),
  };

  const renderCompany = ({ company, membership, blockingReason }) => (
    <ListRow
      title={company.name}
      subtitle={ROLE_LABELS[membership.role]}
      leading={<Avatar name={company.name} />}
      trailing={blockingReason && <BlockingBadge reason={blockingReason} />}
      onPress={() => opening.run(company.id)}
    />
  );

  return (
    <Screen
      variant="brand"
      title="Choose a company"
      subtitle={user.email}
      leading={<Logo size={40} />}
      menuItems={[
        {
          label: "Delete account",
          icon: "account-remove-outline",
          destructive: true,
          onPress: () => setIsDeletingAccount(true),
        },
      ]}
      banner={<ConnectionBanners offlineMessage="Showing the companies on this phone." />}
      footer={
        <ActionFooter>
          <Button variant="outline" label="Logout" onPress={() => signOut()} />
        </ActionFooter>
      }
    >
      <ListBody
        list={{ status: "ready", refresh: refreshing.run, isRefreshing: refreshing.isRunning }}
        rows={companies}
        getRowKey={({ company }) => company.id}
        renderRow={renderCompany}
        header={
          error && <Banner rounded icon="alert-circle-outline" message={getErrorMessage(error)} />
        }
        footer={companies.length > 0 && <Button variant="text" {...joinAction} />}
        empty={{
          icon: "domain",
          title: "No companies yet",
          message: "Ask your company admin for an invitation code, then join with it.",
          action: joinAction,
        }}
      />
      {isDeletingAccount && <DeleteAccountDialog onDismiss={() => setIsDeletingAccount(false)} />}
    </Screen>
  );
}
