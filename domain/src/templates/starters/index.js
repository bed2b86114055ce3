import { ACTIVE_FIRE_SYSTEM_TEMPLATES } from "./activeFireSystems.js";
import { ASBESTOS_TEMPLATES } from "./asbestos.js";
import { ASSET_MANAGEMENT_TEMPLATES } from "./assetManagement.js";
import { ELECTRICAL_TEMPLATES } from "./electrical.js";
import { EXTERNALS_AND_RAAC_TEMPLATES } from "./externalsAndRaac.js";
import { FIRE_DAMPER_AND_RISER_TEMPLATES } from "./fireDampersAndRisers.js";
import { FIRE_DOOR_TEMPLATES } from "./fireDoors.js";
import { HEALTH_AND_SAFETY_TEMPLATES } from "./healthAndSafety.js";
import { INTERNALS_TEMPLATES } from "./internals.js";
import { JOINERY_TEMPLATES } from "./joinery.js";
import { PASSIVE_FIRE_PROTECTION_TEMPLATES } from "./passiveFireProtection.js";
import { PROJECT_MANAGEMENT_TEMPLATES } from "./projectManagement.js";
import { WATER_MANAGEMENT_TEMPLATES } from "./waterManagement.js";
import { WINDOW_TEMPLATES } from "./windows.js";

export const STARTER_TEMPLATE_NOTICE =
  "A starter template is a starting point, not proof of compliance. Have a competent person review it before you use it.";

/** Each is a `templateSchema` value. A limit is set only where the template's source gives one. */
export const STARTER_TEMPLATES = [
  ...FIRE_DOOR_TEMPLATES,
  ...PASSIVE_FIRE_PROTECTION_TEMPLATES,
  ...FIRE_DAMPER_AND_RISER_TEMPLATES,
  ...ACTIVE_FIRE_SYSTEM_TEMPLATES,
  ...ASBESTOS_TEMPLATES,
  ...EXTERNALS_AND_RAAC_TEMPLATES,
  ...ELECTRICAL_TEMPLATES,
  ...WATER_MANAGEMENT_TEMPLATES,
  ...HEALTH_AND_SAFETY_TEMPLATES,
  ...JOINERY_TEMPLATES,
  ...WINDOW_TEMPLATES,
  ...INTERNALS_TEMPLATES,
  ...ASSET_MANAGEMENT_TEMPLATES,
  ...PROJECT_MANAGEMENT_TEMPLATES,
].map((template) => ({ ...template, rate_links: [] }));
