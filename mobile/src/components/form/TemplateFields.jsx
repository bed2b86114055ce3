import { getVisibleFields } from "@threadmark/domain";
import { chunk, uniq, zipObject } from "es-toolkit";
import { Fragment, memo, useMemo } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import TemplateField from "./TemplateField.jsx";

// React visits every sibling of a field that changes; in groups it visits about 30, not 250.
const FIELDS_PER_GROUP = 16;

const ControlledField = memo(function ControlledField({
  control,
  field,
  renderPhotos,
  registerView,
}) {
  const name = `answers.${field.key}`;
  const controller = useController({ control, name });
  return (
    <View collapsable={false} ref={(view) => registerView?.(name, view)}>
      <TemplateField
        field={field}
        value={controller.field.value}
        error={controller.fieldState.error?.message}
        renderPhotos={renderPhotos}
        onChange={controller.field.onChange}
      />
    </View>
  );
});

/**
 * A template's visible fields, bound to `answers` in a react-hook-form `control`. Only the answers
 * that reveal other fields are watched here, so typing renders one field however many there are.
 */
export default function TemplateFields({ template, control, ...fieldProps }) {
  const controllingKeys = useMemo(
    () => uniq(template.fields.flatMap((field) => field.show_when?.field_key ?? [])),
    [template],
  );
  const values = useWatch({ control, name: controllingKeys.map((key) => `answers.${key}`) });

  const visibleFields = new Set(getVisibleFields(template, zipObject(controllingKeys, values)));

  return chunk(template.fields, FIELDS_PER_GROUP).map((fields, groupIndex) => (
    <Fragment key={groupIndex}>
      {fields
        .filter((field) => visibleFields.has(field))
        .map((field) => (
          <ControlledField key={field.key} control={control} field={field} {...fieldProps} />
        ))}
    </Fragment>
  ));
}
