import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useAction } from "../../hooks/useAction.js";

/**
 * The ways out of the form. `prompt` is null, or `{ kind: "leave" | "discard", navigate }` while the
 * user is being asked. The draft is already stored, so nothing is lost if the question is bypassed.
 */
export function useFormExit({ isStored, isEdited, saveForLater, discard }, mediaGrids) {
  const navigation = useNavigation();
  const [prompt, setPrompt] = useState(null);
  const isLeaving = useRef(false);
  const goBack = () => navigation.goBack();

  usePreventRemove(isEdited, ({ data }) => {
    const navigate = () => navigation.dispatch(data.action);
    if (isLeaving.current) navigate();
    else setPrompt({ kind: "leave", navigate });
  });

  function leave(navigate = goBack) {
    isLeaving.current = true;
    navigate();
  }

  const saveAction = useAction(async (navigate) => {
    await mediaGrids.waitForImports();
    const isSaved = await saveForLater();
    setPrompt(null);
    if (isSaved) leave(navigate);
  });

  const discardAction = useAction(async () => {
    await discard();
    setPrompt(null);
    leave(prompt.navigate);
  });

  return {
    prompt,
    leave,
    saveAndLeave: saveAction.run,
    /** Leaves without a question, keeping the draft only if there is one. */
    keepAndLeave: (navigate) => (isStored || isEdited ? saveAction.run(navigate) : leave(navigate)),
    discardAction,
    requestDiscard: () =>
      isStored || isEdited ? setPrompt({ kind: "discard", navigate: goBack }) : leave(),
    dismissPrompt: () => setPrompt(null),
  };
}
