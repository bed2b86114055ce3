import { ROLE_LABELS } from "@threadmark/domain";
import Logo from "../../components/ui/Logo.jsx";
import Screen from "../../components/ui/Screen.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useSession } from "../../hooks/useSession.js";
import { ROUTES } from "../../navigation/routeNames.js";
import RoundCard from "../rounds/RoundCard.jsx";
import TagConflictDialog from "../tags/TagConflictDialog.jsx";
import BrandPanel from "./BrandPanel.jsx";
import ComplianceOverview from "./ComplianceOverview.jsx";
import DesktopNote from "./DesktopNote.jsx";
import HomeTiles from "./HomeTiles.jsx";
import LeaveActions from "./LeaveActions.jsx";
import SyncBanner from "./SyncBanner.jsx";

export default function HomeScreen({ navigation }) {
  const { company, membership } = useSession();
  return (
    <Screen
      variant="brand"
      title={company.name}
      subtitle={ROLE_LABELS[membership.role]}
      leading={<Logo size={40} />}
      actions={[
        {
          icon: "cog-outline",
          label: "Settings",
          onPress: () => navigation.navigate(ROUTES.Settings),
        },
      ]}
    >
      <ScrollBody>
        <BrandPanel>
          <ComplianceOverview />
        </BrandPanel>
        <SyncBanner onView={() => navigation.navigate(ROUTES.SyncQueue)} />
        <RoundCard />
        <HomeTiles onOpen={(routeName) => navigation.navigate(routeName)} />
        <DesktopNote />
        <LeaveActions />
      </ScrollBody>
      <TagConflictDialog />
    </Screen>
  );
}
