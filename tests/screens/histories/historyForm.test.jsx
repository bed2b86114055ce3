import { fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView, View } from "react-native";
import { buildTemplate, getInstantInDays } from "../../support/documentBuilders.js";
import { writeDocument, writeDocuments } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import {
  chooseAnswer,
  openHistoryForm,
  takePhoto,
  waitForHistories,
} from "../../support/historyFormActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  CLOSES,
  GAP,
  NOTES,
  openForm,
  PHOTO,
  submitAndRead,
  waitForFormToClose,
} from "./historyFormSetup.js";

const VIDEO_FILE = {
  name: "door.mp4",
  content: "video",
  kind: "video",
  content_type: "video/mp4",
  duration_s: 12,
};
const WHEN_FAILED = { field_key: "closes", values: ["fail"] };

async function restartOnForm(phone, pin) {
  await phone.restart();
  await screen.findByText("Change company");
  await openHistoryForm(phone, pin);
}

const pressInDialog = async (name) =>
  pressButton(name, within(await screen.findByTestId("dialog")));

afterEach(() => jest.restoreAllMocks());

describe("answers", () => {
  test("No and 0 satisfy required fields", async () => {
    const { pin } = await openForm([
      { key: "is_wedged", label: "Wedged", type: "bool", required: true },
      { key: "count", label: "Missing screws", type: "number", required: true },
    ]);
    await chooseAnswer("Wedged", "No");
    await typeInto("Missing screws", "0");
    await chooseAnswer("Outcome", "Pass");

    expect(await submitAndRead(pin)).toMatchObject({
      answers: { is_wedged: false, count: "0" },
      validation_error: null,
    });
  });

  test("a decimal comma typed one character at a time is stored as 1.5, and suggests Fail", async () => {
    const { pin } = await openForm([GAP]);
    for (const character of "1,5") {
      await typeInto("Head gap", screen.getByLabelText("Head gap").props.value + character);
    }

    expect(await submitAndRead(pin)).toMatchObject({ answers: { gap: "1.5" }, outcome: "fail" });
  });

  test("Submit scrolls to the first error", async () => {
    await openForm();
    jest
      .spyOn(View.prototype, "measureLayout")
      .mockImplementation((_parent, onMeasure) => onMeasure(0, 320));
    await pressButton("Submit");

    await screen.findByText("Choose Pass, Fail or N/A");
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 320 });
  });

  test("a field that has been hidden again is not submitted, nor are its photos", async () => {
    const { pin } = await openForm([
      CLOSES,
      { ...NOTES, show_when: WHEN_FAILED },
      { ...PHOTO, show_when: WHEN_FAILED },
    ]);
    await chooseAnswer("Closes fully", "Fail");
    await typeInto("Notes", "Sticks");
    await takePhoto("Door photo");
    await chooseAnswer("Closes fully", "Pass");

    const history = await submitAndRead(pin);
    expect(history.answers).toEqual({ closes: "pass" });
    expect(history.media_ids).toEqual([]);
  });

  test("a pass over a failed check needs a reason", async () => {
    const { pin } = await openForm();
    await chooseAnswer("Closes fully", "Fail");
    await chooseAnswer("Outcome", "Pass");
    await pressButton("Submit");
    expect(await screen.findByText("Say why this passes with a failed check")).toBeOnTheScreen();

    await typeInto("Why does it pass?", "Adjusted on the spot");
    expect(await submitAndRead(pin)).toMatchObject({ outcome_reason: "Adjusted on the spot" });
  });

  test("a failed history offers a task that names the finding", async () => {
    await openForm();
    await chooseAnswer("Closes fully", "Fail");
    await pressButton("Submit");
    await pressButton("Add task");

    expect(
      await screen.findByDisplayValue("Repair FD-401. Closes fully: failed"),
    ).toBeOnTheScreen();
  });

  test("a double tap on Submit records one history", async () => {
    const { pin } = await openForm();
    await chooseAnswer("Closes fully", "Pass");
    const button = screen.getByRole("button", { name: "Submit" });
    fireEvent.press(button);
    fireEvent.press(button);

    await waitForFormToClose();
    expect(await waitForHistories(pin)).toHaveLength(1);
  });

  test("Submit waits for files that are still being added from the gallery", async () => {
    const { phone, pin } = await openForm();
    await chooseAnswer("Closes fully", "Pass");
    phone.controls.queuePickedMedia([VIDEO_FILE]);
    let finishImport;
    const { createPoster } = phone.device.videoProcessor;
    jest.spyOn(phone.device.videoProcessor, "createPoster").mockImplementation(async (uri) => {
      await new Promise((resolve) => (finishImport = resolve));
      return createPoster(uri);
    });
    await pressButton("Add to Photos and video");
    await pressButton("Choose from gallery");
    await waitUntil(() => finishImport);
    await pressButton("Submit");
    finishImport();

    const [history] = await waitForHistories(pin);
    expect(history.media_ids).toHaveLength(1);
  });

  test("another template can be used for one history", async () => {
    const { company, pin } = await openForm();
    const repair = await writeDocument(
      "templates",
      buildTemplate(company, { name: "Door repair", fields: [NOTES] }),
    );
    await pressButton("More options");
    await pressButton("Use another template");
    fireEvent.press(await screen.findByRole("radio", { name: "Door repair" }));
    await screen.findByRole("heading", { name: "Door repair" });
    await chooseAnswer("Outcome", "Remedial");

    expect(await submitAndRead(pin)).toMatchObject({ template_id: repair.id, outcome: "remedial" });
  });

  test("an expired drawing withholds Submit and says why", async () => {
    await openForm([CLOSES], { drawing: { expires_at: getInstantInDays(-1) } });

    expect(await screen.findByText(/This drawing has expired/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Submit" })).toBeNull();
  });
});

