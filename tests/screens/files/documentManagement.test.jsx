import { screen, waitFor } from "@testing-library/react-native";
import { listDocuments } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { readObject } from "../../support/objectStoreClient.js";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import {
  addDocument,
  chooseMenuItem,
  openDocument,
  openLibrary,
  readPreviewedText,
} from "./documentActions.js";

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe("managing", () => {
  async function startUpload(file, member = scenario.admin) {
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
    await addDocument(scenario);
    await openDocument(scenario.admin);
    await chooseMenuItem("Edit details");
    await typeInto("Title", "Roof permit");

    await pressButton("Save");

    expect(await screen.findByText("Roof permit")).toBeOnTheScreen();
  });

  test("after a replacement the earlier version still opens", async () => {
    await addDocument(scenario);
    const phone = await openDocument(scenario.admin);
    await chooseMenuItem("Replace file");
    phone.controls.queuePickedFile({ name: "permit.pdf", content: "second version" });
    await pressButton("Choose file");
    await pressButton("Save new version");

    await pressText("Version 1");

    expect(await readPreviewedText(phone)).toBe("first version");
  });

  test("an archived document can be restored", async () => {
    await addDocument(scenario);
    await openDocument(scenario.admin);
    await chooseMenuItem("Archive");

    await pressButton("Restore");

    await waitFor(() => expect(screen.queryByText("Archived.")).not.toBeOnTheScreen());
  });
});
