import { captureListStates } from "../captureListStates.js";
import { emptyReads, SERVER_ERROR_RESPONSE, stallReads } from "../interceptReads.js";
import { replaceInResponses } from "../replaceInResponses.js";

const COUNT_URL_PATTERN = /documents:runAggregationQuery/;

/** A query's response with each site four times, under new ids. */
function repeatSites(body) {
  const copies = [1, 2, 3, 4].map((index) => body.replaceAll("/sites/", `/sites/${index}-`));
  return JSON.stringify(copies.flatMap((copy) => JSON.parse(copy)));
}

async function openDocuments(phone, loginKey, companyName) {
  await phone.signIn(loginKey, companyName);
  await phone.tap("Documents");
}

async function chooseCertificate(phone) {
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
}

/** Appends a digit to each folder's count. */
function inflateCounts({ page }) {
  return page.route(COUNT_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/("integerValue":\s*"\d+)/, "$12");
    await route.fulfill({ response, body });
  });
}

async function throttleUploads({ page }, bytesPerSecond) {
  const session = await page.context().newCDPSession(page);
  await session.send("Network.enable");
  await session.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

export default {
  async "the library"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.waitFor("By type");
    await phone.capture("documents");
    await phone.type("Search documents", "asbestos register");
    await phone.capture("no matches");
    await phone.type("Search documents", "door");
    await phone.waitFor("Measuring door gaps");
    await phone.capture("search");
    await phone.tapEach("Clear search", "Certificates");
    await phone.waitFor("Damper drop test certificate");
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
    await chooseCertificate(phone);
    await phone.capture("upload");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await phone.tap("Save document");
    await phone.waitFor(/connection/);
    await phone.capture("upload offline");
  },

  async "an upload in progress"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.tapEach("Certificates", "Upload document");
    await chooseCertificate(phone);
    await throttleUploads(phone, 10_000);
    await phone.tap("Save document");
    await phone.waitFor(/^[1-7]\d%$/);
    await phone.capture("upload progress");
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

  async "when access to documents ends"(phone) {
    await openDocuments(phone, "guest");
    await phone.waitFor("By type");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await replaceInResponses(phone, /("can_view_docs":\s*{\s*"booleanValue":\s*)true/g, "$1false");
    await phone.goOnline();
    await phone.waitFor("No access to documents");
    await phone.capture("no access");
  },

  async "no documents"(phone) {
    await openDocuments(phone, "emptyAdmin", "Harbourside Surveys");
    await phone.waitFor("No documents yet");
    await phone.capture("no documents");
  },

  async "the library before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await phone.page.route(COUNT_URL_PATTERN, () => {});
    await captureListStates(phone, "Documents", "documents");
  },

  async "a folder before it loads"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.waitFor("Guidance");
    await captureListStates(phone, "Guidance", "folder");
  },

  async "a search before it loads"(phone) {
    await openDocuments(phone, "operative");
    await phone.waitFor("By type");
    await stallReads(phone, "documents");
    await phone.type("Search documents", "door");
    await phone.capture("search loading");
  },

  async "a document before it loads"(phone) {
    await openDocuments(phone, "operative");
    await phone.tap("RAMS");
    await phone.waitFor("Fire stopping in risers RAMS");
    await stallReads(phone, "documents");
    await phone.page.route(/documents:batchGet/, () => {});
    await phone.tap("Fire stopping in risers RAMS");
    await phone.capture("document loading");
  },

  async "a document that has gone"(phone) {
    await openDocuments(phone, "operative");
    await phone.tap("RAMS");
    await phone.waitFor("Fire stopping in risers RAMS");
    await replaceInResponses(phone, /("archived":\s*{\s*"booleanValue":\s*)false/g, "$1true");
    await phone.tap("Fire stopping in risers RAMS");
    await phone.waitFor("Document not available");
    await phone.capture("document gone");
  },

  async "the library offline"(phone) {
    await openDocuments(phone, "operative");
    await phone.tap("RAMS");
    await phone.waitFor("Fire stopping in risers RAMS");
    await phone.tap("Back");
    await phone.goOffline();
    await phone.waitFor(/^Only documents seen/);
    await phone.capture("stored documents");
    await phone.tap("Permits");
    await phone.capture("stored part of a folder");
  },

  async "counts that fail to refresh"(phone) {
    await openDocuments(phone, "siteAdmin");
    await phone.tap(/^Riverside Estate$/);
    await phone.waitFor("Damper drop test certificate");
    await phone.capture("site folder");
    await phone.page.route(COUNT_URL_PATTERN, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
    await phone.tap("Back");
    await phone.scrollTo("Retry");
    await phone.capture("stale counts");
  },

  async "a folder that has emptied"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.waitFor("Guidance");
    await emptyReads(phone, "documents");
    await phone.tap("Guidance");
    await phone.waitFor("Nothing in this folder");
    await phone.capture("empty folder");
  },

  async "many sites and renewals"(phone) {
    await phone.signIn("companyAdmin");
    await replaceInResponses(phone, /^.*\/documents\/sites\/.*$/gs, repeatSites);
    await inflateCounts(phone);
    await phone.tap("Documents");
    await phone.waitFor("All expired or expiring");
    await phone.waitFor("Permit to work");
    await phone.capture("many renewals");
    await phone.scrollTo("Choose a site");
    await phone.capture("many sites");
    await phone.tap("Choose a site");
    await phone.waitFor("Riverside Estate");
    await phone.capture("site picker");
  },

  async "the renewal folder"(phone) {
    await phone.signIn("companyAdmin");
    await inflateCounts(phone);
    await phone.tapEach("Documents", "All expired or expiring");
    await phone.waitFor("Search this folder");
    await phone.capture("renewal folder");
  },

  async "the Archived folder"(phone) {
    await openDocuments(phone, "companyAdmin");
    await phone.tapEach("Certificates", "Damper drop test certificate", "More options", "Archive");
    await phone.waitFor("Restore");
    await phone.tapEach("Back", "Back", /^Archived/);
    await phone.waitFor("Search this folder");
    await phone.capture("archived folder");
    await phone.tapEach("Damper drop test certificate", "Restore");
    await phone.waitFor("Keep offline");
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