describe("drafts", () => {
  test("leaving asks to save for later, and the draft is kept without an answer", async () => {
    const { phone, pin } = await openForm();
    await typeInto("Notes", "Half done");
    phone.goBack();
    expect(await screen.findByText("Save for later?")).toBeOnTheScreen();
    await restartOnForm(phone, pin);

    expect(screen.getByDisplayValue("Half done")).toBeOnTheScreen();
  });

  test("a draft on one pin does not appear on another", async () => {
    const { phone, addPin } = await openForm();
    await typeInto("Notes", "About FD-401");
    await takePhoto();
    await pressButton("Save for later");
    await waitForFormToClose();
    await openHistoryForm(phone, await addPin({ asset_ref: "FD-402" }));

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("");
    expect(screen.getByText("0 of 20")).toBeOnTheScreen();
  });

  test("Discard removes the draft", async () => {
    const { phone, pin } = await openForm();
    await typeInto("Notes", "Wrong door");
    await pressButton("Discard");
    await pressInDialog("Discard");
    await waitForFormToClose();
    await restartOnForm(phone, pin);

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("");
  });

  test("a draft keeps its template version when a newer one is published", async () => {
    const { phone, pin, template } = await openForm();
    await chooseAnswer("Closes fully", "Pass");
    await typeInto("Notes", "Version 1 notes");
    const nextVersion = { ...template, id: `${template.id}-2`, version: 2, fields: [PHOTO] };
    await writeDocuments("templates", [{ ...template, is_current: false }, nextVersion]);
    await waitUntil(() =>
      [...phone.controls.storedValues.values()].some((text) => text.includes(nextVersion.id)),
    );
    phone.goOffline();
    await restartOnForm(phone, pin);
    await pressButton("Submit");
    await waitForFormToClose();
    phone.goOnline();

    const [history] = await waitForHistories(pin);
    expect(history).toMatchObject({
      template_version: 1,
      answers: { notes: "Version 1 notes" },
      validation_error: null,
    });
  });

  test("an earlier history opens on its own version, without storing the other earlier ones", async () => {
    const scenario = await createScenario();
    const { template } = scenario;
    const pin = await scenario.addPin();
    const history = await scenario.addHistory(pin);
    const buildVersion = (version) => ({
      ...template,
      id: `${template.id}-${version}`,
      version,
      fields: [PHOTO],
    });
    const unusedVersion = { ...buildVersion(2), is_current: false };
    await writeDocuments("templates", [
      { ...template, is_current: false },
      unusedVersion,
      buildVersion(3),
    ]);
    const phone = await renderAppAs(scenario.admin);

    phone.navigate("HistoryDetail", {
      site_id: pin.site_id,
      drawing_id: pin.drawing_id,
      pin_id: pin.id,
      history_id: history.id,
    });

    await screen.findByText(template.fields[0].label);
    expect([...phone.controls.storedValues.values()].join()).not.toContain(unusedVersion.id);
  });

  test("a draft that cannot be stored stays on screen with the reason", async () => {
    const { phone } = await openForm();
    // Lists that are still being stored fail too, and are logged.
    const warning = jest.spyOn(console, "warn").mockImplementation(() => {});
    phone.controls.failStorageWrites(true);
    await typeInto("Notes", "Not stored");
    await pressButton("Save for later");

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Not stored")).toBeOnTheScreen();
    warning.mockRestore();
  });
});
