import { pick } from "es-toolkit";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { OWNER_COLLECTIONS, SERVER_COLLECTIONS } from "./accessMatrix.js";
import { createRulesFixture } from "./createRulesFixture.js";
import * as rules from "./rulesEnvironment.js";

const { buildCreate, buildDelete, buildUpdate, canCommit, seedDocuments } = rules;
const QUERY_FIELDS = ["company_id", "site_id", "drawing_id", "user_id", "created_by"];

function readServerSource() {
  return fs
    .readdirSync("functions/src", { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .map((file) => fs.readFileSync(`functions/src/${file}`, "utf8"))
    .join("\n");
}

function listNames(text, pattern) {
  return [...text.matchAll(pattern)].map(([, name]) => name);
}

test("every collection in the rules, the data model and the server has a case", () => {
  const collections = [
    ...listNames(rules.RULES_SOURCE, /match \/(?!databases)(\w+)\//g),
    ...listNames(fs.readFileSync("docs/data-model.md", "utf8"), /^\| `(\w+)/gm),
    ...listNames(readServerSource(), /store\.(?:create|set|merge|update)\(\s*"(\w+)"/g),
  ];

  const cases = { ...SERVER_COLLECTIONS, ...OWNER_COLLECTIONS };

  expect(collections.filter((collection) => !(collection in cases))).toEqual([]);
});

describe.each(["active", "lapsed"])("with the subscription %s", (subscription_status) => {
  let fixture;

  beforeAll(async () => {
    fixture = await createRulesFixture({ company: { subscription_status } });
  });

  async function expectAllowedActors(expectedNames, isActorAllowed) {
    const entries = Object.entries(fixture.actors);
    const results = await Promise.all(entries.map(([, actor]) => isActorAllowed(actor)));
    const allowedNames = entries.filter((_entry, index) => results[index]).map(([name]) => name);
    expect(allowedNames.sort()).toEqual([...expectedNames].sort());
  }

  /** The cases that hold for any document that is not the actor's own. */
  function describeStoredDocument(collection, { readers, listers = readers, changes }, build) {
    let document;

    beforeAll(async () => {
      document = build();
      await seedDocuments({ [collection]: [document] });
    });

    test("get", () =>
      expectAllowedActors(readers, (actor) => rules.canGet(actor, collection, document.id)));

    test("list", () =>
      expectAllowedActors(listers, (actor) =>
        rules.canList(actor, collection, pick(document, QUERY_FIELDS)),
      ));

    test("update", () =>
      expectAllowedActors([], (actor) =>
        canCommit(actor, buildUpdate(collection, document, changes)),
      ));

    test("delete", () =>
      expectAllowedActors([], (actor) => canCommit(actor, buildDelete(collection, document))));
  }

  describe.each(Object.entries(SERVER_COLLECTIONS))("%s", (collection, access) => {
    function buildDocument() {
      const { company, drawing, colleague } = fixture;
      if (collection === "companies") return company;
      const ids = pick({ ...drawing, user_id: colleague.user_id }, access.fields ?? []);
      return { id: randomUUID(), company_id: company.id, ...ids };
    }

    describeStoredDocument(collection, access, buildDocument);

    test("create", () =>
      expectAllowedActors([], (actor) =>
        canCommit(actor, buildCreate(collection, { ...buildDocument(), id: randomUUID() })),
      ));
  });

  describe.each(Object.entries(OWNER_COLLECTIONS))("%s", (collection, access) => {
    const { build, listParentWrites = () => [], creators, updaters = [], changes } = access;
    const isWritable = subscription_status === "active" || access.allowsLapsed;

    function canCreate(actor, author) {
      const document = build(fixture, author);
      const parentWrites = listParentWrites(fixture, author, document);
      return canCommit(actor, ...parentWrites, buildCreate(collection, document));
    }

    describeStoredDocument(collection, access, () => build(fixture, fixture.colleague));

    test("create their own", () =>
      expectAllowedActors(isWritable ? creators : [], (actor) => canCreate(actor, actor)));

    test("create a colleague's", () =>
      expectAllowedActors([], (actor) => canCreate(actor, fixture.colleague)));

    describe("their own stored document", () => {
      let documentsByActor;

      beforeAll(async () => {
        const actors = Object.values(fixture.actors);
        documentsByActor = new Map(actors.map((actor) => [actor, build(fixture, actor)]));
        await seedDocuments({ [collection]: [...documentsByActor.values()] });
      });

      test("get", () =>
        expectAllowedActors(
          Object.keys(fixture.actors).filter((name) => name !== "signedOut"),
          (actor) => rules.canGet(actor, collection, documentsByActor.get(actor).id),
        ));

      test("update", () =>
        expectAllowedActors(isWritable ? updaters : [], (actor) =>
          canCommit(actor, buildUpdate(collection, documentsByActor.get(actor), changes)),
        ));

      test("delete", () =>
        expectAllowedActors([], (actor) =>
          canCommit(actor, buildDelete(collection, documentsByActor.get(actor))),
        ));
    });
  });
});
