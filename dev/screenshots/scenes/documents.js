import { captureListStates } from "../captureListStates.js";

async function openDocuments(phone, loginKey, companyName) {
  await phone.signIn(loginKey, companyName);
  await phone.tap("Documents");
}

export default {
  async "the library"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.waitFor("By type");
    await phone.capture("documents");
    await phone.type("Search documents", "asbestos register");
    await phone.capture("no matches");
    await phone.tapEach("Clear search", "Certificates");
    await phone.capture("folder");
    await phone.tapEach("Fire door installer certificate", "Keep offline");
    await phone.waitFor(/It opens with no signal/);
    await phone.capture("document");
    await phone.tapEach("More options", "Edit details");
    await phone.capture("edit details");
  },

  async "an upload"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.tapEach("Certificates", "Upload document");
    await phone.capture("upload start");
    const fileChooser = phone.page.waitForEvent("filechooser");
    await phone.tap("Choose file");
    await (
      await fileChooser
    ).setFiles({
      name: "Emergency lighting periodic inspection and test certificate.pdf",
      mimeType: "application/pdf",
      buffer: Buffer.alloc(480_000),
    });
    await phone.waitFor("Save document");
    await phone.capture("upload");
  },

  async "a guest's documents"(phone) {
    await openDocuments(phone, "guest");
    await phone.tapEach("Guidance", "Example of a good door photo", "Open");
    await phone.waitFor("Close");
    await phone.capture("image");
    await phone.tapEach("Close", "Back", "Back", "Certificates", "Fire door installer certificate");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await phone.tap("Open");
    await phone.capture("document offline");
  },

  async "no documents"(phone) {
    await openDocuments(phone, "emptyAdmin", "Harbourside Surveys");
    await phone.waitFor("No documents yet");
    await phone.capture("no documents");
  },

  async "the library before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await captureListStates(phone, "Documents", "documents");
  },

  async "archiving and replacing"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.tapEach("Certificates", "Damper drop test certificate", "More options", "Archive");
    await phone.waitFor("Restore");
    await phone.capture("archived document");
    await phone.tapEach("Restore", "More options", "Replace file");
    await phone.capture("replace file");
  },
};
