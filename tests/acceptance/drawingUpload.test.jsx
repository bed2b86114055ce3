import { screen } from "@testing-library/react-native";
import { buildPdf } from "../support/buildPdf.js";
import { listDocuments } from "../support/emulatorClient.js";
import { createCompany, createMember } from "../support/fixtures.js";
import { readObject } from "../support/objectStoreClient.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../support/screenActions.js";

async function addAndOpenLocation(addLabel, name) {
  await pressButton(addLabel);
  await typeInto("Name", name);
  await pressButton("Save");
  await pressText(name);
}

test("check 1: an admin of a new company builds a site and uploads a drawing, which opens with no pins", async () => {
  const company = await createCompany();
  const phone = await renderAppAs(await createMember(company, { role: "company_admin" }));
  const pdf = buildPdf([{ width: 1200, height: 300 }]);
  await pressText("Sites");
  await addAndOpenLocation("Add site", "Riverside Estate");
  await addAndOpenLocation("Add building", "Alder House");
  await addAndOpenLocation("Add floor", "Ground floor");

  await pressButton("Upload drawing");
  phone.controls.queuePickedFile({ name: "Fire_strategy.pdf", content: pdf });
  await pressButton("Choose file");
  await pressButton("Save drawing");

  expect(await screen.findByTestId("plan")).toBeOnTheScreen();
  const [drawing] = await listDocuments("drawings", { company_id: company.id });
  expect(drawing).toMatchObject({ name: "Fire strategy", width_px: 4096, height_px: 1024 });
  expect(await readObject(drawing.file_path)).toHaveLength(drawing.size_bytes);
  expect(pdf.equals(await readObject(drawing.original_path))).toBe(true);
  expect(await listDocuments("pins", { drawing_id: drawing.id })).toEqual([]);
});
