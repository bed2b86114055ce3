import { buildFilePath, getScope } from "@threadmark/domain";
import { createPinSummary } from "@threadmark/functions/src/pins/createPinSummary.js";
import { runTransaction } from "@threadmark/functions/src/platform/documentStore.js";
import { kebabCase, mapValues } from "es-toolkit";
import sharp from "sharp";
import { drawSheet } from "./plans/drawSheet.js";
import { getCompanyAdmin, SETUP_DAY_OFFSET } from "./seedCompanies.js";
import { MEMBERS, SITES } from "./seedData.js";

const DRAWING_NAME = "General arrangement";
const PLAN_DENSITY_DPI = 180;
const DEFAULT_EXPIRY_DAYS = 120;

function buildSite(company, { name, address }) {
  const id = kebabCase(name);
  return { id, company_id: company.id, site_id: id, name, address, archived: false };
}

function buildFloor(building, { level, name }) {
  return {
    id: `${building.id}-${level}`,
    ...getScope(building),
    building_id: building.id,
    name: name ?? (level === 0 ? "Ground floor" : `Floor ${level}`),
    level,
    archived: false,
  };
}

async function createDrawing(seed, { site, building, floor, definition }) {
  const id = `${floor.id}-plan`;
  const svg = drawSheet(definition.layout, {
    siteName: site.name,
    buildingName: building.name,
    floorName: floor.name,
    drawingName: DRAWING_NAME,
    drawingNumber: `${building.name.slice(0, 3).toUpperCase()}-0${floor.level}-GA`,
  });
  const { data, info } = await sharp(Buffer.from(svg), { density: PLAN_DENSITY_DPI })
    .png()
    .toBuffer({ resolveWithObject: true });
  const [file_path, original_path] = ["plan-1.png", "original-1.png"].map((fileName) =>
    buildFilePath(site.company_id, "drawings", id, fileName),
  );
  await Promise.all([seed.putFile(file_path, data), seed.putFile(original_path, data)]);
  const admin = getCompanyAdmin(seed, site.company_id);
  return {
    id,
    ...getScope(floor),
    floor_id: floor.id,
    drawing_id: id,
    name: DRAWING_NAME,
    file_path,
    original_path,
    width_px: info.width,
    height_px: info.height,
    size_bytes: info.size,
    revision_number: 1,
    earlier_revisions: [],
    expires_at: seed.getInstant(definition.expiresInDays ?? DEFAULT_EXPIRY_DAYS),
    uploaded_by: admin.user_id,
    uploaded_by_name: admin.display_name,
    uploaded_at: seed.getInstant(SETUP_DAY_OFFSET),
    archived: false,
    has_archived_parent: false,
  };
}

async function grantDrawings(seed, member) {
  const admin = getCompanyAdmin(seed, member.company_id);
  const drawings = seed.drawings.filter(({ site_id }) =>
    member.permissions.site_ids.includes(site_id),
  );
  member.drawing_ids = drawings.map((drawing) => drawing.id);
  const grants = drawings.map(({ company_id, site_id, drawing_id }) => ({
    id: `${drawing_id}_${member.user_id}`,
    company_id,
    site_id,
    drawing_id,
    user_id: member.user_id,
    granted_by: admin.user_id,
    granted_by_name: admin.display_name,
    granted_at: seed.getInstant(SETUP_DAY_OFFSET),
  }));
  await seed.writeDocuments("drawingAccess", grants);
  await seed.writeDocument("memberships", member);
}

/**
 * Adds `sites`, `buildings`, `floors` and `drawings` to `seed`. Returns a `{ drawing, definition }`
 * for each drawing, where `definition` is its floor's entry in `SITES`.
 */
export async function seedSites(seed) {
  seed.sites = mapValues(SITES, (site) => buildSite(seed.companies[site.company], site));
  const floorEntries = Object.entries(seed.sites).flatMap(([siteKey, site]) =>
    Object.entries(SITES[siteKey].buildings).flatMap(([name, definitions]) => {
      const building = { id: kebabCase(name), ...getScope(site), name, archived: false };
      return definitions.map((definition) => ({
        site,
        building,
        floor: buildFloor(building, definition),
        definition,
      }));
    }),
  );
  const plans = await Promise.all(
    floorEntries
      .filter((entry) => entry.definition.layout)
      .map(async (entry) => ({
        drawing: await createDrawing(seed, entry),
        definition: entry.definition,
      })),
  );
  seed.buildings = [...new Set(floorEntries.map((entry) => entry.building))];
  seed.floors = floorEntries.map((entry) => entry.floor);
  seed.drawings = plans.map((plan) => plan.drawing);

  const grantedMembers = Object.entries(MEMBERS)
    .filter(([, { role, hasDrawings = true }]) => role === "operative" && hasDrawings)
    .map(([key]) => seed.members[key]);
  await Promise.all([
    seed.writeDocuments("sites", Object.values(seed.sites)),
    ...["buildings", "floors", "drawings"].map((name) => seed.writeDocuments(name, seed[name])),
    ...grantedMembers.map((member) => grantDrawings(seed, member)),
    runTransaction(async (store) => {
      Object.values(seed.sites).forEach((site) => createPinSummary(store, "site", site));
      seed.drawings.forEach((drawing) => createPinSummary(store, "drawing", drawing));
    }),
  ]);
  return plans;
}
