import { useController, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import PriceSection from "../pricing/PriceSection.jsx";

export default function DraftPrice({ control, template, appliesLinks, registerView }) {
  const { field } = useController({ control, name: "rate_lines" });
  const { isSubmitted } = useFormState({ control, name: "rate_lines" });
  const outcome = useWatch({ control, name: "outcome" });
  return (
    <View
      ref={(view) => registerView("rate_lines", view)}
      collapsable={false}
      style={styles.section}
    >
      <PriceSection
        control={control}
        template={template}
        outcome={outcome}
        rateLines={field.value}
        appliesLinks={appliesLinks}
        showsErrors={isSubmitted}
        onRateLinesChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
