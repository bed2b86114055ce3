import {
  canViewDocuments,
  hasPinPermission,
  passwordChangeSchema,
  profileSchema,
  ROLE_LABELS,
} from "@threadmark/domain";
import { useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../../components/ui/AppText.jsx";
import Avatar from "../../../components/ui/Avatar.jsx";
import Button from "../../../components/ui/Button.jsx";
import Card from "../../../components/ui/Card.jsx";
import DetailItem from "../../../components/ui/DetailItem.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import SectionHeading from "../../../components/ui/SectionHeading.jsx";
import { usePasswordChange } from "../../../hooks/useAccount.js";
import { useCommand } from "../../../hooks/useCommand.js";
import { useSession } from "../../../hooks/useSession.js";
import { SPACING } from "../../../styles/index.js";
import AppScreen from "../../shared/AppScreen.jsx";
import { describeAccess } from "../describeAccess.js";
import AccountFormDialog from "./AccountFormDialog.jsx";
import DeleteAccountDialog from "./DeleteAccountDialog.jsx";

function describePermissions(membership) {
  const pins = hasPinPermission(membership) ? "Add pins and histories" : "View pins and histories";
  return canViewDocuments(membership) ? `${pins}, and open documents` : pins;
}

export default function ProfileScreen() {
  const { company, membership, timeZone } = useSession();
  const { display_name, email, role } = membership;
  const profileUpdate = useCommand("updateProfile");
  const passwordChange = usePasswordChange();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <AppScreen title="Profile">
      <ScrollBody>
        <Card style={styles.identity}>
          <Avatar name={display_name} size={72} />
          <AppText variant="headline" style={[styles.text, styles.name]}>
            {display_name}
          </AppText>
          <AppText tone="secondary" style={styles.text}>
            {email}
          </AppText>
        </Card>
        <Card padded={false}>
          <ListRow
            plain
            icon="account-edit-outline"
            title="Change name"
            onPress={() => setOpenDialog("name")}
          />
          <ListRow
            plain
            icon="form-textbox-password"
            title="Change password"
            onPress={() => setOpenDialog("password")}
          />
        </Card>
        <SectionHeading title={`Your access at ${company.name}`} />
        <Card>
          <DetailItem label="Role" value={ROLE_LABELS[role]} />
          <DetailItem label="Where" value={describeAccess(membership, timeZone)} />
          <DetailItem label="You can" value={describePermissions(membership)} />
        </Card>
        <Button
          variant="text"
          tone="danger"
          label="Delete account"
          onPress={() => setOpenDialog("delete")}
        />
      </ScrollBody>
      {openDialog === "name" && (
        <AccountFormDialog
          title="Change name"
          message="Earlier records keep the name that you had then."
          schema={profileSchema}
          initialValues={{ display_name }}
          action={profileUpdate}
          successMessage="Name changed"
          onDismiss={closeDialog}
        />
      )}
      {openDialog === "password" && (
        <AccountFormDialog
          title="Change password"
          schema={passwordChangeSchema}
          action={passwordChange}
          successMessage="Password changed"
          onDismiss={closeDialog}
        />
      )}
      {openDialog === "delete" && <DeleteAccountDialog onDismiss={closeDialog} />}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.xl },
  text: { maxWidth: "100%", textAlign: "center" },
  name: { marginTop: SPACING.sm },
});
