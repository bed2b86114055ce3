const FILE_URL_PATTERN = /X-Amz-Signature/;

async function openAlderHouse(phone) {
  await phone.signIn("operative");
  await phone.tapEach("Sites", "Riverside Estate", "Alder House");
  await phone.waitFor("Download to work offline");
}

const openDownloads = (phone) =>
  phone.tapEach("Back", "Back", "Back", "Settings", "Downloads and storage");

/** Runs in the page, in place of an eviction. */
function removeStoredPinLists() {
  const keys = Object.keys(localStorage).filter((key) => key.includes("/lists/drawingPins:"));
  keys.forEach((key) => localStorage.removeItem(key));
}

/** Runs in the page. The preview's files are in IndexedDB. */
function stallFileListing() {
  globalThis.IDBObjectStore.prototype.getAllKeys = () => ({});
}

/** Runs in the page. */
function failFileListing() {
  globalThis.IDBObjectStore.prototype.getAllKeys = () => {
    throw new Error("Injected failure of getAllKeys");
  };
}

export default {
  async "a finished download"(phone) {
    await openAlderHouse(phone);
    await phone.tap("Download");
    await phone.waitFor("Ready to work offline");
    await phone.capture("download ready");
    await openDownloads(phone);
    await phone.waitFor("Plans");
    await phone.capture("downloads");
    await phone.tap(/^Remove Alder House/);
    await phone.capture("remove a download");
    await phone.tapEach("Cancel", "Free up space");
    await phone.waitFor(/^Nothing to free up/);
    await phone.capture("nothing to free up");
    await phone.page.evaluate(removeStoredPinLists);
    await phone.tapEach("Back", "Downloads and storage");
    await phone.waitFor("Update before you go");
    await phone.capture("download out of date");
  },

  async "an interrupted download"(phone) {
    await openAlderHouse(phone);
    await phone.page.route(FILE_URL_PATTERN, () => {});
    await phone.tap("Download");
    await phone.waitFor(/drawings done/);
    await phone.capture("download running");
    await phone.tap("Cancel download");
    await phone.goOffline();
    await phone.tap("Resume download");
    await phone.waitFor(/You need a connection/);
    await openDownloads(phone);
    await phone.capture("download not finished");
  },

  async "storage that cannot be measured"(phone) {
    await phone.signIn("operative");
    await phone.page.evaluate(stallFileListing);
    await phone.tapEach("Settings", "Downloads and storage");
    await phone.capture("storage loading");
    await phone.page.evaluate(failFileListing);
    await phone.tapEach("Back", "Downloads and storage");
    await phone.waitFor("Retry");
    await phone.capture("storage error");
  },

  async "viewed files and no download"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Settings", "Downloads and storage");
    await phone.waitFor("Plans");
    await phone.capture("no downloads");
    await phone.tapEach("Back", "Back", "Messages", "FD-402");
    await phone.waitFor("Open photo");
    await phone.tapEach("Back", "Back", "Settings", "Downloads and storage", "Free up space");
    await phone.waitFor("Cancel");
    await phone.capture("free up space");
  },
};
