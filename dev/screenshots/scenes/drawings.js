import { renderDocumentPdf } from "../../seed/documents/renderDocumentPdf.js";
import { renderTowerPlan } from "../../seed/plans/renderTowerPlan.js";
import { captureListStates } from "../captureListStates.js";

async function chooseFile(phone, name, buffer) {
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tap("Choose file");
  await (await fileChooser).setFiles({ name, mimeType: "application/octet-stream", buffer });
}

async function openAlderHouse(phone, loginKey) {
  await phone.signIn(loginKey);
  await phone.tapEach("Sites", "Riverside Estate", "Alder House");
}

async function openDrawingMenuItem(phone, floorName, label) {
  await openAlderHouse(phone, "companyAdmin");
  await phone.tapEach(floorName, "General arrangement");
  await phone.waitFor("Show list");
  await phone.tapEach("More options", label);
}

export default {
  async "uploading a drawing"(phone) {
    await openAlderHouse(phone, "companyAdmin");
    await phone.tapEach("Roof", "Upload drawing");
    await phone.waitFor("Choose the floor plan");
    await phone.capture("upload start");
    await chooseFile(phone, "Roof.pdf", Buffer.from("%PDF-1.7 truncated"));
    await phone.waitFor(/That file is damaged/);
    await phone.capture("upload corrupt file");
    const paragraphs = Array(60).fill("Do not scale from this drawing.");
    await chooseFile(
      phone,
      "Alder_House roof.pdf",
      await renderDocumentPdf({ title: "Notes", paragraphs }, "Alder House"),
    );
    await phone.waitFor("Save drawing");
    await phone.capture("upload preview");
    await phone.tap(/^Page 1 of/);
    await phone.capture("page dialog");
    await phone.type("Page number", "99");
    await phone.tap("Show page");
    await phone.capture("page dialog error");
    await phone.tap("Cancel");
    await phone.page.route(/renderDrawing/, () => {});
    await phone.tap("Rotate");
    await phone.capture("upload rendering");
  },

  async "revising a drawing"(phone) {
    await openDrawingMenuItem(phone, "Floor 3", "Revisions");
    await phone.capture("revisions");
    await phone.tap("Replace plan");
    await chooseFile(phone, "ALD-03-GA-C.png", (await renderTowerPlan(3, "C")).data);
    await phone.waitFor("Save revision");
    await phone.capture("revision preview");
    await phone.tap("Enlarge preview");
    await phone.capture("revision enlarged");
  },

  async "copying pins"(phone) {
    await openDrawingMenuItem(phone, "Floor 4", "Copy pins to other floors");
    await phone.tap("Every floor of Alder House");
    await phone.capture("copy pins");
    await phone.scrollTo("Birch Court");
    await phone.capture("copy targets");
    await phone.tap(/^Copy \d+ pins/);
    await phone.capture("copy confirmation");
    await phone.goOffline();
    await phone.tap("Copy pins");
    await phone.capture("copy offline");
  },

  async "a finished copy"(phone) {
    await openDrawingMenuItem(phone, "Floor 4", "Copy pins to other floors");
    await phone.tapEach("Floor 5", /^Copy \d+ pins/, "Copy pins");
    await phone.waitFor("Done");
    await phone.capture("copy finished");
  },

  async "revisions for a guest"(phone) {
    await openAlderHouse(phone, "guest");
    await phone.tapEach("Floor 4", "General arrangement");
    await phone.waitFor("Show list");
    await phone.tapEach("More options", "Revisions");
    await phone.goOffline();
    await phone.tap(/^Share the original file/);
    await phone.capture("revisions for a guest offline");
  },

  async "drawing access that does not load"(phone) {
    await openAlderHouse(phone, "companyAdmin");
    await phone.waitFor("Floor 4");
    await phone.tap("More options");
    await captureListStates(phone, "Drawing access", "drawing access");
  },
};
