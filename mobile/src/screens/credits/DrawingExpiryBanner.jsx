import {
  canManageSite,
  EXTEND_LABEL,
  formatDrawingExpiry,
  getExpiryState,
  isDrawingInUse,
  isStaff,
} from "@threadmark/domain";
import { useState } from "react";
import Banner from "../../components/ui/Banner.jsx";
import { useNow } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { EXPIRY_APPEARANCE } from "./expiryAppearance.js";
import ExtendDrawingDialog from "./ExtendDrawingDialog.jsx";

/** Shows in a drawing's last 7 days and after its expiry. */
export default function DrawingExpiryBanner({ drawing }) {
  const { membership, timeZone, isReadOnly } = useSession();
  const now = useNow();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const state = getExpiryState(drawing, now);
  const canExtend = canManageSite(membership, drawing) && !isReadOnly;
  const isShown = state === "expired" || (state === "expiring" && isStaff(membership));
  const needsAdmin = membership.role === "operative";

  return (
    <>
      {isShown && isDrawingInUse(drawing) && (
        <Banner
          {...EXPIRY_APPEARANCE[state]}
          title={formatDrawingExpiry(drawing, now, timeZone)}
          message={needsAdmin && "· Ask an admin to extend it."}
          action={canExtend && { label: EXTEND_LABEL, onPress: () => setIsDialogVisible(true) }}
        />
      )}
      <ExtendDrawingDialog
        drawing={drawing}
        visible={isDialogVisible}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
