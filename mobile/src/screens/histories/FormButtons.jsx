import { StyleSheet, View } from "react-native";
import Button from "../../components/ui/Button.jsx";
import { SPACING } from "../../styles/index.js";

/** A row of `buttons` whose labels wrap: stacked, they would cover a question on a small phone. */
export default function FormButtons({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.filter(Boolean).map((button) => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  button: { flexGrow: 1, flexShrink: 1, minWidth: "34%", paddingHorizontal: SPACING.sm },
});
