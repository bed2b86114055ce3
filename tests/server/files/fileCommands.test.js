import { getObjectStoreEnvironment } from "@threadmark/dev/objectStore/objectStoreSettings.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { buildFilePath, getThumbnailPath, MAX_PHOTO_FILE_BYTES } from "@threadmark/domain";
import { randomUUID } from "node:crypto";
import { buildHistory, buildMedia, buildPin } from "../../support/documentBuilders.js";
import { writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { readObject, writeObject } from "../../support/objectStoreClient.js";
import { runCommandAs } from "../../support/runCommandAs.js";

Object.assign(process.env, getObjectStoreEnvironment(getTestPorts().objectStore));

const OFF_SITE = { permissions: { site_ids: [] }, drawing_ids: [] };

let scenario;
let members;
let paths;

async function addMedia({ drawing, template }, author) {
  const pin = buildPin({ drawing, template, author });
  return writeDocument("media", buildMedia(buildHistory({ pin, template, author })));
}

async function addOwnedFile(collection, fileName, buildFields) {
  const { company, site } = scenario;
  const id = randomUUID();
  const path = buildFilePath(company.id, collection, id, fileName);
  const scope = { company_id: company.id, site_id: site.id, drawing_id: null };
  await writeDocument(collection, { id, ...scope, ...buildFields(path) });
  return path;
}

function signUpload(member, path, sizeBytes = 5) {
  const input = { path, size_bytes: sizeBytes };
  return runCommandAs(member, "signFileUpload", input, { companyId: scenario.company.id });
}

async function signDownload(member, path) {
  const options = { companyId: scenario.company.id };
  const [{ url, error }] = await runCommandAs(
    member,
    "signFileDownloads",
    { paths: [path] },
    options,
  );
  if (error) throw error;
  return url;
}

beforeAll(async () => {
  scenario = await createScenario();
  const { addMember, company, drawing } = scenario;
  members = {
    "signed out": null,
    "another company's admin": (await createScenario()).admin,
    "company admin": scenario.admin,
    "site admin": await addMember("site_admin"),
    "off-site site admin": await addMember("site_admin", OFF_SITE),
    author: await addMember("operative"),
    operative: await addMember("operative", { permissions: { can_view_docs: false } }),
    "ungranted operative": await addMember("operative", { drawing_ids: [] }),
    guest: await addMember("guest"),
    "off-site guest": await addMember("guest", OFF_SITE),
    "former guest": await addMember("guest", { access_ends_at: "2020-01-01T00:00:00.000Z" }),
  };
  const media = await addMedia(scenario, members.author);
  paths = {
    plan: drawing.file_path,
    "next revision": buildFilePath(company.id, "drawings", drawing.id, "plan-2.png"),
    "new drawing": buildFilePath(company.id, "drawings", randomUUID(), "plan-1.png"),
    "new document": buildFilePath(company.id, "documents", randomUUID(), "1.pdf"),
    photo: media.storage_path,
    thumbnail: getThumbnailPath(media),
    "unlisted video": buildFilePath(company.id, "media", media.id, "original.mp4"),
    "ownerless photo": buildFilePath(company.id, "media", randomUUID(), "original.jpg"),
    attachment: await addOwnedFile("messages", "attachment.jpg", (path) => ({
      created_by: members.guest.user_id,
      created_at: drawing.uploaded_at,
      received_at: drawing.uploaded_at,
      thread_id: `site_${drawing.site_id}`,
      pin_id: null,
      body: "",
      attachment_path: path,
    })),
    document: await addOwnedFile("documents", "1.pdf", (path) => ({
      file_path: path,
      earlier_versions: [],
    })),
    "archived document": await addOwnedFile("documents", "1.pdf", (path) => ({
      file_path: path,
      earlier_versions: [],
      archived: true,
    })),
  };
});

describe("signFileUpload", () => {
  test.each([
    ["author", "photo"],
    ["author", "thumbnail"],
    ["guest", "attachment"],
    ["site admin", "new drawing"],
    ["site admin", "next revision"],
    ["site admin", "new document"],
  ])("%s may upload the %s", async (member, file) => {
    const { url } = await signUpload(members[member], paths[file]);

    expect(url).toContain(paths[file]);
  });

  test.each([
    ["signed out", "photo", "signed_out"],
    ["another company's admin", "new drawing", "permission_denied"],
    ["company admin", "photo", "permission_denied"],
    ["operative", "photo", "permission_denied"],
    ["operative", "new drawing", "permission_denied"],
    ["operative", "attachment", "permission_denied"],
    ["guest", "new document", "permission_denied"],
    ["off-site site admin", "next revision", "permission_denied"],
    ["off-site site admin", "document", "permission_denied"],
    ["author", "unlisted video", "permission_denied"],
    ["author", "ownerless photo", "not_found"],
  ])("%s may not upload the %s", async (member, file, code) => {
    await expect(signUpload(members[member], paths[file])).rejects.toMatchObject({ code });
  });

  test.each([
    [0, "file_empty"],
    [MAX_PHOTO_FILE_BYTES + 1, "file_too_large"],
  ])("a photo of %d bytes is refused", async (sizeBytes, code) => {
    await expect(signUpload(members.author, paths.photo, sizeBytes)).rejects.toMatchObject({
      code,
    });
  });

  test.each(["../plan-1.png", "plan-1.html", "plan-1.png?acl", ""])(
    "the file name %j is refused",
    async (fileName) => {
      const path = buildFilePath(scenario.company.id, "drawings", "new", fileName);

      await expect(signUpload(scenario.admin, path)).rejects.toMatchObject({
        code: "invalid_input",
      });
    },
  );
});

describe("signFileDownloads", () => {
  test.each([
    ["guest", "plan"],
    ["guest", "photo"],
    ["guest", "document"],
    ["site admin", "archived document"],
    ["operative", "thumbnail"],
    ["ungranted operative", "attachment"],
  ])("%s may download the %s", async (member, file) => {
    expect(await signDownload(members[member], paths[file])).toContain(paths[file]);
  });

  test.each([
    ["signed out", "plan", "signed_out"],
    ["another company's admin", "plan", "permission_denied"],
    ["former guest", "plan", "permission_denied"],
    ["ungranted operative", "plan", "permission_denied"],
    ["ungranted operative", "photo", "permission_denied"],
    ["operative", "document", "permission_denied"],
    ["guest", "archived document", "permission_denied"],
    ["off-site guest", "attachment", "permission_denied"],
    ["off-site site admin", "document", "permission_denied"],
    ["company admin", "new drawing", "not_found"],
  ])("%s may not download the %s", async (member, file, code) => {
    await expect(signDownload(members[member], paths[file])).rejects.toMatchObject({ code });
  });

  test("one refused path does not affect the rest of its batch", async () => {
    const results = await runCommandAs(members.operative, "signFileDownloads", {
      paths: [paths.document, paths.plan],
    });

    expect(results).toMatchObject([
      { error: { code: "permission_denied" } },
      { url: expect.stringContaining(paths.plan) },
    ]);
  });

  test("another company's file is refused under the caller's own company", async () => {
    const outsider = members["another company's admin"];

    const results = await runCommandAs(outsider, "signFileDownloads", { paths: [paths.plan] });

    expect(results).toMatchObject([{ error: { code: "permission_denied" } }]);
  });
});

describe("removeFile", () => {
  test("an admin removes what an abandoned upload left", async () => {
    await writeObject(paths["next revision"], "plan");

    await runCommandAs(members["site admin"], "removeFile", { path: paths["next revision"] });

    expect(await readObject(paths["next revision"])).toBeNull();
  });

  test.each([
    ["author", "photo", "file_in_use"],
    ["company admin", "photo", "file_in_use"],
    ["guest", "attachment", "file_in_use"],
    ["company admin", "plan", "file_in_use"],
    ["company admin", "document", "file_in_use"],
    ["operative", "new drawing", "permission_denied"],
    ["off-site site admin", "next revision", "permission_denied"],
  ])("%s may not remove the %s", async (member, file, code) => {
    const result = runCommandAs(members[member], "removeFile", { path: paths[file] });

    await expect(result).rejects.toMatchObject({ code });
  });
});

describe("a lapsed company", () => {
  let lapsed;

  beforeAll(async () => {
    lapsed = await createScenario({ company: { subscription_status: "lapsed" } });
  });

  test("can download", async () => {
    const path = lapsed.drawing.file_path;

    const results = await runCommandAs(lapsed.admin, "signFileDownloads", { paths: [path] });

    expect(results).toEqual([{ url: expect.stringContaining(path) }]);
  });

  test("cannot upload", async () => {
    const { storage_path: path } = await addMedia(lapsed, lapsed.admin);

    const result = runCommandAs(lapsed.admin, "signFileUpload", { path, size_bytes: 5 });

    await expect(result).rejects.toMatchObject({ code: "subscription_lapsed" });
  });
});
