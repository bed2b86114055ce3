import { usePreventRemove } from "@react-navigation/native";
import {
  compareText,
  DISCIPLINE_LABELS,
  getErrorMessage,
  suggestAssetReference,
} from "@threadmark/domain";
import { maxBy } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import DiscardDialog from "../../components/dialogs/DiscardDialog.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import { useAction } from "../../hooks/useAction.js";
import { usePinActions } from "../../hooks/usePinActions.js";
import { useStoredValue } from "../../hooks/useStoredValue.js";
import { useCurrentTemplates } from "../../hooks/useTemplates.js";
import { DISCIPLINE_ICONS, MAX_FIXED_FONT_SCALE, SPACING } from "../../styles/index.js";
import PinDetailsDialog from "../pins/PinDetailsDialog.jsx";
import PlanPanel from "./PlanPanel.jsx";

const NO_TEMPLATES_HELP = {
  ready: "There are no templates yet. A company admin adds them in Settings.",
  unavailable: "Templates are not on this phone yet. Connect to load them.",
  error: "Templates could not be loaded. Try again shortly.",
};

function listTemplateOptions(templates) {
  return templates
    .map((template) => ({
      value: template.template_family_id,
      label: template.name,
      description: DISCIPLINE_LABELS[template.discipline],
      icon: DISCIPLINE_ICONS[template.discipline],
    }))
    .sort(
      (left, right) =>
        compareText(left.description, right.description) || compareText(left.label, right.label),
    );
}

function findNewestFamilyId(pins) {
  return maxBy(pins, (pin) => Date.parse(pin.created_at))?.template_family_id;
}

/** Turns the provisional marker at `position` into a pin. Nothing is saved before Add pin. */
export default function NewPinPanel({ drawing, floor, pins, position, onCreated, onClose }) {
  const { createPin } = usePinActions();
  const templateList = useCurrentTemplates();
  const [lastFamilyId, setLastFamilyId] = useStoredValue("last_pin_template_family_id");
  const [familyId, setFamilyId] = useState(() => lastFamilyId ?? findNewestFamilyId(pins));
  const [typedDetails, setTypedDetails] = useState(null);
  const [openDialog, setOpenDialog] = useState(null);

  const templates = templateList.rows.filter((row) => !row.archived);
  const template = templates.find((row) => row.template_family_id === familyId);
  const suggestedReference =
    template &&
    suggestAssetReference({ pins, discipline: template.discipline, level: floor.level });
  const details = typedDetails ?? { asset_ref: suggestedReference, description: "" };

  const creation = useAction(async () => {
    await setLastFamilyId(familyId);
    const { id } = await createPin(drawing, template, { ...position, ...details });
    onCreated(id);
  });

  const handleCancel = () => (typedDetails ? setOpenDialog("discard") : onClose());
  usePreventRemove(Boolean(typedDetails), handleCancel);

  return (
    <PlanPanel
      actions={[
        { variant: "outline", label: "Cancel", onPress: handleCancel },
        {
          icon: "map-marker-plus-outline",
          label: "Add pin",
          disabled: !template,
          loading: creation.isRunning,
          onPress: () => creation.run(),
        },
      ]}
    >
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText
            variant="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {template ? `New pin ${details.asset_ref}` : "New pin"}
          </AppText>
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {details.description || "Tap the plan to adjust its position."}
          </AppText>
        </View>
        {template && (
          <Button
            variant="text"
            icon="pencil-outline"
            label="Edit"
            maxFontScale={MAX_FIXED_FONT_SCALE}
            accessibilityLabel="Edit reference and description"
            onPress={() => setOpenDialog("details")}
          />
        )}
      </View>
      <SelectField
        label="Template"
        placeholder="Choose a template"
        help={templates.length === 0 ? NO_TEMPLATES_HELP[templateList.status] : undefined}
        options={listTemplateOptions(templates)}
        value={familyId}
        onChange={setFamilyId}
      />
      {creation.error && <FieldError message={getErrorMessage(creation.error)} />}

      {openDialog === "details" && (
        <PinDetailsDialog
          title="New pin"
          submitLabel="Done"
          pin={details}
          pins={pins}
          onSubmit={setTypedDetails}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      <DiscardDialog
        visible={openDialog === "discard"}
        title="Discard this pin?"
        onConfirm={onClose}
        onDismiss={() => setOpenDialog(null)}
      />
    </PlanPanel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titles: { flex: 1, gap: 2 },
});
