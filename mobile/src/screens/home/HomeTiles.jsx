import { useIsFocused } from "@react-navigation/native";
import { canViewDocuments, formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import { useOverdueCount } from "../../hooks/useOverdueCount.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteCount } from "../../hooks/useSiteCount.js";
import { useUnreadCount } from "../../hooks/useUnreadCount.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { SPACING } from "../../styles/index.js";
import HomeTile from "./HomeTile.jsx";

/** `count` is null while it is not known. */
function describeCount(count, adjective, unknownCaption) {
  if (count === null) return unknownCaption;
  return count === 0 ? `Nothing ${adjective}` : formatCount(count, adjective, adjective);
}

export default function HomeTiles({ onOpen }) {
  const { membership } = useSession();
  const overdueCount = useOverdueCount();
  const siteCount = useSiteCount();
  const unreadCount = useUnreadCount(useIsFocused());

  const tiles = [
    {
      route: ROUTES.Sites,
      icon: "office-building-outline",
      title: "Sites",
      caption: siteCount === null ? "Plans and pins" : formatCount(siteCount, "site"),
    },
    { route: ROUTES.ScanTag, icon: "qrcode-scan", title: "Scan tag", caption: "QR, NFC or code" },
    {
      route: ROUTES.Tasks,
      icon: "clipboard-check-outline",
      title: "Tasks",
      caption: describeCount(overdueCount, "overdue", "What is due"),
      count: overdueCount,
      countTone: "danger",
    },
    {
      route: ROUTES.Messages,
      icon: "message-text-outline",
      title: "Messages",
      caption: describeCount(unreadCount, "unread", "Site and pin threads"),
      count: unreadCount,
      countTone: "primary",
    },
    canViewDocuments(membership) && {
      route: ROUTES.Documents,
      icon: "folder-outline",
      title: "Documents",
      caption: "RAMS, permits",
    },
    {
      route: ROUTES.Tenders,
      icon: "briefcase-outline",
      title: "Tenders",
      caption: "Sample contracts",
    },
  ];

  return (
    <View style={styles.grid}>
      {tiles.filter(Boolean).map(({ route, ...tile }) => (
        <HomeTile key={route} {...tile} onPress={() => onOpen(route)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});
