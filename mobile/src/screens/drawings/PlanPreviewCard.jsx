import { useState } from "react";
import { StyleSheet, View } from "react-native";
import FittedFrame from "../../components/media/FittedFrame.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import RoundButton from "../../components/ui/RoundButton.jsx";
import { SPACING, useAppTheme } from "../../styles/index.js";
import PagePicker from "./PagePicker.jsx";
import PlanOverlay from "./PlanOverlay.jsx";
import PlanWithPins from "./PlanWithPins.jsx";

const QUARTER_TURN_DEGREES = 90;
const FULL_TURN_DEGREES = 360;

/** A preview of `usePlanPreview` under `pins`, with its page and rotation controls. */
export default function PlanPreviewCard({ preview, pins, disabled, onChangeOptions }) {
  const { colors } = useAppTheme();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { file, plan, uri, options } = preview;
  const nextRotation = (options.rotation_degrees + QUARTER_TURN_DEGREES) % FULL_TURN_DEGREES;

  return (
    <Card padded={false} style={styles.card}>
      <View style={[styles.frame, { backgroundColor: colors.track }]}>
        <FittedFrame aspectRatio={plan.width_px / plan.height_px}>
          {(size) => (
            <View style={size}>
              <PlanWithPins uri={uri} plan={plan} pins={pins} />
            </View>
          )}
        </FittedFrame>
        <RoundButton
          icon="arrow-expand"
          label="Enlarge preview"
          style={styles.enlarge}
          onPress={() => setIsEnlarged(true)}
        />
      </View>
      <View style={styles.controls}>
        {plan.page_count > 1 && (
          <PagePicker
            pageNumber={options.page_number}
            pageCount={plan.page_count}
            disabled={disabled}
            onSelect={(page_number) => onChangeOptions({ page_number })}
          />
        )}
        <Button
          variant="text"
          icon="rotate-right"
          label="Rotate"
          disabled={disabled}
          onPress={() => onChangeOptions({ rotation_degrees: nextRotation })}
        />
      </View>
      {isEnlarged && (
        <PlanOverlay
          title="Preview"
          subtitle={file.name}
          uri={uri}
          plan={plan}
          pins={pins}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  frame: { aspectRatio: 4 / 3, padding: SPACING.sm },
  enlarge: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-around",
    padding: SPACING.xs,
  },
});
