import { screen, waitFor } from "@testing-library/react-native";
import { AppError, getCurrentRevision, MAX_DRAWING_FILE_BYTES } from "@threadmark/domain";
import { buildPdf } from "../../support/buildPdf.js";
import { buildFloor, getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario } from "../../support/fixtures.js";
import { readObject, writeObject } from "../../support/objectStoreClient.js";
import { layOutPlan } from "../../support/planActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const WIDE_PAGE = { width: 1600, height: 100 };
const PLAN_FILE = { name: "Fire plan.pdf", content: buildPdf([WIDE_PAGE]) };

async function openScreen(
  scenario,
  routeName,
  params,
  { member = scenario.admin, ...options } = {},
) {
  const phone = await renderAppAs(member, options);
  phone.navigate(routeName, { site_id: scenario.site.id, ...params });
  return phone;
}

async function chooseFile(phone, file) {
  phone.controls.queuePickedFile(file);
  await pressButton("Choose file");
}

async function startUpload(file, options) {
  const scenario = await createScenario();
  const phone = await openScreen(
    scenario,
    "DrawingUpload",
    { floor_id: scenario.floor.id },
    options,
  );
  await chooseFile(phone, file);

  async function waitForDrawing() {
    await screen.findByTestId("plan");
    return (await listDocuments("drawings", { floor_id: scenario.floor.id, name: "Fire plan" }))[0];
  }
  return { ...scenario, phone, waitForDrawing };
}

