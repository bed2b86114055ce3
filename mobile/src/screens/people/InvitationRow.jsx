import { formatDate, getCalendarDate, isInvitationExpired, ROLE_LABELS } from "@threadmark/domain";
import Badge from "../../components/ui/Badge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { describeAccess } from "./describeAccess.js";

export default function InvitationRow({ invitation, onOpen }) {
  const { timeZone } = useSession();
  const isExpired = isInvitationExpired(invitation, useNow());
  const expiryDate = formatDate(getCalendarDate(invitation.expires_at, timeZone));
  return (
    <ListRow
      icon="email-outline"
      iconTone="neutral"
      title={invitation.email}
      subtitle={`${ROLE_LABELS[invitation.role]} · ${describeAccess(invitation, timeZone)}`}
      onPress={onOpen && (() => onOpen(invitation))}
    >
      <Badge
        icon="clock-outline"
        tone={isExpired ? "warning" : "primary"}
        label={isExpired ? "Code expired" : `Expires ${expiryDate}`}
      />
    </ListRow>
  );
}
