import { formatDateTime, listFindings } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { useSession } from "../../hooks/useSession.js";
import { OUTCOME_APPEARANCE, SPACING } from "../../styles/index.js";
import FindingList from "../pins/FindingList.jsx";

export default function HistorySummaryCard({ history, template }) {
  const { timeZone } = useSession();
  const { label, icon, tone } = OUTCOME_APPEARANCE[history.outcome];
  const details = [
    ["Recorded by", history.created_by_name],
    ["Template", `Version ${history.template_version}`],
    ["Corrected", history.supersedes_id && formatDateTime(history.created_at, timeZone)],
    ["Synced", history.received_at && formatDateTime(history.received_at, timeZone)],
  ].filter(([, value]) => value);

  return (
    <Card tone={history.is_superseded ? "neutral" : tone}>
      <View style={styles.heading}>
        <IconTile solid icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText variant="title" role="heading">
            {label}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {formatDateTime(history.effective_at, timeZone)}
          </AppText>
        </View>
      </View>
      {Boolean(history.outcome_reason) && (
        <DetailItem label="Reason" value={history.outcome_reason} />
      )}
      {template && <FindingList findings={listFindings(template, history.answers)} />}
      <View style={styles.details}>
        {details.map(([detailLabel, value]) => (
          <DetailItem key={detailLabel} label={detailLabel} value={value} style={styles.detail} />
        ))}
      </View>
      {history.used_all_checks_pass && (
        <Badge outlined icon="check-all" label="Used All checks pass" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  detail: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
