import { hasPinPermission } from "@threadmark/domain";
import { useState } from "react";
import Button from "../../components/ui/Button.jsx";
import { useSession } from "../../hooks/useSession.js";
import StartRoundDialog from "../rounds/StartRoundDialog.jsx";

/** `scope` is `site_id` and a `building_id` or `floor_id`. */
export default function StartRoundButton(scope) {
  const { membership, isReadOnly } = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (isReadOnly || !hasPinPermission(membership)) return null;

  return (
    <>
      <Button
        variant="outline"
        compact
        icon="play"
        label="Start a round"
        onPress={() => setIsDialogVisible(true)}
      />
      <StartRoundDialog
        {...scope}
        visible={isDialogVisible}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
