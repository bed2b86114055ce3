import { MAX_SIGNATURE_LENGTH, SIGNATURE_BOX } from "@threadmark/domain";
import { clamp } from "es-toolkit";
import { useState } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import FormDialog from "../dialogs/FormDialog.jsx";
import Button from "../ui/Button.jsx";
import SignatureImage from "./SignatureImage.jsx";

function formatPoint({ x, y }, padWidth) {
  const scale = SIGNATURE_BOX.width / padWidth;
  const boxX = Math.round(clamp(x * scale, 0, SIGNATURE_BOX.width));
  const boxY = Math.round(clamp(y * scale, 0, SIGNATURE_BOX.height));
  return `${boxX} ${boxY}`;
}

/** Signing has its own dialog, so that scrolling the form never draws. */
export default function SignatureDialog({ title, onSave, onDismiss }) {
  const [strokes, setStrokes] = useState([]);
  const [padWidth, setPadWidth] = useState(SIGNATURE_BOX.width);
  const isTooLong = strokes.join("").length > MAX_SIGNATURE_LENGTH;

  function startStroke(event) {
    const point = formatPoint(event, padWidth);
    // A line of no length draws a dot.
    setStrokes((current) => [...current, `M${point}L${point}`]);
  }

  function extendStroke(event) {
    const segment = `L${formatPoint(event, padWidth)}`;
    setStrokes((current) =>
      current.map((stroke, index) =>
        index === current.length - 1 && !stroke.endsWith(segment) ? stroke + segment : stroke,
      ),
    );
  }

  const drawGesture = Gesture.Pan()
    .withTestId("signature")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <FormDialog
      visible
      title={title}
      message="Sign in the box with your finger."
      error={isTooLong && "This signature is too long to save. Start again."}
      submitLabel="Save signature"
      submitDisabled={strokes.length === 0 || isTooLong}
      isDirty={strokes.length > 0}
      onSubmit={() => onSave(strokes)}
      onDismiss={onDismiss}
    >
      <GestureDetector gesture={drawGesture}>
        <SignatureImage
          label="Signature box"
          strokes={strokes}
          onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
        />
      </GestureDetector>
      <Button
        variant="text"
        icon="eraser"
        label="Start again"
        disabled={strokes.length === 0}
        onPress={() => setStrokes([])}
      />
    </FormDialog>
  );
}