describe("uploading a drawing", () => {
  test("the chosen page is stored, as it was rotated", async () => {
    const content = buildPdf([WIDE_PAGE, { width: 800, height: 100 }]);
    const { waitForDrawing } = await startUpload({ ...PLAN_FILE, content });

    await pressButton("Next page");
    await screen.findByText("Page 2 of 2");
    await pressButton("Rotate");
    await screen.findByText("Sending the file");
    await pressButton("Save drawing");

    expect(await waitForDrawing()).toMatchObject({ width_px: 512, height_px: 4096 });
  });

  test("a file's type comes from its content, not its name", async () => {
    const { waitForDrawing } = await startUpload({ ...PLAN_FILE, name: "Fire plan.jpg" });

    await pressButton("Save drawing");

    expect((await waitForDrawing()).original_path).toMatch(/\.pdf$/);
  });

  test.each([
    [/over the 25 MB limit/, { size_bytes: MAX_DRAWING_FILE_BYTES + 1 }],
    [/password-protected/, { content: buildPdf([WIDE_PAGE], { isEncrypted: true }) }],
  ])("a bad file gets the message %s", async (message, overrides) => {
    await startUpload({ ...PLAN_FILE, ...overrides });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("a failed upload is shown, and saving again completes it", async () => {
    const getServices = ({ mediaStore }) => {
      const upload = jest.fn(mediaStore.upload);
      upload.mockRejectedValueOnce(new AppError("file_transfer_refused", "Set to fail"));
      return { mediaStore: { ...mediaStore, upload } };
    };
    const { waitForDrawing } = await startUpload(PLAN_FILE, { getServices });
    await pressButton("Save drawing");
    await screen.findByText("File storage did not accept the file. Try again.");

    await pressButton("Save drawing");

    expect(await readObject((await waitForDrawing()).file_path)).not.toBeNull();
  });

  test("discarding after a lost response leaves the saved drawing its files", async () => {
    const getServices = ({ api, mediaStore }) => ({
      mediaStore: { ...mediaStore, remove: jest.fn() },
      api: {
        ...api,
        async runCommand(name, ...commandArguments) {
          const result = await api.runCommand(name, ...commandArguments);
          if (name === "createDrawing") throw new AppError("timeout", "The response was lost");
          return result;
        },
      },
    });
    const { phone } = await startUpload(PLAN_FILE, { getServices });
    await pressButton("Save drawing");
    await screen.findByText(/taking too long/);

    phone.goBack();
    await pressButton("Discard");

    await waitFor(() => expect(screen.queryByText("Save drawing")).not.toBeOnTheScreen());
    expect(phone.services.mediaStore.remove).not.toHaveBeenCalled();
  });

  test("discarding a refused upload removes its files from the store", async () => {
    const getServices = ({ mediaStore }) => ({
      mediaStore: { ...mediaStore, upload: jest.fn(mediaStore.upload) },
    });
    const { phone, drawing } = await startUpload(PLAN_FILE, { getServices });
    await typeInto("Drawing name", drawing.name);
    await pressButton("Save drawing");
    await screen.findByText(/There is already one called/);

    phone.goBack();
    await pressButton("Discard");

    const paths = phone.services.mediaStore.upload.mock.calls.map(([, path]) => path);
    const areRemoved = async () =>
      (await Promise.all(paths.map(readObject))).every((bytes) => !bytes);
    expect(paths).toHaveLength(2);
    expect(await waitUntil(areRemoved)).toBe(true);
  });
});

describe("revisions", () => {
  test("a new plan is previewed under the pins, and listed once saved", async () => {
    const scenario = await createScenario();
    await scenario.addPin({ x: 0.25, y: 0.5 });
    const phone = await openScreen(scenario, "DrawingRevisions", {
      drawing_id: scenario.drawing.id,
    });
    await pressButton("Replace plan");
    await chooseFile(phone, PLAN_FILE);

    expect(await screen.findByText("This plan is a different shape.")).toBeOnTheScreen();
    expect(screen.getByTestId("pin-dots").props.d).toMatch(/^M1024 128/);
    await typeInto("What changed", "New riser");
    await pressButton("Save revision");

    expect(await screen.findByText("Revision 2")).toBeOnTheScreen();
    expect(await readDocument("drawings", scenario.drawing.id)).toMatchObject({
      revision_note: "New riser",
    });
  });

  test("a guest views an earlier revision, and cannot replace the plan", async () => {
    const scenario = await createScenario();
    const { drawing } = scenario;
    await writeObject(drawing.file_path, "first plan");
    await writeDocument("drawings", {
      id: drawing.id,
      file_path: drawing.file_path.replace("plan-1", "plan-2"),
      revision_number: 2,
      earlier_revisions: [getCurrentRevision(drawing)],
    });
    const member = await scenario.addMember("guest");
    const phone = await openScreen(
      scenario,
      "DrawingRevisions",
      { drawing_id: drawing.id },
      { member },
    );

    await pressText("Revision 1");

    await layOutPlan();
    const [{ uri }] = [screen.getByTestId("plan-image").props.source].flat();
    expect(String(phone.controls.readUri(uri))).toBe("first plan");
    expect(screen.queryByText("Replace plan")).toBeNull();
  });
});

describe("copying pins", () => {
  async function openCopyPins(targetOverrides) {
    const scenario = await createScenario();
    const floor = await writeDocument(
      "floors",
      buildFloor(scenario.building, { name: "Floor 5", level: 5 }),
    );
    const target = await createDrawing(floor, targetOverrides);
    await scenario.addPin();
    await openScreen(scenario, "CopyPins", { drawing_id: scenario.drawing.id });
    return target;
  }

  test("the chosen floor gets renumbered copies", async () => {
    const target = await openCopyPins();

    await pressText("Floor 5");
    await pressButton("Copy 1 pin to 1 drawing");
    await pressButton("Copy pins");

    expect(await screen.findByText(/1 pin added/)).toBeOnTheScreen();
    expect(await screen.findByText("Finished. 1 new pin in all.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done" })).toBeOnTheScreen();
    expect(await listDocuments("pins", { drawing_id: target.id })).toMatchObject([
      { asset_ref: "FD-501" },
    ]);
  });

  test("an expired drawing cannot be chosen", async () => {
    await openCopyPins({ expires_at: getInstantInDays(-1) });

    expect(await screen.findByRole("checkbox", { name: /Floor 5/ })).toBeDisabled();
  });
});
