import { formatCount, getErrorMessage } from "@threadmark/domain";
import { intersection } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ConfirmDialog from "../../../components/dialogs/ConfirmDialog.jsx";
import FieldError from "../../../components/inputs/FieldError.jsx";
import Avatar from "../../../components/ui/Avatar.jsx";
import Badge from "../../../components/ui/Badge.jsx";
import Button from "../../../components/ui/Button.jsx";
import ButtonRow from "../../../components/ui/ButtonRow.jsx";
import Card from "../../../components/ui/Card.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import { useAccessChange } from "../../../hooks/useDrawingAccess.js";
import { useSession } from "../../../hooks/useSession.js";
import { SPACING } from "../../../styles/index.js";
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

  function handleChange(isGranted) {
    setOpenDialog(null);
    change.run(isGranted);
  }

  const suffix = hasSeveral ? " all" : "";
  const changeButton = hasAll
    ? { label: `Revoke${suffix}`, tone: "danger", onPress: () => setOpenDialog("revoke") }
    : { label: `Grant${suffix}`, variant: "primary", onPress: () => handleChange(true) };
  const buttons = [
    hasSeveral && { label: "Drawings", onPress: () => setOpenDialog("drawings") },
    !isReadOnly && { ...changeButton, loading: change.isRunning },
  ].filter(Boolean);

  return (
    <>
      <Card padded={false}>
        <ListRow
          plain
          title={member.display_name}
          subtitle={grant ? describeGrant(grant, timeZone) : member.email}
          leading={<Avatar name={member.display_name} />}
        >
          <Badge {...getAccessBadge(grantedCount, drawings.length)} />
        </ListRow>
        {buttons.length > 0 && (
          <View style={styles.actions}>
            {change.error && <FieldError message={getErrorMessage(change.error)} />}
            <ButtonRow>
              {buttons.map((button) => (
                <Button
                  key={button.label}
                  compact
                  variant="outline"
                  accessibilityLabel={`${button.label}: ${member.display_name}`}
                  {...button}
                />
              ))}
            </ButtonRow>
          </View>
        )}
      </Card>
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

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
