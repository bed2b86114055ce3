import { sitesQuery } from "@threadmark/api";
import { canViewDocuments, formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import { useList } from "../../hooks/useList.js";
import { useOverdueCount } from "../../hooks/useOverdueCount.js";
import { useSession } from "../../hooks/useSession.js";
import { useThreads } from "../../hooks/useThreads.js";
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
  const sites = useList(sitesQuery);
  const threads = useThreads();
  const overdueCount = useOverdueCount();
  const siteCount = sites.rows.filter((site) => !site.archived).length;
  const unreadCount = threads.status === "ready" ? threads.unreadCount : null;

  const tiles = [
    {
      route: ROUTES.Sites,
      icon: "office-building-outline",
      title: "Sites",
      caption: sites.status === "ready" ? formatCount(siteCount, "site") : "Plans and pins",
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
