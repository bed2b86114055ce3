import { sitesQuery } from "@threadmark/api";
import { canViewDocuments, formatCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import { useList } from "../../hooks/useList.js";
import { useSession } from "../../hooks/useSession.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { SPACING } from "../../styles/index.js";
import HomeTile from "./HomeTile.jsx";

export default function HomeTiles({ onOpen }) {
  const { membership } = useSession();
  const sites = useList(sitesQuery);
  const siteCount = sites.rows.filter((site) => !site.archived).length;

  return (
    <View style={styles.grid}>
      <HomeTile
        icon="office-building-outline"
        title="Sites"
        caption={sites.status === "ready" ? formatCount(siteCount, "site") : "Plans and pins"}
        onPress={() => onOpen(ROUTES.Sites)}
      />
      <HomeTile
        icon="qrcode-scan"
        title="Scan tag"
        caption="QR, NFC or code"
        onPress={() => onOpen(ROUTES.ScanTag)}
      />
      {canViewDocuments(membership) && (
        <HomeTile
          icon="folder-outline"
          title="Documents"
          caption="RAMS, permits"
          onPress={() => onOpen(ROUTES.Documents)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});
