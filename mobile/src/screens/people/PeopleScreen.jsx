import {
  formatCount,
  isAdmin,
  isCompanyAdmin,
  matchesSearch,
  ROLE_LABELS,
} from "@threadmark/domain";
import { useState } from "react";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { combineLists } from "../../hooks/useList.js";
import { useMembers, usePendingInvitations } from "../../hooks/usePeople.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import InvitationDialog from "./InvitationDialog.jsx";
import InvitationRow from "./InvitationRow.jsx";
import MemberRow from "./MemberRow.jsx";
import { PEOPLE_ROUTES } from "./routeNames.js";
import RestrictedScreen from "./RestrictedScreen.jsx";

const SECTION_ROLES = ["company_admin", "site_admin", "operative", "guest"];

export default function PeopleScreen({ navigation }) {
  const { membership, isReadOnly } = useSession();
  const { list: memberList, members } = useMembers();
  const { list: invitationList, invitations } = usePendingInvitations();
  const [searchText, setSearchText] = useState("");
  const [openInvitation, setOpenInvitation] = useState(null);
  if (!isAdmin(membership)) return <RestrictedScreen title="People" />;

  const hasMembers = members.length > 0;
  const canManage = isCompanyAdmin(membership) && !isReadOnly;
  const matches = ({ display_name, email, role }) =>
    matchesSearch(searchText, display_name, email, ROLE_LABELS[role]);
  const openMember = ({ user_id }) => navigation.navigate(PEOPLE_ROUTES.Member, { user_id });

  const sections = [
    {
      title: "Invited",
      rows: invitations.filter(matches),
      renderRow: (row) => (
        <InvitationRow invitation={row} onOpen={canManage && setOpenInvitation} />
      ),
    },
    ...SECTION_ROLES.map((role) => ({
      title: `${ROLE_LABELS[role]}s`,
      rows: members.filter((member) => member.role === role && matches(member)),
      renderRow: (row) => <MemberRow member={row} onOpen={canManage && openMember} />,
    })),
  ];

  return (
    <AppScreen
      title="People"
      subtitle={hasMembers ? formatCount(members.length, "person", "people") : undefined}
      floatingAction={
        canManage &&
        hasMembers && (
          <FloatingAction
            label="Invite"
            icon="account-plus-outline"
            onPress={() => navigation.navigate(PEOPLE_ROUTES.Invite)}
          />
        )
      }
    >
      <ListBody
        list={combineLists(memberList, invitationList)}
        sections={sections}
        renderRow={(row, _index, section) => section.renderRow(row)}
        header={
          hasMembers && (
            <SearchField label="Search people" value={searchText} onChangeText={setSearchText} />
          )
        }
        empty={{
          icon: "account-search-outline",
          title: "Nobody matches",
          message: "Check the spelling, or try part of a name or e-mail.",
        }}
      />
      {openInvitation && (
        <InvitationDialog invitation={openInvitation} onDismiss={() => setOpenInvitation(null)} />
      )}
    </AppScreen>
  );
}
