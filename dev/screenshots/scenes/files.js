import { renderDocumentPdf } from "../../seed/documents/renderDocumentPdf.js";
import { renderTowerPlan } from "../../seed/plans/renderTowerPlan.js";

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
  },

  async "downloading a building"(phone) {
    await openAlderHouse(phone, "operative");
    await phone.waitFor("Download to work offline");
    await phone.capture("download offered");
    await phone.tap("Download");
    await phone.waitFor("Ready to work offline");
    await phone.capture("download ready");
    await phone.tapEach("Back", "Back", "Back", "Settings", "Downloads and storage");
    await phone.waitFor("Plans");
    await phone.capture("downloads");
  },

  async "the document library"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Documents");
    await phone.waitFor("By type");
    await phone.capture("documents");
    await phone.tapEach("Certificates", "Fire door installer certificate", "Keep offline");
    await phone.waitFor(/It opens with no signal/);
    await phone.capture("document");
    await phone.tap("Back");
    await phone.capture("document folder");
    await phone.tap("Upload document");
    await phone.capture("document upload start");
    await chooseFile(phone, "Emergency lighting certificate.pdf", Buffer.alloc(480_000));
    await phone.waitFor("Save document");
    await phone.capture("document upload");
  },

  async "an image document"(phone) {
    await phone.signIn("guest");
    await phone.tapEach("Documents", "Guidance", "Example of a good door photo", "Open");
    await phone.waitFor("Close");
    await phone.capture("document image");
  },

  async "a company with no files"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.tap("Documents");
    await phone.waitFor("No documents yet");
    await phone.capture("no documents");
    await phone.tapEach("Back", "Settings", "Downloads and storage");
    await phone.capture("no downloads");
  },
};
