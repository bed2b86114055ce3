import { getPlanPaths } from "@threadmark/domain";
import { renderTowerPlan } from "../plans/renderTowerPlan.js";

/** Gives Floor 3 of Alder House a second revision. */
export default async function seedDrawingRevision(seed) {
  const { company_id, drawing_id } = seed.getPin("FD-301");
  const { data, info } = await renderTowerPlan(3, "B");
  const plan = {
    file_id: "2",
    plan_extension: "png",
    original_extension: "png",
    width_px: info.width,
    height_px: info.height,
    size_bytes: info.size,
  };
  for (const path of Object.values(getPlanPaths(company_id, drawing_id, plan)))
    await seed.putFile(path, data);
  const input = {
    drawing_id,
    expected_revision_number: 1,
    revision_note: "Reissued after the compartment survey",
    plan,
  };
  await seed.runCommand(
    seed.members.siteAdmin,
    "replaceDrawingPlan",
    input,
    seed.getInstant(-12, "14:20"),
  );
}
