import { screen, waitFor, within } from "@testing-library/react-native";
import { addCalendarDays, buildFilePath, getCalendarDate } from "@threadmark/domain";
import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, writeDocument } from "../../support/emulatorClient.js";
import { createScenario, createSite } from "../../support/fixtures.js";
import { readObject, writeObject } from "../../support/objectStoreClient.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const TITLE = "Hot works permit";

let scenario;

async function addDocument({ fileName = "1.pdf", ...overrides } = {}) {
  const id = randomUUID();
  const file_path = buildFilePath(scenario.company.id, "documents", id, fileName);
  await writeObject(file_path, "first version");
  return writeDocument("documents", {
    id,
    company_id: scenario.company.id,
    site_id: scenario.site.id,
    category: "permit",
    title: TITLE,
    file_path,
    size_bytes: 13,
    version: 1,
    earlier_versions: [],
    expiry_date: null,
    uploaded_by_name: "Priya Shah",
    uploaded_at: getInstantInDays(0),
    archived: false,
    ...overrides,
  });
}

async function openLibrary(member = scenario.admin) {
  const phone = await renderAppAs(member);
  await pressText("Documents");
  return phone;
}

async function openDocument(member) {
  const phone = await openLibrary(member);
  await pressText("Permits");
  await pressText(TITLE);
  return phone;
}

async function chooseMenuItem(label) {
  await pressButton("More options");
  await pressText(label);
}

async function readPreviewedText({ controls }) {
  return String(controls.readUri(await waitUntil(() => controls.printedUris[0])));
}

