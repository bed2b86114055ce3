import { canEditPins, canReadDocument, READABLE_COLLECTIONS, ROLES } from "@threadmark/domain";
import fc from "fast-check";
import { buildMembership } from "../support/documentBuilders.js";
import { createRulesFixture } from "./createRulesFixture.js";
import { buildPin } from "./ownerDocuments.js";
import { buildCreate, canCommit, canList, seedDocuments } from "./rulesEnvironment.js";

const FLAG_PAIRS = [true, false].flatMap((can_view_docs) =>
  [true, false].map((can_edit_pins) => ({ can_view_docs, can_edit_pins })),
);

let fixture;
let members;

// Every combination of role, flags, site and grant.
beforeAll(async () => {
  fixture = await createRulesFixture();
  const { company, site, drawing } = fixture;
  const scopes = [
    { site_ids: [], drawing_ids: [] },
    { site_ids: [site.id], drawing_ids: [] },
    { site_ids: [site.id], drawing_ids: [drawing.id] },
  ];
  members = ROLES.flatMap((role) =>
    FLAG_PAIRS.flatMap((flags) =>
      scopes.map(({ site_ids, drawing_ids }) =>
        buildMembership(company, { role, permissions: { site_ids, ...flags }, drawing_ids }),
      ),
    ),
  );
  await seedDocuments({ memberships: members });
});

/** The fields that decide access, with `"self"` standing for the reader's user id. */
function createDocumentArbitrary() {
  const owner = fc.constantFrom("self", "colleague", "colleague");
  return fc.record({
    site_id: fc.constantFrom(fixture.site.id, fixture.site.id, "another-site", null),
    drawing_id: fc.constantFrom(fixture.drawing.id, "another-drawing", null),
    created_by: owner,
    assignee_id: owner,
    user_id: owner,
    is_pin_event: fc.boolean(),
  });
}

test.each(READABLE_COLLECTIONS)("rules and canReadDocument agree on %s", async (collection) => {
  const cases = fc.sample(fc.tuple(fc.constantFrom(...members), createDocumentArbitrary()), {
    seed: 1,
    numRuns: 60,
  });

  const results = await Promise.all(
    cases.map(async ([member, fields]) => {
      const document = { ...fields, company_id: member.company_id };
      for (const field of Object.keys(fields).filter((key) => fields[key] === "self")) {
        document[field] = member.user_id;
      }
      // A user's own membership is read before any company is chosen, outside the read filters.
      if (collection === "memberships") document.user_id = "colleague";
      const isListed = await canList(member, collection, document);
      return { member, document, isListed };
    }),
  );

  expect(
    results.filter(
      ({ member, document, isListed }) =>
        isListed !== canReadDocument(member, collection, document),
    ),
  ).toEqual([]);
});

test("rules and canEditPins agree on who creates a pin", async () => {
  const results = await Promise.all(
    members.map((member) => canCommit(member, buildCreate("pins", buildPin(fixture, member)))),
  );

  expect(results).toEqual(members.map((member) => canEditPins(member, fixture.drawing)));
});
