import { parseQuantityInput } from "@threadmark/domain";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ChoiceRow from "../../components/inputs/ChoiceRow.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import Icon from "../../components/ui/Icon.jsx";
import { getFieldTitle } from "./templateText.js";

const QUANTITY_RULES = {
  validate: (text, { field_key }) =>
    Boolean(field_key) || (parseQuantityInput(text).message ?? true),
};

export default function RateLinkDialog({ link, rate, fields, onSave, onDismiss }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { field_key: link.field_key, quantity: link.quantity ?? "1" },
  });
  const { field: source } = useController({ control, name: "field_key" });
  const sourceOptions = [
    { key: null, label: "A fixed quantity" },
    ...fields
      .filter((field) => field.type === "number")
      .map((field) => ({ key: field.key, label: `The answer to "${getFieldTitle(field)}"` })),
  ];

  const handleSave = handleSubmit(({ field_key, quantity }) =>
    onSave({
      rate_code: link.rate_code,
      field_key,
      quantity: field_key ? null : parseQuantityInput(quantity).quantity,
    }),
  );

  return (
    <FormDialog
      visible
      title={`Quantity of ${link.rate_code}`}
      message={rate?.description}
      isDirty={formState.isDirty}
      onSubmit={handleSave}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label="Where the quantity comes from">
        {sourceOptions.map(({ key, label }) => (
          <ChoiceRow
            key={String(key)}
            role="radio"
            aria-checked={key === source.value}
            label={label}
            leading={
              <Icon
                name={key === source.value ? "radiobox-marked" : "radiobox-blank"}
                tone="primary"
              />
            }
            onPress={() => source.onChange(key)}
          />
        ))}
      </View>
      {source.value === null && (
        <ControlledTextField
          control={control}
          name="quantity"
          rules={QUANTITY_RULES}
          label="Quantity"
          suffix={rate?.unit}
          keyboardType="decimal-pad"
          help="To let it vary, take it from a number field."
        />
      )}
    </FormDialog>
  );
}
