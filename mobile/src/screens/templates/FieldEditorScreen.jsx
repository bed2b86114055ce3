import { FIELD_TYPE_LABELS, formatCount } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useTemplateDrafts } from "../../hooks/useTemplateDrafts.js";
import AppScreen from "../shared/AppScreen.jsx";
import FieldSettings from "./FieldSettings.jsx";
import { moveField, parseContent, removeField, replaceField } from "./templateDraft.js";
import { getFieldTitle } from "./templateText.js";

function describeRemoval({ fields, rate_links }, key) {
  const dependentCount = fields.filter((field) => field.show_when?.field_key === key).length;
  const linkCount = rate_links.filter((link) => link.field_key === key).length;
  const sentences = [
    "Histories that are already recorded keep their answers.",
    dependentCount > 0 && `${formatCount(dependentCount, "dependent field")} will always show.`,
    linkCount > 0 && `${formatCount(linkCount, "rate")} will be unlinked.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

function listPositionOptions(fields, key) {
  const otherFields = fields.filter((field) => field.key !== key);
  const labels = ["First", ...otherFields.map((field) => `After "${getFieldTitle(field)}"`)];
  return labels.map((label, value) => ({ label, value }));
}

export default function FieldEditorScreen({ navigation, route }) {
  const { draft_id, field_key } = route.params;
  const { draftsById, editDraft } = useTemplateDrafts();
  const { content } = draftsById[draft_id];
  const index = content.fields.findIndex((field) => field.key === field_key);
  const field = content.fields[index];
  // A new field's errors wait for Done, because they are only what is not filled in yet.
  const [showsErrors, setShowsErrors] = useState(Boolean(field?.label));
  const [isConfirmingRemove, setIsConfirmingRemove] = useState(false);
  // A removed field goes a moment before its screen does.
  if (!field) return <AppScreen title="Field" />;

  const { messages } = parseContent(content);
  const edit = (getContent) => editDraft(draft_id, getContent);

  function handleDone() {
    if (messages.has(`fields.${index}`)) setShowsErrors(true);
    else navigation.goBack();
  }

  function handleRemove() {
    navigation.goBack();
    edit((current) => removeField(current, field_key));
  }

  return (
    <AppScreen
      title={FIELD_TYPE_LABELS[field.type]}
      subtitle={content.name}
      actions={[{ label: "Remove", tone: "danger", onPress: () => setIsConfirmingRemove(true) }]}
      footer={
        <ActionFooter
          summary={showsErrors && <FieldError message={messages.get(`fields.${index}`)} />}
        >
          <Button label="Done" onPress={handleDone} />
        </ActionFooter>
      }
    >
      <ScrollBody>
        <FieldSettings
          field={field}
          earlierFields={content.fields.slice(0, index)}
          getMessage={(name) => (showsErrors ? messages.get(`fields.${index}.${name}`) : undefined)}
          onChange={(changedField) => edit((current) => replaceField(current, changedField))}
        />
        {content.fields.length > 1 && (
          <Card>
            <SelectField
              label="Position"
              options={listPositionOptions(content.fields, field_key)}
              value={index}
              onChange={(toIndex) => edit((current) => moveField(current, field_key, toIndex))}
            />
          </Card>
        )}
      </ScrollBody>
      <ConfirmDialog
        visible={isConfirmingRemove}
        destructive
        title={`Remove "${getFieldTitle(field)}"?`}
        message={describeRemoval(content, field_key)}
        confirmLabel="Remove field"
        onConfirm={handleRemove}
        onDismiss={() => setIsConfirmingRemove(false)}
      />
    </AppScreen>
  );
}
