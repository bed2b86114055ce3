import { isAdmin, isCompanyAdmin, isStaff } from "@threadmark/domain";
import { StyleSheet } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Avatar from "../../components/ui/Avatar.jsx";
import Card from "../../components/ui/Card.jsx";
import CountBadge from "../../components/ui/CountBadge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import { useUnsentCounts } from "../../hooks/useUnsentCounts.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";

const SECTIONS = [
  {
    title: "Your work",
    links: [
      {
        route: ROUTES.Timesheets,
        icon: "clock-outline",
        title: "Timesheets",
        subtitle: "Clock in and out, and your week",
        isShown: isStaff,
      },
      {
        route: ROUTES.NotificationSettings,
        icon: "bell-outline",
        title: "Notifications",
        subtitle: "Task reminders",
        isShown: isStaff,
      },
      {
        route: ROUTES.SyncQueue,
        icon: "cloud-sync-outline",
        title: "Sync queue",
        subtitle: "Drafts and work waiting to send",
      },
      {
        route: ROUTES.Downloads,
        icon: "download-outline",
        title: "Downloads and storage",
        subtitle: "What is on this phone",
      },
    ],
  },
  {
    title: "Admin",
    links: [
      {
        route: ROUTES.People,
        icon: "account-multiple-outline",
        title: "People",
        subtitle: "Roles, sites and invitations",
        isShown: isAdmin,
      },
      {
        route: ROUTES.Credits,
        icon: "ticket-outline",
        title: "Credits",
        subtitle: "Balance and drawing extensions",
        isShown: isAdmin,
      },
      {
        route: ROUTES.Templates,
        icon: "clipboard-edit-outline",
        title: "Templates",
        subtitle: "Inspection forms",
        isShown: isCompanyAdmin,
      },
      {
        route: ROUTES.Rates,
        icon: "currency-gbp",
        title: "Schedule of rates",
        subtitle: "Prices for work",
        isShown: isCompanyAdmin,
      },
    ],
  },
];

export default function SettingsScreen({ navigation }) {
  const { company, membership } = useSession();
  const { config, sharing } = useServices();
  const { totalCount, failedCount } = useUnsentCounts();
  const unsentBadge = (
    <CountBadge count={totalCount} tone={failedCount > 0 ? "danger" : "primary"} />
  );

  function renderSection({ title, links }) {
    const shownLinks = links.filter(({ isShown }) => isShown?.(membership) ?? true);
    if (shownLinks.length === 0) return [];
    return [
      <SectionHeading key={title} title={title} />,
      <Card key={`${title} links`} padded={false}>
        {shownLinks.map(({ route, isShown, ...rowProps }) => (
          <ListRow
            key={route}
            plain
            {...rowProps}
            trailing={route === ROUTES.SyncQueue && unsentBadge}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>,
    ];
  }

  return (
    <AppScreen title="Settings" subtitle={company.name}>
      <ScrollBody>
        <ListRow
          overline="Profile"
          title={membership.display_name}
          subtitle={membership.email}
          leading={<Avatar name={membership.display_name} />}
          onPress={() => navigation.navigate(ROUTES.Profile)}
        />
        {SECTIONS.flatMap(renderSection)}
        <SectionHeading title="Reports" />
        <ListRow
          icon="monitor"
          title="Reports and exports are in the desktop area"
          subtitle={config.desktopUrl}
          accessibilityLabel="Share the desktop area's address"
          onPress={() => sharing.shareText(config.desktopUrl)}
        />
        <AppText variant="caption" tone="secondary" style={styles.version}>
          Threadmark {config.version}
        </AppText>
      </ScrollBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});
