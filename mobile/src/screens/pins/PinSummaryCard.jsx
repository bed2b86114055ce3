import { DISCIPLINE_LABELS, formatDueDate, formatTag, isPinOverdue } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import { getPinAppearance } from "../../components/drawing/markerAppearance.js";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import ButtonRow from "../../components/ui/ButtonRow.jsx";
import Card from "../../components/ui/Card.jsx";
import DetailItem from "../../components/ui/DetailItem.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { DISCIPLINE_ICONS, SPACING } from "../../styles/index.js";
import CardHeading from "./CardHeading.jsx";

const NO_TAG_TEXTS = {
  ready: "None",
  loading: "…",
  unavailable: "Not on this phone",
  error: "Could not load",
};

/** `tags` is `{ rows, status }`. A button is left out when its handler is. */
export default function PinSummaryCard({ pin, tags, today, onAttachTag, onAddTask }) {
  const discipline = DISCIPLINE_LABELS[pin.discipline];
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={DISCIPLINE_ICONS[pin.discipline]} />}
        titleVariant="title"
        title={pin.description || discipline}
        subtitle={pin.description && discipline}
        badge={<Badge {...getPinAppearance(pin)} />}
      />
      <View style={styles.details}>
        <DetailItem
          label="Next due"
          value={pin.next_due ? formatDueDate(pin.next_due, today) : "No date yet"}
          tone={isPinOverdue(pin, today) && !pin.archived ? "danger" : "default"}
          style={styles.detail}
        />
        <DetailItem
          label={tags.rows.length > 1 ? "Tags" : "Tag"}
          value={tags.rows.map(formatTag).join("\n") || NO_TAG_TEXTS[tags.status]}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  detail: { flexGrow: 1, maxWidth: "100%" },
  button: { paddingHorizontal: SPACING.xs },
});
