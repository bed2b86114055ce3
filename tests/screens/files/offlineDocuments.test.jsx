import { screen, waitFor } from "@testing-library/react-native";
import { buildFilePath } from "@threadmark/domain";
import { writeDocument } from "../../support/emulatorClient.js";
import { createScenario, createSite } from "../../support/fixtures.js";
import { writeObject } from "../../support/objectStoreClient.js";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  addDocument,
  openDocument,
  openLibrary,
  readPreviewedText,
  readStoredText,
  TITLE,
} from "./documentActions.js";

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe("offline", () => {
  async function reopenLibraryOffline(phone) {
    phone.goOffline();
    await phone.restart();
    await pressText("Documents");
  }

  test("a search finds a document of a folder that was opened", async () => {
    await addDocument(scenario);
    const phone = await openLibrary(scenario.admin);
    await pressText("Permits");
    await waitUntil(async () => (await readStoredText(phone)).includes("lists/categoryDocuments"));
    await reopenLibraryOffline(phone);

    await typeInto("Search documents", "hot works");

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test("a document opens from a stored list of the whole library", async () => {
    await addDocument(scenario);
    const phone = await openLibrary(scenario.admin);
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
      const { id } = await addDocument(scenario);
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
      const { id } = await addDocument(scenario);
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
      const { id } = await addDocument(scenario);
      const phone = await openDocument(scenario.admin);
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
    const { id } = await addDocument(scenario);
    const phone = await openDocument(scenario.admin);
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
