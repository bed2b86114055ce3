import { canManageSite, EXTEND_LABEL, isDrawingInUse } from "@threadmark/domain";
import { ROUTES } from "../../navigation/routeNames.js";

/** The viewer's menu for this member. `permissions` is from `usePinPermissions`. */
export function listDrawingMenuItems({
  drawing,
  session,
  permissions,
  hasPins,
  navigation,
  onStartRound,
  onExtend,
}) {
  const params = { site_id: drawing.site_id, drawing_id: drawing.id };
  const canManage =
    canManageSite(session.membership, drawing) && !session.isReadOnly && isDrawingInUse(drawing);
  const buildLink = (label, icon, routeName, extraParams) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { ...params, ...extraParams }),
  });

  return [
    permissions.canAdd &&
      hasPins && { label: "Start a round", icon: "play-circle-outline", onPress: onStartRound },
    permissions.canChange &&
      hasPins &&
      buildLink("Print labels", "printer-outline", ROUTES.PrintLabels),
    buildLink("Revisions", "history", ROUTES.DrawingRevisions),
    canManage && buildLink("Drawing access", "account-key-outline", ROUTES.DrawingAccess),
    canManage && { label: EXTEND_LABEL, icon: "calendar-plus", onPress: onExtend },
    canManage &&
      buildLink("Replace plan", "file-replace-outline", ROUTES.DrawingUpload, {
        floor_id: drawing.floor_id,
      }),
    canManage && hasPins && buildLink("Copy pins to other floors", "content-copy", ROUTES.CopyPins),
  ];
}
