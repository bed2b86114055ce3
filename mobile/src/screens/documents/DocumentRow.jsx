import { useNavigation } from "@react-navigation/native";
import { formatByteCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import Badge from "../../components/ui/Badge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { SPACING } from "../../styles/index.js";
import { getFileType } from "./documentAppearance.js";
import { DOCUMENT_ROUTES } from "./routeNames.js";
import ExpiryBadge from "./ExpiryBadge.jsx";

const NO_BREAK_SPACE = "\u00a0";

export default function DocumentRow({ document, isOnPhone }) {
  const navigation = useNavigation();
  const fileType = getFileType(document.file_path);
  const fileDetails = `${fileType.label}, ${formatByteCount(document.size_bytes)}`.replaceAll(
    " ",
    NO_BREAK_SPACE,
  );
  const showsExpiry = Boolean(document.expiry_state) && !document.archived;
  return (
    <ListRow
      icon={fileType.icon}
      iconTone="neutral"
      title={document.title}
      subtitle={[document.site_name, fileDetails].filter(Boolean).join(" · ")}
      showChevron={false}
      onPress={() => navigation.navigate(DOCUMENT_ROUTES.Detail, { document_id: document.id })}
    >
      {(showsExpiry || isOnPhone) && (
        <View style={styles.badges}>
          {showsExpiry && <ExpiryBadge document={document} />}
          {isOnPhone && <Badge icon="cloud-check-outline" label="On this phone" />}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
