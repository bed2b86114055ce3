import { useNavigation } from "@react-navigation/native";
import { OUTCOME_LABELS } from "@threadmark/domain";
import { AccessibilityInfo, Keyboard } from "react-native";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { listFormErrors } from "../../hooks/useHistoryDraft.js";
import { useServices } from "../../hooks/useServices.js";
import { useSubmitHistory } from "../../hooks/useSubmitHistory.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { buildRepairTaskParams } from "./buildRepairTaskParams.js";

/** Submits the form and moves on, or shows the first thing that stops it. */
export function useFormSubmit({ context, template, form, exit, round, mediaGrids, scrollToField }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showToast = useToast();
  const submitHistory = useSubmitHistory(context, template);
  const { pin } = context;

  function openHistory(history_id) {
    const { site_id, drawing_id, id: pin_id } = pin;
    navigation.popTo(ROUTES.HistoryDetail, { site_id, drawing_id, pin_id, history_id });
  }

  async function submitDraft(draft) {
    const { outcome, answers } = await submitHistory(draft);
    haptics.signalSuccess();
    const taskAction = {
      label: "Add task",
      onPress: () =>
        navigation.navigate(ROUTES.TaskForm, buildRepairTaskParams(pin, template, answers)),
    };
    showToast(
      `${pin.asset_ref} submitted: ${OUTCOME_LABELS[outcome]}`,
      outcome === "fail" ? taskAction : undefined,
    );
    exit.leave(draft.supersedes_id ? () => openHistory(draft.id) : round.completePin);
  }

  function showFirstError() {
    const [{ name, message }] = listFormErrors(template, form.getValues());
    haptics.signalError();
    AccessibilityInfo.announceForAccessibility(message);
    scrollToField(name);
  }

  const {
    run: submitForm,
    isRunning,
    error,
  } = useAction(async () => {
    Keyboard.dismiss();
    await mediaGrids.waitForImports();
    await form.handleSubmit(submitDraft, showFirstError)();
  });

  function submitNoAccess(reason) {
    form.setValue("outcome", "no_access");
    form.setValue("outcome_reason", reason);
    return submitForm();
  }

  return { isRunning, error, submitForm, submitNoAccess };
}
