import { parseQuantityInput } from "@threadmark/domain";
import { useController, useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import RadioGroup from "../../components/inputs/RadioGroup.jsx";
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
    { value: null, label: "A fixed quantity" },
    ...fields
      .filter((field) => field.type === "number")
      .map((field) => ({ value: field.key, label: `The answer to "${getFieldTitle(field)}"` })),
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
      <RadioGroup
        label="Where the quantity comes from"
        options={sourceOptions}
        value={source.value}
        onChange={source.onChange}
      />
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
