import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import FieldError from "../inputs/FieldError.jsx";
import FieldLabel from "../inputs/FieldLabel.jsx";
import AppText from "../ui/AppText.jsx";
import Card from "../ui/Card.jsx";

/** The card around one question. `isFlagged` marks an accepted answer that is a finding. */
export default function FieldCard({ field, caption, error, isFlagged = false, children }) {
  return (
    <Card outlined tone={error || isFlagged ? "danger" : "neutral"} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <FieldLabel label={field.label} required={field.required} variant="bodyStrong" />
          {Boolean(field.help) && (
            <AppText variant="caption" tone="secondary">
              {field.help}
            </AppText>
          )}
        </View>
        {Boolean(caption) && (
          <AppText variant="caption" tone="secondary" style={styles.caption}>
            {caption}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: "row", gap: SPACING.sm },
  titles: { flex: 1, gap: 2 },
  caption: { maxWidth: "45%", marginTop: 2, textAlign: "right" },
});
