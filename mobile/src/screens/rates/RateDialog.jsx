import { zodResolver } from "@hookform/resolvers/zod";
import { RATE_FIELDS, rateSchema } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { useState } from "react";
import { useForm } from "react-hook-form";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import FieldRow from "../../components/inputs/FieldRow.jsx";
import Button from "../../components/ui/Button.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCommand } from "../../hooks/useCommand.js";

const PRICE_AND_UNIT_WIDTHS = [140, 96];
const BLANK_RATE = { code: "", description: "", unit: "each", unit_price: "" };

/** Changes or retires `rate`, or adds a rate when it is null. */
export default function RateDialog({ rate, onDismiss }) {
  const showToast = useToast();
  const save = useCommand(rate ? "changeRate" : "addRate");
  const retire = useCommand("retireRate");
  const [isConfirmingRetire, setIsConfirmingRetire] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: pick(rate ?? BLANK_RATE, RATE_FIELDS),
    resolver: zodResolver(rateSchema),
  });

  async function runAndClose(command, input, toastMessage) {
    const { error } = await command.run(input);
    if (error) return;
    showToast(toastMessage);
    onDismiss();
  }

  const handleSave = handleSubmit((values) =>
    runAndClose(save, rate ? { ...values, rate_id: rate.id } : values, `${values.code} saved`),
  );

  return (
    <>
      <FormDialog
        visible={!isConfirmingRetire}
        title={rate ? "Change rate" : "Add rate"}
        message={rate && "Work that is already priced keeps its price."}
        isDirty={formState.isDirty}
        submitDisabled={Boolean(rate) && !formState.isDirty}
        busy={save.isRunning}
        error={save.error}
        onSubmit={handleSave}
        onDismiss={onDismiss}
      >
        <ControlledTextField
          control={control}
          name="code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ControlledTextField control={control} name="description" label="Description" multiline />
        <FieldRow minWidths={PRICE_AND_UNIT_WIDTHS}>
          <ControlledTextField
            control={control}
            name="unit_price"
            label="Price"
            prefix="£"
            help="Before VAT"
            keyboardType="decimal-pad"
          />
          <ControlledTextField control={control} name="unit" label="Unit" autoCapitalize="none" />
        </FieldRow>
        {rate && (
          <Button
            variant="text"
            tone="danger"
            icon="archive-outline"
            label="Retire this rate"
            onPress={() => setIsConfirmingRetire(true)}
          />
        )}
      </FormDialog>
      <ConfirmDialog
        visible={isConfirmingRetire}
        destructive
        title={`Retire ${rate?.code}?`}
        message="It can no longer be added to work, by hand or by a template. Work that is already priced keeps its price."
        confirmLabel="Retire"
        busy={retire.isRunning}
        error={retire.error}
        onConfirm={() => runAndClose(retire, { rate_id: rate.id }, `${rate.code} retired`)}
        onDismiss={() => setIsConfirmingRetire(false)}
      />
    </>
  );
}
