import { useNavigation } from "@react-navigation/native";
import { getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { usePinActions } from "../../hooks/usePinActions.js";
import { ROUTES } from "../../navigation/routeNames.js";
import EditPinDialog from "./EditPinDialog.jsx";

/** Pin detail's header `actions` and `menuItems`, their `dialogs`, `restorePin` and `showOnPlan`. */
export function usePinMenu({ pin, canChange }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { setPinArchived } = usePinActions();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const scope = { site_id: pin.site_id, drawing_id: pin.drawing_id };
  const canEdit = canChange && !pin.archived;

  const archiving = useAction(async () => {
    await setPinArchived(pin, true);
    closeDialog();
  });

  function restorePin() {
    setPinArchived(pin, false).catch((error) => showToast(getErrorMessage(error)));
  }

  function openPlan({ is_moving }) {
    const params = { ...scope, focus_pin_id: pin.id, is_moving };
    const isOverViewer = navigation.getState().routes.at(-2)?.name === ROUTES.DrawingViewer;
    if (isOverViewer) navigation.popTo(ROUTES.DrawingViewer, params);
    else navigation.navigate(ROUTES.DrawingViewer, params);
  }

  const showOnPlan = () => openPlan({ is_moving: false });
  const planAction = { label: "Show on the plan", icon: "crosshairs-gps", onPress: showOnPlan };
  const editItems = [
    { label: "Edit pin", icon: "pencil-outline", onPress: () => setOpenDialog("edit") },
    {
      label: "Move pin",
      icon: "cursor-move",
      onPress: () => openPlan({ is_moving: true }),
    },
    {
      label: "Print label",
      icon: "printer-outline",
      onPress: () => navigation.navigate(ROUTES.PrintLabels, { ...scope, pin_id: pin.id }),
    },
    {
      label: "Archive pin",
      icon: "archive-outline",
      destructive: true,
      onPress: () => setOpenDialog("archive"),
    },
  ];

  const dialogs = (
    <>
      {openDialog === "edit" && <EditPinDialog pin={pin} onDismiss={closeDialog} />}
      <ConfirmDialog
        visible={openDialog === "archive"}
        destructive
        title={`Archive ${pin.asset_ref}?`}
        message="It leaves the plan and the totals. Its histories are kept, and you can restore it from the drawing's filters."
        confirmLabel="Archive"
        busy={archiving.isRunning}
        error={archiving.error}
        onConfirm={() => archiving.run()}
        onDismiss={closeDialog}
      />
    </>
  );

  // A menu of one item would cost a tap for nothing.
  const header = canEdit
    ? { actions: [], menuItems: [planAction, ...editItems] }
    : { actions: [planAction], menuItems: [] };
  return { ...header, dialogs, restorePin, showOnPlan };
}
