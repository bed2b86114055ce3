import { getAccessValues } from "@threadmark/domain";
import { waitUntil } from "../../support/waitUntil.js";
import {
  listDocuments,
  readDocument,
  TEST_PASSWORD,
  writeDocument,
} from "../../support/emulatorClient.js";
import { buildMembership } from "../../support/documentBuilders.js";
import { createCompany, createScenario } from "../../support/fixtures.js";
import { openApi } from "../../support/openApi.js";
import { runCommandAs } from "../../support/runCommandAs.js";

let scenario;
let operative;

beforeEach(async () => {
  scenario = await createScenario();
  operative = await scenario.addMember("operative", { drawing_ids: [] });
  const scope = { user_id: operative.user_id, site_id: scenario.site.id };
  await runCommandAs(scenario.admin, "grantDrawingAccess", scope);
});

function updateMember(member, changes, actor = scenario.admin) {
  const input = { ...getAccessValues(member), user_id: member.user_id, ...changes };
  return runCommandAs(actor, "updateMember", input);
}

const readMembership = (member) => readDocument("memberships", member.id);
const listGrants = () => listDocuments("drawingAccess", { user_id: operative.user_id });

describe("changing a member", () => {
  test("a change of permission keeps the drawing grants", async () => {
    await updateMember(operative, { can_edit_pins: false });

    expect(await readMembership(operative)).toMatchObject({
      permissions: { can_edit_pins: false },
      drawing_ids: [scenario.drawing.id],
    });
  });

  test.each([{ site_ids: [] }, { role: "guest" }])("%j ends the grants", async (changes) => {
    await updateMember(operative, changes);

    expect((await readMembership(operative)).drawing_ids).toEqual([]);
    expect(await listGrants()).toEqual([]);
  });

  test("the audit event holds the role before and after", async () => {
    await updateMember(operative, { role: "site_admin" });

    const filter = { entity_id: operative.id, action: "member.updated" };
    expect(await listDocuments("auditEvents", filter)).toMatchObject([
      { actor_name: "Priya Shah", before: { role: "operative" }, after: { role: "site_admin" } },
    ]);
  });

  test("a guest whose access has ended can be edited without a new date", async () => {
    const guest = await scenario.addMember("guest", { access_ends_at: "2020-01-02T00:00:00.000Z" });

    await updateMember(guest, { can_view_docs: false });

    expect(await readMembership(guest)).toMatchObject({ access_ends_at: guest.access_ends_at });
  });

  test("removal deletes the membership and its grants", async () => {
    await runCommandAs(scenario.admin, "removeMember", operative);

    expect(await readMembership(operative)).toBeNull();
    expect(await listGrants()).toEqual([]);
  });
});

describe("the last company admin", () => {
  test("cannot be demoted", async () => {
    const result = updateMember(scenario.admin, { role: "site_admin" });

    await expect(result).rejects.toMatchObject({ code: "last_company_admin" });
  });

  test.each(["removeMember", "deleteAccount"])("is refused by %s", async (name) => {
    const result = runCommandAs(scenario.admin, name, scenario.admin);

    await expect(result).rejects.toMatchObject({ code: "last_company_admin" });
  });

  test("remains when two admins step down at once", async () => {
    const admins = [scenario.admin, await scenario.addMember("company_admin")];

    await Promise.allSettled(admins.map((admin) => updateMember(admin, { role: "guest" }, admin)));

    const filter = { company_id: scenario.company.id, role: "company_admin" };
    expect(await listDocuments("memberships", filter)).toHaveLength(1);
  });
});

describe("a user's own account", () => {
  test("a new name reaches each of their companies", async () => {
    const lapsedCompany = await createCompany({ subscription_status: "lapsed" });
    const { user_id } = operative;
    await writeDocument("memberships", buildMembership(lapsedCompany, { user_id }));

    await runCommandAs(operative, "updateProfile", { display_name: " Samuel Okafor " });

    const memberships = await listDocuments("memberships", { user_id });
    expect(memberships.map((row) => row.display_name)).toEqual(["Samuel Okafor", "Samuel Okafor"]);
  });

  test("deletion removes the sign-in, profile and memberships", async () => {
    await runCommandAs(operative, "deleteAccount", {});

    const signIn = (await openApi(null)).signIn(operative.email, TEST_PASSWORD);
    await expect(signIn).rejects.toMatchObject({ code: "wrong_credentials" });
    expect(await readDocument("users", operative.user_id)).toBeNull();
    expect(await readMembership(operative)).toBeNull();
  });

  test("a retried deletion succeeds", async () => {
    await runCommandAs(operative, "deleteAccount", {});

    await expect(runCommandAs(operative, "deleteAccount", {})).resolves.toBeNull();
  });

  test("deletion leaves their name on their records", async () => {
    const pin = await scenario.addPin({ created_by: operative.user_id });
    await waitUntil(async () => (await readDocument("pins", pin.id)).created_by_name);

    await runCommandAs(operative, "deleteAccount", {});

    expect(await readDocument("pins", pin.id)).toMatchObject({ created_by_name: "Sam Okafor" });
  });
});
