import { useNavigation } from "@react-navigation/native";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCommand } from "../../hooks/useCommand.js";
import { PEOPLE_ROUTES } from "./routeNames.js";

export default function InvitationDialog({ invitation, onDismiss }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const reissue = useCommand("reissueInvitation");
  const revoke = useCommand("revokeInvitation");
  const input = { invitation_id: invitation.id };

  async function handleReissue() {
    revoke.clearError();
    const { result } = await reissue.run(input);
    if (!result) return;
    onDismiss();
    navigation.navigate(PEOPLE_ROUTES.InvitationCode, result);
  }

  async function handleRevoke() {
    reissue.clearError();
    const { error } = await revoke.run(input);
    if (error) return;
    onDismiss();
    showToast("Invitation revoked");
  }

  return (
    <ConfirmDialog
      visible
      title="Not joined yet"
      message={`${invitation.invited_by_name} invited ${invitation.email}. Making a new code or revoking the invitation stops the old code from working.`}
      confirmLabel="New code"
      cancelLabel="Close"
      secondaryAction={{
        label: "Revoke",
        tone: "danger",
        loading: revoke.isRunning,
        onPress: handleRevoke,
      }}
      busy={reissue.isRunning}
      error={reissue.error ?? revoke.error}
      onConfirm={handleReissue}
      onDismiss={onDismiss}
    />
  );
}
