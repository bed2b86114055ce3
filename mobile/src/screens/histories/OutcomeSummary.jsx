import {
  formatCount,
  formatMediaCount,
  getDraftOutcome,
  listMissingFields,
} from "@threadmark/domain";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import AppText from "../../components/ui/AppText.jsx";
import OutcomeBadge from "../../components/ui/OutcomeBadge.jsx";
import { MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";

function summarizeDraft(template, draft) {
  const outcome = getDraftOutcome(template, draft);
  const missingCount = outcome === "no_access" ? 0 : listMissingFields(template, draft).length;
  const texts = [
    missingCount > 0 && `${formatCount(missingCount, "required answer")} left`,
    formatMediaCount(draft.media),
  ];
  return { outcome, text: texts.filter(Boolean).join(" · ") };
}

function SummaryLine({ control, template }) {
  const { outcome, text } = useWatch({
    control,
    compute: (draft) => summarizeDraft(template, draft),
  });
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}
      >
        {text || (outcome ? "Outcome" : "Choose an outcome")}
      </AppText>
      {outcome && <OutcomeBadge outcome={outcome} />}
    </View>
  );
}

/** What is left to answer, and the outcome that Submit will record. It gives way to the keyboard. */
export default function OutcomeSummary(props) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? null : <SummaryLine {...props} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 24, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});
