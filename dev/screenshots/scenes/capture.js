const ADD_BUTTON = "Add to Photos and video";

async function openDoor(phone) {
  await phone.signIn("operative");
  await phone.tapEach("Scan tag", "Enter code");
  await phone.type("Label code", "7K4-M2Q");
  await phone.tap("Find pin");
}

function waitForPlayback({ page }) {
  return page.waitForFunction(() => document.querySelector("video")?.played.length > 0);
}

/** Drags through points given as fractions of the photo. */
async function drawOnPhoto({ page }, ...points) {
  const box = await page.getByTestId("markup-canvas").boundingBox();
  const moveTo = ([x, y]) =>
    page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 3 });
  await moveTo(points[0]);
  await page.mouse.down();
  for (const point of points.slice(1)) await moveTo(point);
  await page.mouse.up();
}

export default {
  async "taking and marking up a photo"(phone) {
    await openDoor(phone);
    await phone.tapEach("Add history", ADD_BUTTON);
    await phone.capture("camera");
    await phone.tap("Take photo");
    await phone.waitFor("Retake");
    await phone.capture("retake or keep");
    await phone.tap("Keep and add another");
    await phone.waitFor("Take photo");
    await phone.tapEach("Video", "Start recording");
    await phone.waitFor(/0:5\d left/);
    await phone.capture("recording");
    await phone.tap("Stop recording");
    await phone.waitFor("Retake");
    await phone.tap("Keep");
    await phone.waitFor("Video 2");
    await phone.tapEach("Photo 1", "Mark up");
    await drawOnPhoto(phone, [0.9, 0.35], [0.72, 0.5]);
    await phone.tapEach("Circle", "Yellow");
    await drawOnPhoto(phone, [0.26, 0.17], [0.5, 0.17]);
    await phone.tapEach("Freehand", "White");
    await drawOnPhoto(phone, [0.28, 0.9], [0.4, 0.87], [0.5, 0.9], [0.6, 0.87], [0.72, 0.9]);
    await phone.capture("markup");
    await phone.tap("Save markup");
    await phone.waitFor("Photo 1 of 2");
    await phone.capture("draft photo");
    await phone.tap("Close");
    await phone.scrollTo("Video 2");
    await phone.capture("media in a draft");
  },

  async "a saved photo"(phone) {
    await openDoor(phone);
    await phone.page.getByTestId("media-thumbnail").first().click();
    await phone.tap("Photo 1");
    await phone.capture("viewer");
    await phone.page.getByTestId("fitted-frame").dblclick();
    await phone.capture("viewer zoomed");
  },

  async "a denied camera"(phone) {
    await openDoor(phone);
    await phone.page.evaluate(() => window.threadmarkDevice.setCameraPermission(false));
    await phone.tapEach("Add history", ADD_BUTTON);
    await phone.capture("camera denied");
  },

  async "playing a video"(phone) {
    await openDoor(phone);
    await phone.tapEach("Add history", ADD_BUTTON, "Video", "Start recording");
    await phone.waitFor(/0:5[0-7] left/);
    await phone.tap("Stop recording");
    await waitForPlayback(phone);
    await phone.capture("video review");
    await phone.tapEach("Keep", "Video 1");
    await waitForPlayback(phone);
    await phone.capture("video playback");
    await phone.page.locator("video").evaluate((video) => (video.src = "data:video/mp4,damaged"));
    await phone.waitFor("This phone cannot play the video");
    await phone.capture("video that cannot be played");
    await phone.tap("Remove");
    await phone.capture("removing a video");
  },

  async "a saved photo that does not load"(phone) {
    await openDoor(phone);
    await phone.page.getByTestId("media-thumbnail").first().click();
    let originalRoute;
    await phone.page.route(/\/media\/.*\/original/, (route) => (originalRoute = route));
    await phone.tap("Photo 1");
    await phone.capture("viewer loading");
    await originalRoute.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });
    await phone.waitFor("Retry");
    await phone.capture("viewer error");
    await phone.goOffline();
    await phone.tapEach("Close", "Photo 1");
    await phone.waitFor("The full size is not on this phone yet");
    await phone.capture("viewer offline");
  },
};
