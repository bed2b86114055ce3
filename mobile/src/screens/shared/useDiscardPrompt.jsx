import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import DiscardDialog from "../../components/dialogs/DiscardDialog.jsx";

/**
 * Asks before a screen closes while `isDirty`. Render `discardPrompt`, and call `allowExit()` before
 * navigating away after a save.
 */
export function useDiscardPrompt(isDirty) {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowed.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  function handleDiscard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return {
    allowExit() {
      isExitAllowed.current = true;
    },
    discardPrompt: (
      <DiscardDialog
        visible={heldAction !== null}
        onConfirm={handleDiscard}
        onDismiss={() => setHeldAction(null)}
      />
    ),
  };
}