async function readStoredText({ device: { storage } }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

beforeEach(async () => {
  scenario = await createScenario();
});

describe("reading", () => {
  test("a guest finds only current documents of the company and their sites", async () => {
    const otherSite = await createSite(scenario.company, { name: "Depot" });
    await addDocument({ title: "Site permit" });
    await addDocument({ title: "Company permit", site_id: null });
    await addDocument({ title: "Depot permit", site_id: otherSite.id });
    await addDocument({ title: "Archived permit", archived: true });
    await openLibrary(await scenario.addMember("guest"));

    await typeInto("Search documents", "permit");

    const titles = (await screen.findAllByText(/^\w+ permit$/)).map((text) => text.props.children);
    expect(titles).toEqual(["Company permit", "Site permit"]);
    expect(screen.queryByText("Upload document")).toBeNull();
  });

  test("a permit past its date is flagged", async () => {
    await addDocument({ expiry_date: addCalendarDays(getCalendarDate(getInstantInDays(0)), -1) });

    await openLibrary();

    expect(await screen.findByText(/^Expired \d/)).toBeOnTheScreen();
  });

  test("an image opens in the app", async () => {
    await addDocument({ fileName: "1.jpg" });
    await openDocument();

    await pressButton("Open");

    expect(await screen.findByTestId("fitted-frame")).toBeOnTheScreen();
  });

  test("a shared file is named after its title", async () => {
    await addDocument({ title: "Permit 4/27: roof" });
    const phone = await openLibrary();
    await pressText("Permits");
    await pressText("Permit 4/27: roof");

    await pressButton("Share");

    const { uri, mimeType } = await waitUntil(() => phone.controls.sharedFiles[0]);
    expect(decodeURI(uri)).toMatch(/\/Permit 4 27 roof\.pdf$/);
    expect(mimeType).toBe("application/pdf");
  });

  test("a kept document opens offline", async () => {
    await addDocument();
    const phone = await openDocument(await scenario.addMember("operative"));
    await pressText("Keep offline");
    await screen.findByText("On this phone. It opens with no signal.");
    phone.goOffline();

    await pressButton("Open");

    expect(await readPreviewedText(phone)).toBe("first version");
  });

  test("freeing space spares a kept document", async () => {
    await addDocument();
    const phone = await openDocument();
    await pressText("Keep offline");
    await screen.findByText("On this phone. It opens with no signal.");
    phone.navigate("Downloads");

    await pressButton("Free up space");

    expect(await screen.findByText(/^Nothing to free up/)).toBeOnTheScreen();
  });

  test("offline, a document that was never opened says so", async () => {
    await addDocument();
    const phone = await openDocument();
    phone.goOffline();

    await pressButton("Open");

    expect(await screen.findByText(/This is not on your phone yet/)).toBeOnTheScreen();
  });
});

describe("folders", () => {
  const getDate = (dayOffset) => getCalendarDate(getInstantInDays(dayOffset));

  async function findFolder(title, countText) {
    const row = await screen.findByRole("button", { name: title });
    return within(row).findByText(countText);
  }

  test("the first screen reads no document that it does not show", async () => {
    await addDocument();
    const phone = await openLibrary();

    await findFolder("Riverside Estate", "1 document");

    expect(await readStoredText(phone)).not.toContain(TITLE);
  });

  test("a guest's count covers the company's and their sites' current documents", async () => {
    const otherSite = await createSite(scenario.company, { name: "Depot" });
    await addDocument();
    await addDocument({ site_id: null });
    await addDocument({ site_id: otherSite.id });
    await addDocument({ archived: true });

    await openLibrary(await scenario.addMember("guest"));

    expect(await findFolder("Permits", "2 documents")).toBeOnTheScreen();
    expect(screen.queryByText("Archived")).toBeNull();
  });

  test("a site admin's archive counts only the documents that they manage", async () => {
    await addDocument({ archived: true });
    await addDocument({ archived: true, site_id: null });

    await openLibrary(await scenario.addMember("site_admin"));

    expect(await findFolder("Archived", "1 document")).toBeOnTheScreen();
  });

  test("more than three renewals share a folder, which ends at 30 days", async () => {
    await Promise.all(
      [-2, -1, 0, 30, 31].map((days) => addDocument({ expiry_date: getDate(days) })),
    );

    await openLibrary();

    expect(await findFolder("All expired or expiring", "4 documents")).toBeOnTheScreen();
  });

  test("the renewal folder lists the earliest expiry first", async () => {
    await Promise.all(
      ["A", "B", "C", "D"].map((letter, index) =>
        addDocument({ title: `Permit ${letter}`, expiry_date: getDate(-index) }),
      ),
    );
    await openLibrary();

    await pressText("All expired or expiring");

    await screen.findByText("Permit A");
    const titles = screen.getAllByText(/^Permit \w$/).map((text) => text.props.children);
    expect(titles).toEqual(["Permit D", "Permit C", "Permit B", "Permit A"]);
  });

  test("an archived permit is not listed as valid", async () => {
    await addDocument({ archived: true, expiry_date: getDate(90) });
    await openLibrary();

    await pressText("Archived");

    await screen.findByText(TITLE);
    expect(screen.queryByText(/^Valid until/)).toBeNull();
  });

  test("with nine sites, a site's folder opens from a picker", async () => {
    await Promise.all(
      range(8).map((index) => createSite(scenario.company, { name: `Depot ${index}` })),
    );
    await addDocument();
    await openLibrary();

    await pressText("Choose a site");
    await pressText("Riverside Estate");

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test("the counts follow a change on the way back", async () => {
    await addDocument();
    await openDocument();
    await chooseMenuItem("Archive");
    await screen.findByText("Archived.");

    await pressButton("Back");
    await pressButton("Back");

    expect(await findFolder("Archived", "1 document")).toBeOnTheScreen();
  });
});

describe("offline", () => {
  async function reopenLibraryOffline(phone) {
    phone.goOffline();
    await phone.restart();
    await pressText("Documents");
  }

  test("a search finds a document of a folder that was opened", async () => {
    await addDocument();
    const phone = await openLibrary();
    await pressText("Permits");
    await waitUntil(async () => (await readStoredText(phone)).includes("lists/categoryDocuments"));
    await reopenLibraryOffline(phone);

    await typeInto("Search documents", "hot works");

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test("a document opens from a stored list of the whole library", async () => {
    await addDocument();
    const phone = await openLibrary();
    await typeInto("Search documents", "hot works");
    await waitUntil(async () => (await readStoredText(phone)).includes("lists/companyDocuments"));
    await reopenLibraryOffline(phone);

    await pressText("Permits");
    await pressText(TITLE);

    expect(await screen.findByText("Keep offline")).toBeOnTheScreen();
  });

  describe("after the library has changed and been opened with a signal", () => {
    async function reopenLibrary(phone) {
      await phone.restart();
      await pressText("Documents");
      await waitUntil(
        async () => !(await readStoredText(phone)).includes("lists/categoryDocuments"),
      );
      await reopenLibraryOffline(phone);
    }

    test("a document that has left the member's sites is not listed", async () => {
      const { id } = await addDocument();
      const phone = await openLibrary(await scenario.addMember("operative"));
      await pressText("Permits");
      await waitUntil(async () =>
        (await readStoredText(phone)).includes("lists/categoryDocuments"),
      );
      const otherSite = await createSite(scenario.company, { name: "Depot" });
      await writeDocument("documents", { id, site_id: otherSite.id });

      await reopenLibrary(phone);

      await screen.findByText(/^No documents yet|^Not on this phone yet/);
      expect(screen.queryByText("Permits")).toBeNull();
    });

    test("a kept document that has left the member's sites loses its file", async () => {
      const { id } = await addDocument();
      const phone = await openDocument(await scenario.addMember("operative"));
      await pressText("Keep offline");
      await screen.findByText("On this phone. It opens with no signal.");
      await phone.restart();
      const otherSite = await createSite(scenario.company, { name: "Depot" });
      await writeDocument("documents", { id, site_id: otherSite.id });

      await reopenLibrary(phone);

      expect(await phone.device.files.listFiles("v1")).toEqual([]);
    });

    test("a document whose file is on the phone has its latest details", async () => {
      const { id } = await addDocument();
      const phone = await openDocument();
      await pressButton("Open");
      await readPreviewedText(phone);
      await phone.restart();
      await writeDocument("documents", { id, title: "Roof permit" });

      await reopenLibrary(phone);
      await pressText("Permits");

      expect(await screen.findByText("Roof permit")).toBeOnTheScreen();
    });
  });

  test("a kept document's new version is fetched on opening the library", async () => {
    const { id } = await addDocument();
    const phone = await openDocument();
    await pressText("Keep offline");
    await screen.findByText("On this phone. It opens with no signal.");
    await phone.restart();
    const file_path = buildFilePath(scenario.company.id, "documents", id, "2.pdf");
    await writeObject(file_path, "second version");
    await writeDocument("documents", { id, file_path });

    await pressText("Documents");

    const listLocalPaths = async () =>
      (await phone.device.files.listFiles("v1")).map(({ path }) => path);
    await waitFor(async () =>
      expect(await listLocalPaths()).toContainEqual(expect.stringContaining(file_path)),
    );
  });
});

describe("managing", () => {
  async function startUpload(file, member) {
    const phone = await openLibrary(member);
    await pressButton("Upload document");
    phone.controls.queuePickedFile(file);
    await pressButton("Choose file");
    return phone;
  }

  test("an uploaded document is stored under its file's name", async () => {
    await startUpload({ name: "Door_RAMS.docx", content: "method" });
    await pressButton(/^Type/);
    await pressText("RAMS");

    await pressButton("Save document");

    await screen.findByText("Keep offline");
    const [document] = await listDocuments("documents", { company_id: scenario.company.id });
    expect(document).toMatchObject({ title: "Door RAMS", category: "rams", site_id: null });
    expect(String(await readObject(document.file_path))).toBe("method");
  });

  test("the title cannot be edited during the upload", async () => {
    const phone = await startUpload({ name: "Door_RAMS.docx", content: "method" });
    await pressButton(/^Type/);
    await pressText("RAMS");
    jest.spyOn(phone.device.files, "upload").mockReturnValue(new Promise(() => {}));

    await pressButton("Save document");

    await screen.findByText("Uploading");
    expect(screen.getByLabelText("Title")).toBeDisabled();
  });

  test("a site admin must choose a type and a site", async () => {
    await startUpload(
      { name: "RAMS.pdf", content: "method" },
      await scenario.addMember("site_admin"),
    );

    await pressButton("Save document");

    expect(await screen.findByText("Choose a type")).toBeOnTheScreen();
    expect(screen.getByText("Choose a site")).toBeOnTheScreen();
  });

  test("an unsupported file gets a message", async () => {
    await startUpload({ name: "page.html", content: "<p>" });

    expect(await screen.findByText(/That kind of file cannot be added/)).toBeOnTheScreen();
  });

  test("a renamed document shows its new title", async () => {
    await addDocument();
    await openDocument();
    await chooseMenuItem("Edit details");
    await typeInto("Title", "Roof permit");

    await pressButton("Save");

    expect(await screen.findByText("Roof permit")).toBeOnTheScreen();
  });

  test("after a replacement the earlier version still opens", async () => {
    await addDocument();
    const phone = await openDocument();
    await chooseMenuItem("Replace file");
    phone.controls.queuePickedFile({ name: "permit.pdf", content: "second version" });
    await pressButton("Choose file");
    await pressButton("Save new version");

    await pressText("Version 1");

    expect(await readPreviewedText(phone)).toBe("first version");
  });

  test("an archived document can be restored", async () => {
    await addDocument();
    await openDocument();
    await chooseMenuItem("Archive");

    await pressButton("Restore");

    await waitFor(() => expect(screen.queryByText("Archived.")).not.toBeOnTheScreen());
  });
});
