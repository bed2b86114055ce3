import { DISCIPLINE_LABELS, formatDateTime } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import SelectField from "../../components/inputs/SelectField.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import { describeLinkQuantity, formatFieldCount, formatFrequency } from "./templateText.js";

export default function TemplateSummaryCard({ template, versions, onVersionChange }) {
  const { timeZone } = useSession();
  const describePublication = ({ published_by_name, published_at }) =>
    `${published_by_name}, ${formatDateTime(published_at, timeZone)}`;

  return (
    <Card>
      {versions.length > 1 && (
        <SelectField
          label="Version"
          options={versions.map((version) => ({
            value: version.id,
            label: `Version ${version.version}${version.is_current ? " (newest)" : ""}`,
            description: `${describePublication(version)} · ${formatFieldCount(version)}`,
          }))}
          value={template.id}
          onChange={onVersionChange}
        />
      )}
      <View style={styles.details}>
        <DetailItem
          label="Discipline"
          value={DISCIPLINE_LABELS[template.discipline]}
          style={styles.detail}
        />
        <DetailItem label="Frequency" value={formatFrequency(template.frequency_days)} />
      </View>
      <DetailItem label="Published by" value={describePublication(template)} />
      {template.rate_links.length > 0 && (
        <DetailItem label="Priced automatically">
          {template.rate_links.map((link, index) => (
            <AppText key={index}>
              {`${link.rate_code} · ${describeLinkQuantity(link, template.fields)}`}
            </AppText>
          ))}
        </DetailItem>
      )}
      {Boolean(template.source) && (
        <DetailItem label="Source">
          <AppText>{template.source}</AppText>
        </DetailItem>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md, columnGap: SPACING.xxl },
  detail: { flexShrink: 1 },
});
