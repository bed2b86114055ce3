import { canEditPins, isDrawingExpired, isDrawingInUse } from "@threadmark/domain";
import { useNow } from "./useClock.js";
import { combineLists } from "./useList.js";
import { usePinRecord } from "./usePinRecord.js";
import { usePinHistories } from "./usePinHistories.js";
import { useSession } from "./useSession.js";
import { useSiteHierarchy } from "./useSiteHierarchy.js";
import { useCurrentTemplates } from "./useTemplates.js";

function getRestrictionCode({ session, pin, drawing, now }) {
  if (session.isReadOnly) return "subscription_lapsed";
  if (!canEditPins(session.membership, pin)) return "permission_denied";
  if (pin.archived || (drawing && !isDrawingInUse(drawing))) return "pin_is_archived";
  return drawing && isDrawingExpired(drawing, now) ? "drawing_expired" : null;
}

/**
 * A pin with what its histories need. `list` is the state of the pin and current `templates`; `histories`
 * loads apart, so a form never waits for it. `restrictionCode` is the error code that says why no
 * history can be added, or null.
 */
export function useHistoryContext({ site_id, drawing_id, pin_id }) {
  const session = useSession();
  const now = useNow();
  const { pin, list: pinList } = usePinRecord({ site_id, drawing_id, pin_id });
  const templates = useCurrentTemplates();
  const histories = usePinHistories({ site_id, drawing_id, pin_id });
  const { building, floor, drawing } = useSiteHierarchy({ site_id, drawing_id });

  return {
    list: combineLists(pinList, templates),
    pin,
    drawing,
    locationText: [building?.name, floor?.name].filter(Boolean).join(" · "),
    templates: templates.rows,
    histories,
    restrictionCode: pin ? getRestrictionCode({ session, pin, drawing, now }) : null,
  };
}
