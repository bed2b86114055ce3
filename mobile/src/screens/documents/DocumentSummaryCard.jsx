import { DOCUMENT_CATEGORY_LABELS, formatByteCount, formatDateTime } from "@threadmark/domain";
import { pickBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { SPACING } from "../../styles/index.js";
import { getFileType } from "./documentAppearance.js";
import ExpiryBadge from "./ExpiryBadge.jsx";

export default function DocumentSummaryCard({ document, timeZone }) {
  const fileType = getFileType(document.file_path);
  const details = {
    Type: DOCUMENT_CATEGORY_LABELS[document.category],
    Site: document.site_name,
    "Uploaded by": document.uploaded_by_name,
    Uploaded: formatDateTime(document.uploaded_at, timeZone),
  };
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={fileType.icon} size={52} />
        <View style={styles.titles}>
          <AppText variant="title">{document.title}</AppText>
          <AppText variant="caption" tone="secondary">
            {`${fileType.label}, ${formatByteCount(document.size_bytes)} · Version ${document.version}`}
          </AppText>
          <ExpiryBadge document={document} />
        </View>
      </View>
      <View style={styles.details}>
        {Object.entries(pickBy(details, Boolean)).map(([label, value]) => (
          <DetailItem key={label} label={label} value={value} style={styles.detail} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", gap: SPACING.md },
  titles: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
  details: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  detail: { minWidth: "45%", flexShrink: 1 },
});
