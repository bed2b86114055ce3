import { listFindings } from "@threadmark/domain";

const MAX_TITLE_LENGTH = 120;

/** The TaskForm params that follow up a failed history. */
export function buildRepairTaskParams(pin, template, answers) {
  const title = [`Repair ${pin.asset_ref}`, ...listFindings(template, answers)].join(". ");
  return {
    site_id: pin.site_id,
    drawing_id: pin.drawing_id,
    pin_id: pin.id,
    title: title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH - 1)}…` : title,
  };
}
