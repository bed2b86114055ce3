import { getInstantInDays } from "../../support/documentBuilders.js";
import { deleteDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const ACCESS = {
  role: "guest",
  site_ids: [],
  can_view_docs: false,
  can_edit_pins: false,
  last_access_date: null,
};
const getGrantInput = ({ operative, site }) => ({ user_id: operative.user_id, site_id: site.id });

const COMPANY_ADMIN_INPUTS = {
  createInvitation: () => ({ ...ACCESS, email: "auditor@threadmark.example" }),
  reissueInvitation: ({ invitation_id }) => ({ invitation_id }),
  revokeInvitation: ({ invitation_id }) => ({ invitation_id }),
  updateMember: ({ operative }) => ({ ...ACCESS, user_id: operative.user_id }),
  removeMember: ({ operative }) => ({ user_id: operative.user_id }),
};
const SITE_ADMIN_INPUTS = {
  grantDrawingAccess: getGrantInput,
  revokeDrawingAccess: getGrantInput,
  extendDrawing: ({ drawing }) => ({ drawing_id: drawing.id }),
};
const INPUTS = { ...COMPANY_ADMIN_INPUTS, ...SITE_ADMIN_INPUTS };

let target;
let actors;

beforeAll(async () => {
  const [scenario, other, lapsed] = await Promise.all([
    createScenario({ company: { credits: 5 } }),
    createScenario({ company: { credits: 5 } }),
    createScenario({ company: { subscription_status: "lapsed" } }),
  ]);
  const { admin, addMember } = scenario;
  actors = {
    "another company's admin": other.admin,
    "a lapsed company's admin": lapsed.admin,
    "a removed admin": await addMember("company_admin"),
    "a guest": await addMember("guest"),
    "a guest past the end date": await addMember("guest", { access_ends_at: getInstantInDays(-1) }),
    "an operative": await addMember("operative"),
    "a site admin off the site": await addMember("site_admin", { permissions: { site_ids: [] } }),
    "a site admin on the site": await addMember("site_admin"),
  };
  await deleteDocument("memberships", actors["a removed admin"].id);
  const invitation = await runCommandAs(admin, "createInvitation", INPUTS.createInvitation());
  target = { ...scenario, ...invitation, operative: actors["an operative"] };
});

function runOnTarget(actor, name, companyId = target.company.id) {
  return runCommandAs(actor, name, INPUTS[name](target), { companyId });
}

describe.each(Object.keys(INPUTS))("%s", (name) => {
  test("refuses a caller who is signed out", async () => {
    await expect(runOnTarget(null, name)).rejects.toMatchObject({ code: "signed_out" });
  });

  test.each([
    "another company's admin",
    "a removed admin",
    "a guest",
    "a guest past the end date",
    "an operative",
    "a site admin off the site",
  ])("refuses %s", async (actorName) => {
    const result = runOnTarget(actors[actorName], name);

    await expect(result).rejects.toMatchObject({ code: "permission_denied" });
  });

  test("refuses a lapsed company", async () => {
    const admin = actors["a lapsed company's admin"];

    const result = runOnTarget(admin, name, admin.company_id);

    await expect(result).rejects.toMatchObject({ code: "subscription_lapsed" });
  });
});

test.each(Object.keys(COMPANY_ADMIN_INPUTS))("%s refuses a site admin", async (name) => {
  const result = runOnTarget(actors["a site admin on the site"], name);

  await expect(result).rejects.toMatchObject({ code: "permission_denied" });
});

test.each(Object.keys(INPUTS).filter((name) => name !== "createInvitation"))(
  "%s does not find another company's document",
  async (name) => {
    const admin = actors["another company's admin"];

    const result = runOnTarget(admin, name, admin.company_id);

    await expect(result).rejects.toMatchObject({ code: "not_found" });
  },
);

test.each(["acceptInvitation", "updateProfile", "deleteAccount"])(
  "%s refuses a caller who is signed out",
  async (name) => {
    await expect(runCommandAs(null, name, {})).rejects.toMatchObject({ code: "signed_out" });
  },
);
