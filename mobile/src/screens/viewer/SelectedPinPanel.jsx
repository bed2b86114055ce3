import { DISCIPLINE_LABELS } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import { usePinHistories } from "../../hooks/usePinHistories.js";
import { useTemplate } from "../../hooks/useTemplates.js";
import { DISCIPLINE_ICONS, MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";
import MediaThumbnail from "../capture/MediaThumbnail.jsx";
import { summarizeHistory } from "../pins/summarizeHistory.js";
import PinBadges from "../pins/PinBadges.jsx";
import PlanPanel from "./PlanPanel.jsx";

const THUMBNAIL_SIZE = 72;

/** A pin found by search or next in a round. `onAddHistory` is null for someone who may not. */
export default function SelectedPinPanel({ pin, today, overline, onOpen, onAddHistory, onClose }) {
  const histories = usePinHistories({ ...pin, pin_id: pin.id });
  const lastHistory = histories.rows.find((history) => history.id === pin.last_history_id);
  const { template } = useTemplate(lastHistory?.template_id);
  const finding = pin.status === "defect" && lastHistory && summarizeHistory(lastHistory, template);

  return (
    <PlanPanel
      actions={[
        { variant: onAddHistory ? "outline" : undefined, label: "Open", onPress: onOpen },
        onAddHistory && { icon: "plus", label: "Add history", onPress: onAddHistory },
      ]}
    >
      <View style={styles.summary}>
        {lastHistory?.media[0] ? (
          <MediaThumbnail media={lastHistory.media[0]} style={styles.thumbnail} />
        ) : (
          <IconTile icon={DISCIPLINE_ICONS[pin.discipline]} size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.text}>
          {Boolean(overline) && (
            <AppText variant="captionStrong" tone="primary">
              {overline}
            </AppText>
          )}
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {pin.asset_ref}
          </AppText>
          <PinBadges pin={pin} today={today} style={styles.badges} />
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {[pin.description, DISCIPLINE_LABELS[pin.discipline]].filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <View style={styles.close}>
          <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
        </View>
      </View>
      {Boolean(finding) && (
        <AppText variant="caption" tone="danger" numberOfLines={2}>
          {finding}
        </AppText>
      )}
    </PlanPanel>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  text: { flex: 1, gap: 2 },
  badges: { marginVertical: 2 },
  close: { margin: -SPACING.md },
});
