import { useNavigation } from "@react-navigation/native";
import { getErrorMessage } from "@threadmark/domain";
import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";
import FieldError from "../../components/inputs/FieldError.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "./AppScreen.jsx";
import { useDiscardPrompt } from "./useDiscardPrompt.jsx";

/**
 * A screen of fields for a react-hook-form `form`. It closes once `onSave(values)` resolves, or when
 * `isFinished` is set, and asks before unsaved changes are lost.
 */
export default function FormScreen({
  form,
  saveLabel,
  savedMessage,
  onSave,
  isFinished = false,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();
  const { isReadOnly } = useSession();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const shouldClose = isSaved || isFinished;
  const { discardPrompt } = useDiscardPrompt(isDirty && !shouldClose);

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  async function saveValues(values) {
    await onSave(values);
    haptics.signalSuccess();
    showToast(savedMessage);
    setIsSaved(true);
  }
  const save = useAction(() => form.handleSubmit(saveValues, () => haptics.signalError())());

  const fieldsMessage = Object.keys(errors).length > 0 && "Check the fields marked in red.";
  const footer = (
    <ActionFooter
      summary={<FieldError message={save.error ? getErrorMessage(save.error) : fieldsMessage} />}
    >
      <Button
        label={saveLabel}
        loading={save.isRunning}
        disabled={isReadOnly || shouldClose}
        onPress={() => save.run()}
      />
    </ActionFooter>
  );

  return (
    <AppScreen footer={footer} {...screenProps}>
      <ScrollBody>{children}</ScrollBody>
      {discardPrompt}
    </AppScreen>
  );
}
