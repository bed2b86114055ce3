import { formatCount, getErrorMessage } from "@threadmark/domain";
import { intersection } from "es-toolkit";
import { useState } from "react";
import ConfirmDialog from "../../../components/dialogs/ConfirmDialog.jsx";
import FieldError from "../../../components/inputs/FieldError.jsx";
import AppText from "../../../components/ui/AppText.jsx";
import Avatar from "../../../components/ui/Avatar.jsx";
import Badge from "../../../components/ui/Badge.jsx";
import Button from "../../../components/ui/Button.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import { useAccessChange } from "../../../hooks/useDrawingAccess.js";
import { useSession } from "../../../hooks/useSession.js";
import { describeGrant } from "./describeGrant.js";
import MemberDrawingsSheet from "./MemberDrawingsSheet.jsx";

function getAccessBadge(grantedCount, drawingCount) {
  if (grantedCount === 0) return { icon: "lock-outline", label: "No access" };
  if (grantedCount < drawingCount) {
    return { tone: "primary", label: `${grantedCount} of ${drawingCount} drawings` };
  }
  const label = drawingCount === 1 ? "Has access" : `All ${drawingCount} drawings`;
  return { tone: "success", icon: "check", label };
}

/** `grant` is the member's record for the drawing, when there is only one. */
export default function OperativeAccessRow({ member, scope, drawings, grant }) {
  const { timeZone, isReadOnly } = useSession();
  const change = useAccessChange(member, scope);
  const [openDialog, setOpenDialog] = useState(null);
  const drawingIds = drawings.map((drawing) => drawing.id);
  const grantedCount = intersection(drawingIds, member.drawing_ids).length;
  const hasSeveral = drawings.length > 1;
  const hasAll = grantedCount === drawings.length;
  const grantLabel = hasSeveral ? "Grant all" : "Grant";
  const actionLabel = hasAll ? "Revoke" : grantLabel;

  function handleChange(isGranted) {
    setOpenDialog(null);
    change.run(isGranted);
  }

  return (
    <>
      <ListRow
        title={member.display_name}
        leading={<Avatar name={member.display_name} />}
        onPress={hasSeveral && (() => setOpenDialog("drawings"))}
        action={
          !isReadOnly && (
            <Button
              variant="text"
              tone={hasAll ? "danger" : "primary"}
              label={actionLabel}
              accessibilityLabel={`${actionLabel}: ${member.display_name}`}
              maxFontScale={1.3}
              loading={change.isRunning}
              onPress={() => (hasAll ? setOpenDialog("revoke") : handleChange(true))}
            />
          )
        }
      >
        <Badge {...getAccessBadge(grantedCount, drawings.length)} />
        {(hasSeveral || grant) && (
          <AppText variant="caption" tone="secondary">
            {hasSeveral ? "Tap for each drawing" : describeGrant(grant, timeZone)}
          </AppText>
        )}
        {change.error && <FieldError message={getErrorMessage(change.error)} />}
      </ListRow>
      {openDialog === "drawings" && (
        <MemberDrawingsSheet
          member={member}
          drawings={drawings}
          onRevokeAll={grantedCount > 0 && (() => setOpenDialog("revoke"))}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      <ConfirmDialog
        visible={openDialog === "revoke"}
        destructive
        title="Revoke access?"
        message={`${member.display_name} loses ${formatCount(grantedCount, "drawing")}. Work that they have not sent yet stays on their phone until you grant access again.`}
        confirmLabel="Revoke"
        onConfirm={() => handleChange(false)}
        onDismiss={() => setOpenDialog(null)}
      />
    </>
  );
}
