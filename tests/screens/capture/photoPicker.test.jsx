import { screen } from "@testing-library/react-native";
import sharp from "sharp";
import { createPhotoBytes } from "../../support/device/createTestMedia.js";
import { createScenario } from "../../support/fixtures.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

/** Opens the picker from a site's message thread, and has its gallery return `files`. */
async function chooseFromGallery(files) {
  const { admin, site } = await createScenario();
  const phone = await renderAppAs(admin);
  phone.navigate("Thread", { site_id: site.id });
  phone.controls.queuePickedMedia(files);
  await pressButton("Add a photo");
  await pressButton("Choose from gallery");
  return phone;
}

test("a gallery photo is resized before it is attached", async () => {
  const content = await createPhotoBytes({ width: 4000, height: 3000 });
  const { controls } = await chooseFromGallery([{ name: "door.jpg", content }]);

  const uri = await waitUntil(() => screen.queryByLabelText("Photo to send")?.props.source[0]?.uri);

  expect(await sharp(controls.readUri(uri)).metadata()).toMatchObject({ width: 2048 });
});

test("cancelling the gallery closes the camera and attaches nothing", async () => {
  await chooseFromGallery([]);

  await screen.findByRole("button", { name: "Add a photo", disabled: false });

  expect(screen.queryByLabelText("Photo to send")).not.toBeOnTheScreen();
});

test("a gallery file that is not a photo is refused with the reason", async () => {
  await chooseFromGallery([{ name: "door.jpg", content: "not an image" }]);

  expect(await screen.findByText(/photo could not be read/)).toBeOnTheScreen();
});
