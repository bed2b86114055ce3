import { membersQuery, pendingInvitationsQuery } from "@threadmark/api";
import { compareText } from "@threadmark/domain";
import { useList } from "./useList.js";

function sortByField(rows, field) {
  return [...rows].sort((left, right) => compareText(left[field], right[field]));
}

export function useMembers() {
  const list = useList(membersQuery);
  return { list, members: sortByField(list.rows, "display_name") };
}

/** Empty for everyone but a company admin. */
export function usePendingInvitations() {
  const list = useList(pendingInvitationsQuery);
  return { list, invitations: sortByField(list.rows, "email") };
}
