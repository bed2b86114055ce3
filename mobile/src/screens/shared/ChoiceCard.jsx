import { StyleSheet } from "react-native";
import Card from "../../components/ui/Card.jsx";
import { SPACING } from "../../styles/index.js";

/** A card of switch or checkbox rows, which bring their own vertical padding. */
export default function ChoiceCard(cardProps) {
  return <Card padded={false} style={styles.card} {...cardProps} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
