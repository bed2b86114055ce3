import { formatAnswer, isAnswered } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import AppText from "../ui/AppText.jsx";

/** A question beside its recorded answer, or beside `children`; long answers wrap below it. */
export default function ReadOnlyAnswer({ field, value, tone, children }) {
  return (
    <View style={styles.row}>
      <AppText tone="secondary" style={styles.label}>
        {field.label}
      </AppText>
      {isAnswered(value) ? (
        (children ?? (
          <AppText
            selectable
            variant={field.type === "text" ? "body" : "bodyStrong"}
            tone={tone}
            style={styles.answer}
          >
            {formatAnswer(field, value)}
          </AppText>
        ))
      ) : (
        <AppText variant="caption" tone="secondary">
          Not answered
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  answer: { flexShrink: 1 },
});
