import { FIELD_TYPE_LABELS, TEMPLATE_LIMITS } from "@threadmark/domain";
import { useState } from "react";
import OptionSheet from "../../components/dialogs/OptionSheet.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import Button from "../../components/ui/Button.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import { useServices } from "../../hooks/useServices.js";
import FieldRow from "./FieldRow.jsx";
import { addField, createField, moveField } from "./templateDraft.js";
import { FIELD_TYPE_APPEARANCE, formatFieldCount } from "./templateText.js";

const FIELD_TYPE_OPTIONS = Object.entries(FIELD_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
  ...FIELD_TYPE_APPEARANCE[value],
}));

export default function FieldList({ fields, messages, listMessage, onEdit, onOpenField }) {
  const { createId } = useServices();
  const [isReordering, setIsReordering] = useState(false);
  const [isTypeSheetVisible, setIsTypeSheetVisible] = useState(false);

  function handleAddField(type) {
    const field = createField(type, createId());
    onEdit((current) => addField(current, field));
    onOpenField(field.key);
  }

  function renderField(field, index) {
    const buildMoveHandler = (toIndex) =>
      fields[toIndex] && (() => onEdit((current) => moveField(current, field.key, toIndex)));
    return (
      <FieldRow
        field={field}
        message={messages.get(`fields.${index}`)}
        isReordering={isReordering}
        onPress={() => onOpenField(field.key)}
        onMoveUp={buildMoveHandler(index - 1)}
        onMoveDown={buildMoveHandler(index + 1)}
      />
    );
  }

  const reorderAction = (isReordering || fields.length > 1) && {
    label: isReordering ? "Done" : "Reorder",
    onPress: () => setIsReordering(!isReordering),
  };

  return (
    <>
      <ListBody
        rows={fields}
        getRowKey={(field) => field.key}
        renderRow={renderField}
        header={
          <>
            {fields.length > 0 && (
              <SectionHeading title={formatFieldCount({ fields })} action={reorderAction} />
            )}
            <FieldError message={listMessage} />
          </>
        }
        empty={{
          compact: true,
          icon: "format-list-checks",
          title: "No fields yet",
          message: "Add the checks, readings and photos that each inspection needs.",
        }}
        footer={
          fields.length < TEMPLATE_LIMITS.field_count && (
            <Button
              variant="outline"
              icon="plus"
              label="Add field"
              onPress={() => setIsTypeSheetVisible(true)}
            />
          )
        }
      />
      <OptionSheet
        visible={isTypeSheetVisible}
        title="Add a field"
        options={FIELD_TYPE_OPTIONS}
        onSelect={handleAddField}
        onDismiss={() => setIsTypeSheetVisible(false)}
      />
    </>
  );
}
