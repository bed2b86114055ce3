import {
  canManageSite,
  canReadSite,
  formatCount,
  isCompanyAdmin,
  matchesSearch,
} from "@threadmark/domain";
import { partition, pick, pickBy } from "es-toolkit";
import { useState } from "react";
import Banner from "../../../components/ui/Banner.jsx";
import ListBody from "../../../components/ui/ListBody.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import { useDrawingAccess } from "../../../hooks/useDrawingAccess.js";
import { useSession } from "../../../hooks/useSession.js";
import AppScreen from "../../shared/AppScreen.jsx";
import { PEOPLE_ROUTES } from "../routeNames.js";
import RestrictedScreen from "../RestrictedScreen.jsx";
import OperativeAccessRow from "./OperativeAccessRow.jsx";

const TITLE = "Drawing access";
const SCOPE_FIELDS = ["site_id", "building_id", "floor_id", "drawing_id"];
const MIN_SEARCHABLE_OPERATIVE_COUNT = 7;

function getEmptyState({ drawings, searchText, inviteAction }) {
  if (drawings.length === 0) {
    return {
      icon: "floor-plan",
      title: "No drawings here yet",
      message: "Upload a drawing, then choose who can open it.",
    };
  }
  if (searchText) {
    return { icon: "account-search-outline", title: "Nobody matches", message: "Try fewer words." };
  }
  return {
    icon: "account-hard-hat-outline",
    title: "No operatives on this site",
    message: inviteAction
      ? "People that you invite appear here once they have joined. Then give them their drawings."
      : "Ask a company admin to add operatives to this site.",
    action: inviteAction,
  };
}

export default function DrawingAccessScreen({ navigation, route }) {
  const scope = pickBy(pick(route.params, SCOPE_FIELDS), Boolean);
  const { membership, isReadOnly } = useSession();
  const { list, scopeName, drawings, operatives, grantsByUserId } = useDrawingAccess(scope);
  const [searchText, setSearchText] = useState("");
  if (!canManageSite(membership, scope)) return <RestrictedScreen title={TITLE} />;

  const canAddToSite = isCompanyAdmin(membership) && !isReadOnly;
  const grantable = operatives.filter(
    (member) => drawings.length > 0 && (canAddToSite || canReadSite(member, scope)),
  );
  const [onSite, offSite] = partition(
    grantable.filter((member) => matchesSearch(searchText, member.display_name, member.email)),
    (member) => canReadSite(member, scope),
  );
  const inviteAction = canAddToSite && {
    label: "Invite",
    icon: "account-plus-outline",
    onPress: () => navigation.navigate(PEOPLE_ROUTES.Invite, { site_id: scope.site_id }),
  };

  const header = grantable.length > 0 && (
    <>
      <Banner
        rounded
        tone="primary"
        icon="floor-plan"
        title={`${formatCount(drawings.length, "drawing")}.`}
        message="Operatives see only what you grant, so grant later uploads too. The site's admins and guests see them all."
      />
      {grantable.length >= MIN_SEARCHABLE_OPERATIVE_COUNT && (
        <SearchField label="Search operatives" value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );

  return (
    <AppScreen title={TITLE} subtitle={scopeName}>
      <ListBody
        list={list}
        header={header}
        sections={[
          { title: "Operatives on this site", rows: onSite },
          { title: "Other operatives (granting adds them to the site)", rows: offSite },
        ]}
        renderRow={(member) => (
          <OperativeAccessRow
            member={member}
            scope={scope}
            drawings={drawings}
            grant={grantsByUserId[member.user_id]}
          />
        )}
        empty={getEmptyState({ drawings, searchText, inviteAction })}
      />
    </AppScreen>
  );
}
