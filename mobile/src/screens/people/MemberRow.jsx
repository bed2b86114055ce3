import { isMembershipCurrent, isStaff } from "@threadmark/domain";
import Avatar from "../../components/ui/Avatar.jsx";
import Badge from "../../components/ui/Badge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { describeAccess } from "./describeAccess.js";

export default function MemberRow({ member, onOpen }) {
  const { user, timeZone } = useSession();
  const hasEnded = !isMembershipCurrent(member, useNow());
  return (
    <ListRow
      title={member.user_id === user.id ? `${member.display_name} (you)` : member.display_name}
      subtitle={`${member.email}\n${describeAccess(member, timeZone)}`}
      leading={<Avatar name={member.display_name} tone={isStaff(member) ? "primary" : "neutral"} />}
      showChevron={Boolean(onOpen)}
      onPress={onOpen && (() => onOpen(member))}
    >
      {hasEnded && <Badge tone="warning" icon="lock-outline" label="Access ended" />}
    </ListRow>
  );
}
