import { getScope } from "@threadmark/domain";
import * as builders from "./documentBuilders.js";
import { createAuthUser, writeDocument } from "./emulatorClient.js";

// Each test makes its own company, so tests share the emulators and never clear them.

export async function createCompany({ credits = 0, ...overrides } = {}) {
  const company = await writeDocument("companies", builders.buildCompany(overrides));
  await writeDocument("companyCredits", { id: company.id, company_id: company.id, credits });
  return company;
}

/** A new user and their membership, which is returned. */
export async function createMember(company, overrides) {
  const membership = builders.buildMembership(company, overrides);
  const { user_id: id, email, display_name } = membership;
  await Promise.all([
    createAuthUser({ id, email }),
    writeDocument("users", { id, email, display_name, preferences: {} }),
    writeDocument("memberships", membership),
  ]);
  return membership;
}

function createPinSummary(level, parent) {
  const scope = { building_id: null, floor_id: null, drawing_id: null, ...getScope(parent) };
  return writeDocument("pinSummaries", {
    id: parent.id,
    ...scope,
    level,
    archived: false,
    counts: {},
  });
}

export async function createSite(company, overrides) {
  const site = await writeDocument("sites", builders.buildSite(company, overrides));
  await createPinSummary("site", site);
  return site;
}

export async function createDrawing(floor, overrides) {
  const drawing = await writeDocument("drawings", builders.buildDrawing(floor, overrides));
  await createPinSummary("drawing", drawing);
  return drawing;
}

/**
 * A company with one site, building, floor, drawing and template, and an `admin`. Each option
 * overrides that document's fields. `addMember(role)` adds someone with access to the drawing.
 */
export async function createScenario(options = {}) {
  const company = await createCompany(options.company);
  const site = await createSite(company, options.site);
  const building = await writeDocument("buildings", builders.buildBuilding(site, options.building));
  const floor = await writeDocument("floors", builders.buildFloor(building, options.floor));
  const [drawing, template, admin] = await Promise.all([
    createDrawing(floor, options.drawing),
    writeDocument("templates", builders.buildTemplate(company, options.template)),
    createMember(company, { role: "company_admin", display_name: "Priya Shah" }),
  ]);

  return {
    company,
    site,
    building,
    floor,
    drawing,
    template,
    admin,

    addMember: (role, { permissions, ...overrides } = {}) =>
      createMember(company, {
        role,
        permissions: { site_ids: [site.id], ...permissions },
        drawing_ids: role === "operative" ? [drawing.id] : [],
        ...overrides,
      }),

    addPin: (overrides) =>
      writeDocument("pins", builders.buildPin({ drawing, template, author: admin }, overrides)),

    addHistory: (pin, overrides) =>
      writeDocument(
        "histories",
        builders.buildHistory({ pin, template, author: admin }, overrides),
      ),
  };
}
