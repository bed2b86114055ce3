import { DISCIPLINE_LABELS, formatDueDate, formatTag, isPinOverdue } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import { getPinAppearance } from "../../components/drawing/markerAppearance.js";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { DISCIPLINE_ICONS, SIZES, SPACING } from "../../styles/index.js";
import PlanExcerpt from "./PlanExcerpt.jsx";

const NO_TAG_TEXTS = {
  ready: "None",
  loading: "Loading…",
  unavailable: "Not on this phone",
  error: "Could not load",
};

function describeTags(pin, { rows, status }) {
  // A printed code comes first, since it is the one that people read.
  const tagText = sortBy(rows, [(tag) => Number(tag.kind === "nfc"), "code"])
    .map(formatTag)
    .join("\n");
  // A pin that the server has not seen has no tags but those on this phone.
  return tagText || NO_TAG_TEXTS[pin.received_at ? status : "ready"];
}

/** `tags` is `{ rows, status }`. A button is left out when its handler is. */
export default function PinSummaryCard({
  pin,
  drawing,
  tags,
  today,
  onOpenPlan,
  onAttachTag,
  onAddTask,
}) {
  const discipline = DISCIPLINE_LABELS[pin.discipline];
  return (
    <Card padded={false}>
      <PlanExcerpt drawing={drawing} pin={pin} onPress={onOpenPlan} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <IconTile icon={DISCIPLINE_ICONS[pin.discipline]} size={SIZES.control} />
          <View style={styles.titles}>
            <AppText variant="title">{pin.description || discipline}</AppText>
            <View style={styles.statusRow}>
              <Badge {...getPinAppearance(pin)} />
              {Boolean(pin.description) && (
                <AppText variant="caption" tone="secondary">
                  {discipline}
                </AppText>
              )}
            </View>
          </View>
        </View>
        <View style={styles.details}>
          <DetailItem
            label="Next due"
            value={pin.next_due ? formatDueDate(pin.next_due, today) : "No date yet"}
            tone={isPinOverdue(pin, today) && !pin.archived ? "danger" : "default"}
            style={styles.detail}
          />
          <DetailItem
            label={tags.rows.length > 1 ? "Tags" : "Tag"}
            value={describeTags(pin, tags)}
            style={styles.detail}
          />
        </View>
        {(onAttachTag || onAddTask) && (
          <ButtonRow>
            {onAttachTag && (
              <Button
                compact
                variant="outline"
                icon="tag-outline"
                label="Attach tag"
                style={styles.button}
                onPress={onAttachTag}
              />
            )}
            {onAddTask && (
              <Button
                compact
                variant="outline"
                icon="clipboard-plus-outline"
                label="Add task"
                style={styles.button}
                onPress={onAddTask}
              />
            )}
          </ButtonRow>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  details: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  detail: { flexGrow: 1, minWidth: "36%", maxWidth: "100%" },
  button: { paddingHorizontal: SPACING.xs },
});
