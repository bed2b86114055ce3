import { isAnswered, isSignature } from "@threadmark/domain";
import { useState } from "react";
import Button from "../../ui/Button.jsx";
import ButtonRow from "../../ui/ButtonRow.jsx";
import FieldCard from "../FieldCard.jsx";
import ReadOnlyAnswer from "../ReadOnlyAnswer.jsx";
import SignatureDialog from "../SignatureDialog.jsx";
import SignatureImage from "../SignatureImage.jsx";

export default function SignatureAnswer({ field, value, error, readOnly, onChange }) {
  const [isSigning, setIsSigning] = useState(false);
  // A malformed path crashes the native SVG parser, so only a valid one is drawn.
  const image = isAnswered(value) && isSignature(value) && (
    <SignatureImage label={field.label} strokes={value} />
  );

  function handleSave(strokes) {
    setIsSigning(false);
    onChange(strokes);
  }

  if (readOnly) {
    return (
      <>
        <ReadOnlyAnswer field={field} value={value} />
        {image}
      </>
    );
  }
  return (
    <FieldCard field={field} error={error}>
      {image}
      <ButtonRow>
        {image && (
          <Button variant="outline" tone="danger" label="Clear" onPress={() => onChange(null)} />
        )}
        <Button
          variant="outline"
          icon="draw-pen"
          label={image ? "Sign again" : "Sign"}
          onPress={() => setIsSigning(true)}
        />
      </ButtonRow>
      {isSigning && (
        <SignatureDialog
          title={field.label}
          onSave={handleSave}
          onDismiss={() => setIsSigning(false)}
        />
      )}
    </FieldCard>
  );
}
