import { getErrorMessage, MAX_TAG_CODE_LENGTH, normalizeTagCode } from "@threadmark/domain";
import { useForm } from "react-hook-form";
import FormDialog from "../../components/dialogs/FormDialog.jsx";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";

function validateCode(text) {
  try {
    normalizeTagCode(text);
    return true;
  } catch (error) {
    return getErrorMessage(error);
  }
}

export default function EnterCodeDialog({ initialText, submitLabel, onSubmit, onDismiss }) {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { code: initialText } });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));

  return (
    <FormDialog
      visible
      title="Enter a code"
      submitLabel={submitLabel}
      isDirty={formState.isDirty}
      onSubmit={submitCode}
      onDismiss={onDismiss}
    >
      <ControlledTextField
        control={control}
        name="code"
        rules={{ validate: validateCode }}
        label="Label code"
        help="Capitals and spaces do not matter."
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TAG_CODE_LENGTH}
        returnKeyType="go"
        onSubmitEditing={submitCode}
      />
    </FormDialog>
  );
}
