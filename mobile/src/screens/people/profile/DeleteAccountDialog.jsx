import { formatCount, passwordConfirmationSchema } from "@threadmark/domain";
import { useAccountDeletion } from "../../../hooks/useAccount.js";
import { useUnsentCounts } from "../../../hooks/useUnsentCounts.js";
import AccountFormDialog from "./AccountFormDialog.jsx";

const CONSEQUENCES =
  "Your sign-in and profile are deleted, and you leave every company. Your name stays on the safety records that you made. This cannot be undone.";

export default function DeleteAccountDialog({ onDismiss }) {
  const deletion = useAccountDeletion();
  const { totalCount } = useUnsentCounts();
  const unsentWarning = `${formatCount(totalCount, "item")} on this phone will never be sent. `;
  return (
    <AccountFormDialog
      destructive
      title="Delete your account?"
      message={(totalCount > 0 ? unsentWarning : "") + CONSEQUENCES}
      submitLabel="Delete"
      schema={passwordConfirmationSchema}
      action={deletion}
      isDirty={false}
      onDismiss={onDismiss}
    />
  );
}
