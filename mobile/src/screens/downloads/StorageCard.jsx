import { formatByteCount } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import Skeleton from "../../components/ui/Skeleton.jsx";
import { SPACING } from "../../styles/index.js";

export default function StorageCard({ totals, error, isEstimating, onRetry, onClear }) {
  if (error) {
    return (
      <Banner
        rounded
        tone="danger"
        icon="alert-circle-outline"
        title="Storage could not be measured."
        message="Your downloads and unsent work are kept."
        action={{ label: "Retry", onPress: onRetry }}
      />
    );
  }
  if (!totals) {
    return (
      <Card>
        <Skeleton width="45%" height={38} />
        <Skeleton height={40} />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.total}>
        <AppText variant="display">{formatByteCount(totals.total_bytes)}</AppText>
        <AppText variant="label" tone="secondary">
          of files on this phone
        </AppText>
      </View>
      <View style={styles.kinds}>
        <DetailItem label="Plans" value={formatByteCount(totals.plan_bytes)} style={styles.kind} />
        <DetailItem
          label="Photos, video"
          value={formatByteCount(totals.media_bytes)}
          style={styles.kind}
        />
        <DetailItem
          label="Documents"
          value={formatByteCount(totals.document_bytes)}
          style={styles.kind}
        />
      </View>
      {totals.total_bytes > 0 && (
        <Button
          variant="outline"
          icon="broom"
          label="Free up space"
          loading={isEstimating}
          onPress={onClear}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  kinds: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  kind: { flexGrow: 1, flexBasis: "auto" },
});
