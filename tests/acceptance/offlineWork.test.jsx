import { screen } from "@testing-library/react-native";
import { buildMembership } from "../support/documentBuilders.js";
import { listDocuments, writeDocument } from "../support/emulatorClient.js";
import { createCompany, createScenario, createSite } from "../support/fixtures.js";
import { takePhoto } from "../support/historyFormActions.js";
import { startPassingHistory, submitHistory } from "../support/inspectionActions.js";
import { readObject } from "../support/objectStoreClient.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

test("check 5: a history with two photos, submitted in airplane mode, arrives once and whole", async () => {
  const scenario = await createScenario();
  const pin = await scenario.addPin();
  const phone = await renderAppAs(await scenario.addMember("operative"));
  await startPassingHistory(phone, pin);
  phone.goOffline();
  await takePhoto();
  await takePhoto();
  await submitHistory();
  await screen.findByText(/1 item waiting to sync/);
  expect(await listDocuments("histories", { pin_id: pin.id })).toEqual([]);

  phone.goOnline();

  const listUploadedMedia = () =>
    listDocuments("media", { pin_id: pin.id, upload_state: "uploaded" });
  await waitUntil(async () => (await listUploadedMedia()).length === 2);
  expect(await listDocuments("histories", { pin_id: pin.id })).toHaveLength(1);
  for (const media of await listUploadedMedia()) {
    expect(await readObject(media.storage_path)).toHaveLength(media.size_bytes);
  }
});

test("check 12: Change company goes to the picker and clears the previous company's lists", async () => {
  const { admin } = await createScenario();
  const otherCompany = await createCompany({ name: "Pennine Housing Trust" });
  await createSite(otherCompany, { name: "Moorfield School" });
  await writeDocument(
    "memberships",
    buildMembership(otherCompany, { user_id: admin.user_id, role: "company_admin" }),
  );
  await renderAppAs(admin);
  await pressButton(/^Sites/);
  await screen.findByText("Riverside Estate");
  await pressButton("Back");

  await pressButton("Change company");
  await screen.findByText("Choose a company");
  await pressButton(/Pennine Housing Trust/);
  await pressButton(/^Sites/);

  expect(screen.queryByText("Riverside Estate")).toBeNull();
  await screen.findByText("Moorfield School");
  expect(screen.queryByText("Riverside Estate")).toBeNull();
});
