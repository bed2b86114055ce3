import { randomUUID } from "node:crypto";
import { listDocuments, readDocument } from "../../support/emulatorClient.js";
import { createScenario, createSite } from "../../support/fixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";

const FILE = { file_id: "1", extension: "pdf", size_bytes: 4000 };
const COMMAND_NAMES = [
  "createDocument",
  "updateDocument",
  "replaceDocumentFile",
  "setDocumentArchived",
];

let scenario;
let siteAdmin;

/** The input is valid for every command; each schema drops the fields that it does not take. */
function run(member, name, input) {
  const defaults = {
    document_id: randomUUID(),
    title: "Hot works permit",
    category: "permit",
    site_id: scenario.site.id,
    expiry_date: "2027-03-01",
    file: FILE,
    archived: true,
  };
  return runCommandAs(member, name, { ...defaults, ...input }, { companyId: scenario.company.id });
}

async function addDocument(input) {
  return (await run(scenario.admin, "createDocument", input)).id;
}

beforeAll(async () => {
  scenario = await createScenario();
  siteAdmin = await scenario.addMember("site_admin");
});

test("a site admin adds a document to their site, under a derived path", async () => {
  const { id } = await run(siteAdmin, "createDocument");

  expect(await readDocument("documents", id)).toMatchObject({
    site_id: scenario.site.id,
    file_path: `${scenario.company.id}/documents/${id}/1.pdf`,
    version: 1,
    expiry_date: "2027-03-01",
  });
});

test("only permits and certificates keep an expiry date", async () => {
  const id = await addDocument({ category: "guidance" });

  expect(await readDocument("documents", id)).toMatchObject({ expiry_date: null });
});

test("renaming records the title before and after", async () => {
  const id = await addDocument();

  await run(siteAdmin, "updateDocument", { document_id: id, title: "Roof permit" });

  expect(
    await listDocuments("auditEvents", { entity_id: id, action: "document.updated" }),
  ).toMatchObject([{ before: { title: "Hot works permit" }, after: { title: "Roof permit" } }]);
});

test("replacing keeps the old version with its own expiry date", async () => {
  const id = await addDocument();

  await run(siteAdmin, "replaceDocumentFile", {
    document_id: id,
    file: { ...FILE, file_id: "2" },
    expiry_date: "2028-03-01",
  });

  expect(await readDocument("documents", id)).toMatchObject({
    version: 2,
    file_path: expect.stringMatching(/\/2\.pdf$/),
    expiry_date: "2028-03-01",
    earlier_versions: [
      { version: 1, file_path: expect.stringMatching(/\/1\.pdf$/), expiry_date: "2027-03-01" },
    ],
  });
});

test("archiving keeps the document", async () => {
  const id = await addDocument();

  await run(siteAdmin, "setDocumentArchived", { document_id: id });

  expect(await readDocument("documents", id)).toMatchObject({ archived: true });
});

test("a site admin cannot move a document to a site that is not theirs", async () => {
  const site = await createSite(scenario.company);

  const result = run(siteAdmin, "updateDocument", {
    document_id: await addDocument(),
    site_id: site.id,
  });

  await expect(result).rejects.toMatchObject({ code: "permission_denied" });
});

test("another company's site is refused", async () => {
  const { site } = await createScenario();

  await expect(addDocument({ site_id: site.id })).rejects.toMatchObject({ code: "not_found" });
});

describe.each(COMMAND_NAMES)("%s", (name) => {
  test.each([
    ["a signed-out caller", "signed_out", () => null],
    ["another company's admin", "permission_denied", async () => (await createScenario()).admin],
    ["an operative", "permission_denied", () => scenario.addMember("operative")],
    ["a guest", "permission_denied", () => scenario.addMember("guest")],
    [
      "another site's admin",
      "permission_denied",
      () => scenario.addMember("site_admin", { permissions: { site_ids: [] } }),
    ],
  ])("refuses %s", async (_description, code, getMember) => {
    const result = run(await getMember(), name, { document_id: await addDocument() });

    await expect(result).rejects.toMatchObject({ code });
  });

  test("refuses a site admin for a company-wide document", async () => {
    const id = await addDocument({ site_id: null });

    const result = run(siteAdmin, name, { document_id: id, site_id: null });

    await expect(result).rejects.toMatchObject({ code: "permission_denied" });
  });
});

test("a lapsed company cannot change documents", async () => {
  const { admin } = await createScenario({ company: { subscription_status: "lapsed" } });

  const result = runCommandAs(admin, "setDocumentArchived", { document_id: "any", archived: true });

  await expect(result).rejects.toMatchObject({ code: "subscription_lapsed" });
});
