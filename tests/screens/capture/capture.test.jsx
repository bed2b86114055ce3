import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppError } from "@threadmark/domain";
import { range } from "es-toolkit";
import { createPhotoBytes } from "../../support/device/createTestMedia.js";
import { buildMedia } from "../../support/documentBuilders.js";
import { listDocuments, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import {
  chooseAnswer,
  getPinParams,
  openHistoryForm,
  takePhoto,
} from "../../support/historyFormActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const ADD_BUTTON = "Add to Photos and video";
const TEMPLATE = { fields: [{ key: "notes", label: "Notes", type: "text", required: false }] };

async function openForm() {
  const scenario = await createScenario({ template: TEMPLATE });
  const pin = await scenario.addPin();
  const phone = await renderAppAs(scenario.admin);
  await openHistoryForm(phone, pin);

  return {
    scenario,
    pin,
    phone,
    params: getPinParams(pin),
    controls: phone.controls,
    /** Ends the process with no lifecycle event, and opens the draft again. */
    async relaunch(changeDevice) {
      await phone.terminate();
      changeDevice?.();
      phone.launch();
      await screen.findByText("Change company");
      await openHistoryForm(phone, pin);
    },
    /** Submits, and resolves with the media documents once `count` of them are uploaded. */
    async submit(count) {
      await chooseAnswer("Outcome", "Pass");
      await pressButton("Submit");
      return waitUntil(async () => {
        const media = await listDocuments("media", { pin_id: pin.id, upload_state: "uploaded" });
        return media.length === count && media;
      });
    },
  };
}

async function recordVideo() {
  await pressButton(ADD_BUTTON);
  await pressButton("Video");
  await pressButton("Start recording");
  await screen.findByText("1:00 left");
  await pressButton("Stop recording");
  await pressButton("Keep");
  await waitUntil(() => !screen.queryByLabelText("Camera"));
}

async function chooseFromGallery(controls, files) {
  controls.queuePickedMedia(files);
  await pressButton(ADD_BUTTON);
  await pressButton("Choose from gallery");
}

const listStoredText = (controls) => [...controls.storedValues.values()].join();
const waitForStoredDraft = (controls, text) =>
  waitUntil(() => listStoredText(controls).includes(text));

test("says when the phone cannot play a video", async () => {
  await openForm();
  await recordVideo();
  await pressButton(/^Video 1/);

  fireEvent(await screen.findByTestId("video-player"), "error");

  expect(await screen.findByText("This phone cannot play the video")).toBeOnTheScreen();
});

describe("a draft", () => {
  test("keeps its answers when the process is killed with the camera open", async () => {
    const form = await openForm();
    await typeInto("Notes", "Closer is leaking");
    await pressButton(ADD_BUTTON);
    await screen.findByTestId("camera-view");

    await form.relaunch();

    expect(await screen.findByDisplayValue("Closer is leaking")).toBeOnTheScreen();
  });

  test("uploads two photos and a video after a restart, an emptied cache and an app update", async () => {
    const form = await openForm();
    await takePhoto();
    await takePhoto();
    await recordVideo();
    await waitForStoredDraft(form.controls, "original.mp4");
    expect(listStoredText(form.controls)).not.toContain("file://");

    await form.relaunch(() => {
      form.controls.emptyCacheDirectory();
      form.controls.moveAppContainer();
    });
    await waitUntil(() => screen.queryAllByTestId("media-thumbnail").length === 3);

    const media = await form.submit(3);
    expect(media.map(({ kind }) => kind).sort()).toEqual(["photo", "photo", "video"]);
  });
});

describe("the camera", () => {
  test("keeps nothing of a photo that was retaken", async () => {
    const form = await openForm();
    await pressButton(ADD_BUTTON);
    await pressButton("Take photo");
    await pressButton("Retake");
    await pressButton("Take photo");
    await pressButton("Keep");
    expect(await screen.findByText("1 of 20")).toBeOnTheScreen();
    expect(await form.phone.device.files.listFiles("")).toHaveLength(2);
  });

  test("holds a photo on screen while the disk is full, and keeps it afterwards", async () => {
    const { controls } = await openForm();
    await pressButton(ADD_BUTTON);
    await pressButton("Take photo");
    controls.setDiskFull(true);
    await pressButton("Keep");
    await screen.findByText(/Free up some space/);

    controls.setDiskFull(false);
    await pressButton("Keep");

    expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen();
  });

  test("explains a denied permission, and opens once it is allowed in the settings", async () => {
    const { controls } = await openForm();
    controls.setCameraPermission(false);
    await pressButton(ADD_BUTTON);
    await screen.findByText(/uses the camera to record the condition/);
    await pressButton("Open settings");
    expect(controls.openedUrls).toEqual(["app-settings:"]);

    controls.setCameraPermission(true);
    act(() => controls.setForeground(true));

    expect(await screen.findByTestId("camera-view")).toBeOnTheScreen();
  });
});

describe("the gallery", () => {
  test("gives a resized photo that is marked as an import, with the time that it was taken", async () => {
    const form = await openForm();
    const content = await createPhotoBytes({ width: 4000, height: 3000 });
    await chooseFromGallery(form.controls, [
      { name: "a.jpg", content, exif: { DateTimeOriginal: "2026:07:01 09:30:00" } },
    ]);
    await screen.findByText("Gallery");

    expect(await form.submit(1)).toMatchObject([
      {
        source: "gallery",
        captured_at: "2026-07-01T08:30:00.000Z",
        width_px: 2048,
        height_px: 1536,
      },
    ]);
  });

  test("refuses a long video before reading it, and adds the photo chosen with it", async () => {
    const { controls, phone } = await openForm();
    const createPoster = jest.spyOn(phone.device.videoProcessor, "createPoster");
    await chooseFromGallery(controls, [
      { name: "a.mp4", content: "video", kind: "video", content_type: "video/mp4", duration_s: 95 },
      { name: "b.jpg", content: await createPhotoBytes() },
    ]);

    await screen.findByText(/That video is 1:35 long/);

    expect(screen.getByText("1 of 20")).toBeOnTheScreen();
    expect(createPoster).not.toHaveBeenCalled();
  });

  test("stops at 20 items, though the system picker returns more", async () => {
    const { controls } = await openForm();
    const content = await createPhotoBytes({ width: 40, height: 30 });
    await chooseFromGallery(
      controls,
      range(21).map(() => ({ name: "a.jpg", content })),
    );

    await screen.findByText("Not everything was added.");

    expect(screen.getByText("20 of 20")).toBeOnTheScreen();
    expect(screen.queryByLabelText(ADD_BUTTON)).toBeNull();
  });
});

describe("the viewer", () => {
  function drag(...points) {
    const canvas = screen.getByTestId("markup-canvas");
    const events = points.map(([x, y]) => ({
      nativeEvent: { pageX: x + 10, pageY: y + 80, locationX: x, locationY: y },
    }));
    fireEvent(canvas, "responderGrant", events[0]);
    events.slice(1).forEach((event) => fireEvent(canvas, "responderMove", event));
    fireEvent(canvas, "responderRelease", events.at(-1));
  }

  test("stores markup, less what was undone, on the media document", async () => {
    const form = await openForm();
    await takePhoto();
    await pressButton("Photo 1");
    await pressButton("Mark up");
    await screen.findByTestId("markup-canvas");
    fireEvent(screen.getByTestId("fitted-frame"), "layout", {
      nativeEvent: { layout: { width: 400, height: 600 } },
    });

    drag([40, 30], [100, 100], [200, 150]);
    await pressButton("Circle");
    drag([0, 0], [200, 200]);
    await pressButton("Undo");
    await pressButton("Save markup");
    await pressButton("Close");

    const [media] = await form.submit(1);
    expect(media.markup).toEqual([{ type: "arrow", color: "red", points: [0.1, 0.1, 0.5, 0.5] }]);
  });

  test("removes a photo and its files after asking", async () => {
    const { phone } = await openForm();
    await takePhoto();
    await pressButton("Photo 1");
    await pressButton("Remove");
    await screen.findByText("Remove this photo?");
    fireEvent.press(screen.getByText("Remove"));

    await screen.findByText("0 of 20");
    expect(await waitUntil(async () => (await phone.device.files.listFiles("")).length === 0)).toBe(
      true,
    );
  });

  test("retries a failed upload from its history", async () => {
    const { pin, phone, params } = await openForm();
    const listMedia = (upload_state) => listDocuments("media", { pin_id: pin.id, upload_state });
    jest
      .spyOn(phone.services.mediaStore, "upload")
      .mockRejectedValueOnce(new AppError("file_missing", "Injected failure"));
    await takePhoto();
    await chooseAnswer("Outcome", "Pass");
    await pressButton("Submit");
    const { history_id } = await waitUntil(async () => (await listMedia("failed"))[0]);
    phone.navigate("HistoryDetail", { ...params, history_id });
    await screen.findByText("1 upload failed.");

    await pressButton("Retry");

    expect(await waitUntil(async () => (await listMedia("uploaded")).length)).toBe(1);
  });

  test("tells a colleague that a photo has not been uploaded yet", async () => {
    const { scenario, pin, phone, params } = await openForm();
    const history = await scenario.addHistory(pin, { answers: {}, media_ids: [`photo-${pin.id}`] });
    await writeDocument("media", buildMedia(history, { id: history.media_ids[0] }));
    phone.navigate("HistoryDetail", { ...params, history_id: history.id });

    await screen.findByText("Pending");
    await pressButton("Photo 1");

    expect(
      await screen.findByText(/still waiting to upload from the phone that took it/),
    ).toBeOnTheScreen();
  });
});
