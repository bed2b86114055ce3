import { memberQuery, membersQuery, pendingInvitationsQuery } from "@threadmark/api";
import { compareText } from "@threadmark/domain";
import { useList } from "./useList.js";
import { useNetworkStatus } from "./useNetworkStatus.js";

function sortByField(rows, field) {
  return [...rows].sort((left, right) => compareText(left[field], right[field]));
}

export function useMembers() {
  const list = useList(membersQuery);
  return { list, members: sortByField(list.rows, "display_name") };
}

/** One member; a null `userId` reads nothing. Offline, it is looked for in the stored members too. */
export function useMember(userId) {
  const { isOnline } = useNetworkStatus();
  const list = useList(memberQuery, userId ? { user_id: userId } : null);
  const members = useList(membersQuery, userId && !isOnline && !list.isComplete ? {} : null);
  return { list, member: [...list.rows, ...members.rows].find((row) => row.user_id === userId) };
}

/** Empty for everyone but a company admin. */
export function usePendingInvitations() {
  const list = useList(pendingInvitationsQuery);
  return { list, invitations: sortByField(list.rows, "email") };
}
