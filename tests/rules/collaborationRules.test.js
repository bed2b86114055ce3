import { createRulesFixture } from "./createRulesFixture.js";
import * as documents from "./ownerDocuments.js";
import * as rules from "./rulesEnvironment.js";

const { buildCreate, buildUpdate, canCommit, canGet, canList, seedDocuments } = rules;

let fixture;
let extendedFixture;
let actors;

beforeAll(async () => {
  fixture = await createRulesFixture();
  extendedFixture = await createRulesFixture({ company: { extended_timesheets: true } });
  ({ actors } = fixture);
});

function canCreate(collection, build, actor, overrides) {
  return canCommit(actor, buildCreate(collection, build(fixture, actor, overrides)));
}

async function canUpdateOwn(collection, document, changes) {
  await seedDocuments({ [collection]: [document] });
  return canCommit(actors.operative, buildUpdate(collection, document, changes));
}

describe("a message", () => {
  const canPost = (actor, overrides) =>
    canCreate("messages", documents.buildMessage, actor, overrides);
  const getSiteThread = ({ id }) => ({
    site_id: id,
    drawing_id: null,
    pin_id: null,
    thread_id: `site_${id}`,
  });

  test.each([
    { body: "" },
    { thread_id: "pin_another" },
    { drawing_id: null },
    { attachment_path: "another-company/messages/1/attachment.jpg" },
    { created_by_name: "Priya Shah" },
  ])("is refused with %j", async (overrides) => {
    expect(await canPost(actors.guest, overrides)).toBe(false);
  });

  test("may be an attachment alone", async () => {
    const attachment_path = `${fixture.company.id}/messages/photo/attachment.jpg`;

    expect(await canPost(actors.guest, { id: "photo", body: "", attachment_path })).toBe(true);
  });

  test("in a site's thread needs no drawing grant", async () => {
    expect(await canPost(actors.ungrantedOperative, getSiteThread(fixture.site))).toBe(true);
  });

  test("cannot name another company's site", async () => {
    expect(await canPost(actors.companyAdmin, getSiteThread(extendedFixture.site))).toBe(false);
  });
});

describe("a task", () => {
  const canAdd = (actor, overrides) => canCreate("tasks", documents.buildTask, actor, overrides);
  const buildOwnTask = () => documents.buildTask(fixture, actors.operative);

  test.each([
    ["siteAdmin", "operative", true],
    ["operative", "siteAdmin", false],
    ["companyAdmin", "guest", false],
    ["companyAdmin", "otherCompanyAdmin", false],
  ])("from %s to %s is allowed: %s", async (actorName, assigneeName, expected) => {
    const assignee_id = actors[assigneeName].user_id;

    expect(await canAdd(actors[actorName], { assignee_id })).toBe(expected);
  });

  test.each([
    ["offSiteAdmin", true],
    ["guest", false],
  ])("with no site by %s is allowed: %s", async (actorName, expected) => {
    const noSite = { site_id: null, drawing_id: null, pin_id: null };

    expect(await canAdd(actors[actorName], noSite)).toBe(expected);
  });

  test.each([
    { assignee_id: "someone-else" },
    { assignee_name: "Priya Shah" },
    { created_by: "someone-else" },
    { pin_id: "another-pin" },
    { state: "done" },
    { title: "" },
    { note: 1 },
    { due_at: null },
    { remind_at: 1 },
    { request_id: "" },
  ])("cannot be changed with %j", async (changes) => {
    expect(await canUpdateOwn("tasks", buildOwnTask(), changes)).toBe(false);
  });

  test("refuses a replayed update", async () => {
    const task = buildOwnTask();

    expect(await canUpdateOwn("tasks", task, { request_id: task.request_id })).toBe(false);
  });

  test("is not written by its assignee", async () => {
    const assignee_id = actors.operative.user_id;
    const task = documents.buildTask(fixture, actors.siteAdmin, { assignee_id });

    expect(await canUpdateOwn("tasks", task, { title: "Leave it" })).toBe(false);
  });
});

describe("a timesheet entry", () => {
  test.each([
    { overtime_min: 60 },
    { travel_min: 30 },
    { approved_at: "2027-01-09T09:00:00.000Z" },
    { user_id: "someone-else" },
    { end_at: "2027-01-08T07:00:00.000Z" },
    { break_min: -30 },
    { start_at: null },
    { break_started_at: 1 },
    { note: 1 },
    { archived: null },
  ])("is refused with %j", async (overrides) => {
    const { operative } = actors;

    expect(await canCreate("timesheets", documents.buildTimesheet, operative, overrides)).toBe(
      false,
    );
  });

  test("takes overtime and travel with extended timesheets", async () => {
    const author = extendedFixture.actors.operative;
    const minutes = { overtime_min: 60, travel_min: 30 };
    const entry = documents.buildTimesheet(extendedFixture, author, minutes);

    expect(await canCommit(author, buildCreate("timesheets", entry))).toBe(true);
  });

  test.each([{ overtime_min: -1 }, { travel_min: 0.5 }])(
    "is refused with %j despite extended timesheets",
    async (overrides) => {
      const author = extendedFixture.actors.operative;
      const entry = documents.buildTimesheet(extendedFixture, author, overrides);

      expect(await canCommit(author, buildCreate("timesheets", entry))).toBe(false);
    },
  );

  test("is locked by its approval", async () => {
    const approval = { approved_at: "2027-01-09T09:00:00.000Z" };
    const entry = documents.buildTimesheet(fixture, actors.operative, approval);

    expect(await canUpdateOwn("timesheets", entry, { note: "Stayed late" })).toBe(false);
  });
});

describe("a user's own documents", () => {
  test.each([
    { role: "company_admin" },
    { email: "priya@threadmark.example" },
    { display_name: 1 },
    { preferences: "none" },
  ])("their profile is refused with %j", async (overrides) => {
    expect(await canCreate("users", documents.buildUser, actors.guest, overrides)).toBe(false);
  });

  test.each([
    { id: "another-id" },
    { user_id: "someone-else" },
    { read_count: "1" },
    { read_at: null },
    { role: "company_admin" },
  ])("their thread's read state is refused with %j", async (overrides) => {
    expect(await canCreate("threadReads", documents.buildThreadRead, actors.guest, overrides)).toBe(
      false,
    );
  });

  test("they cannot change their membership", async () => {
    const write = buildUpdate("memberships", actors.operative, { role: "company_admin" });

    expect(await canCommit(actors.operative, write)).toBe(false);
  });

  test("they list their memberships across companies, ended ones included", async () => {
    const { endedGuest } = actors;

    expect(await canList(endedGuest, "memberships", { user_id: endedGuest.user_id })).toBe(true);
  });
});

describe("looking up an absent document", () => {
  test.each([
    ["removedMember", true],
    ["guest", false],
  ])("%s may get the removed member's membership: %s", async (actorName, expected) => {
    expect(await canGet(actors[actorName], "memberships", actors.removedMember.id)).toBe(expected);
  });

  test.each([
    ["ungrantedOperative", true],
    ["otherCompanyAdmin", false],
  ])("%s may get an unknown tag: %s", async (actorName, expected) => {
    expect(await canGet(actors[actorName], "tags", `${fixture.company.id}_0a1b`)).toBe(expected);
  });

  test("the author of a refused history learns that it is absent", async () => {
    expect(await canGet(actors.removedMember, "histories", "refused")).toBe(true);
  });
});
