import {
  DENIED_RESPONSE,
  interceptDocumentReads,
  SERVER_ERROR_RESPONSE,
  stallReads,
} from "../interceptReads.js";

/** Calls one of the stand-in device's controls in the page. */
function controlDevice(phone, name, value) {
  return phone.page.evaluate(
    ([control, argument]) => window.threadmarkDevice[control](argument),
    [name, value],
  );
}

async function scanCode(phone, code) {
  await phone.page.waitForFunction(() => window.threadmarkDevice.isCameraScanning());
  await controlDevice(phone, "scanBarcode", code);
}

export default {
  async "scanning an unknown tag"(phone) {
    await phone.signIn("operative");
    await phone.tap("Scan tag");
    await phone.capture("scan tag");
    await phone.tap("Read NFC");
    await phone.capture("nfc");
    await phone.tap("Enter code instead");
    await phone.type("Label code", "ng-2001");
    await phone.capture("enter code");
    await phone.tap("Find pin");
    await phone.waitFor("Unknown tag");
    await phone.capture("unknown tag");
    await phone.tap("Attach to a pin");
    await phone.capture("choose drawing");
    await phone.tapEach("Site", "Riverside Estate", "Drawing", "Alder House · Floor 4");
    await phone.waitFor("FD-402");
    await phone.capture("choose pin");
    await phone.tap("FD-402");
    await phone.capture("confirm pin");
  },

  async "moving a tag"(phone) {
    await phone.signIn("operative");
    await phone.tap("Scan tag");
    await scanCode(phone, "7K4-M2Q");
    await phone.tapEach("Attach tag", "2 tags on this pin");
    await phone.capture("tags on a pin");
    await phone.tap("Close");
    await scanCode(phone, "NG-1044");
    await phone.waitFor("Move the tag?");
    await phone.capture("move tag");
  },

  async "scanning in a round"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Floor 4", "Start a round");
    await phone.tapEach("Scan each tag", "Start with 3 pins", "Nearest pin");
    await phone.waitFor("No access");
    await phone.goOffline();
    await phone.tapEach("No access", "No answer");
    await phone.waitFor("1 of 3 done");
    await phone.capture("scanner in a round");
    await scanCode(phone, "NG-9999");
    await phone.waitFor("Not in your downloaded data");
    await phone.capture("tag not downloaded");
  },

  async "a tag attached offline that is in use"(phone) {
    await phone.signIn("operative");
    await phone.tap("Scan tag");
    await scanCode(phone, "7K4-M2Q");
    await phone.tap("Attach tag");
    await phone.waitFor("2 tags on this pin");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await scanCode(phone, "NG-1044");
    await phone.waitFor("Tag attached to FD-402");
    await phone.goOnline();
    await phone.tapEach("Back", "Back");
    await phone.waitFor("Move the tag?");
    await phone.capture("tag conflict");
  },

  async "scanning with nothing allowed"(phone) {
    await phone.signIn("operative");
    await controlDevice(phone, "setCameraPermission", false);
    await controlDevice(phone, "setNfcAvailability", "off");
    await phone.goOffline();
    await phone.tap("Scan tag");
    await phone.capture("camera denied");
    await phone.tap("Read NFC");
    await phone.capture("nfc off");
  },

  async "printing labels"(phone) {
    await phone.signIn("siteAdmin");
    await phone.tapEach("Scan tag", "Print labels");
    await phone.capture("blank labels");
    await phone.tap("For a drawing");
    await phone.capture("labels with no drawing");
    await phone.tapEach("Site", "Riverside Estate", "Drawing", "Alder House · Floor 4");
    await phone.waitFor("will get a new QR tag");
    await phone.capture("labels for a drawing");
    await phone.tapEach("Start at", "Label 5");
    await phone.goOffline();
    await phone.tap("Print");
    await phone.scrollTo("Start at");
    await phone.capture("labels offline");
  },

  async "printing one pin's label"(phone) {
    await phone.signIn("siteAdmin");
    await phone.tap("Scan tag");
    await scanCode(phone, "7K4-M2Q");
    await phone.waitFor("Histories");
    await phone.tapEach("More options", "Print label");
    await phone.waitFor("These are reprints");
    await phone.capture("label for a pin");
  },

  async "a scanned pin that does not load"(phone) {
    await phone.signIn("operative");
    await phone.tap("Scan tag");
    await stallReads(phone, "pins");
    await interceptDocumentReads(phone, "pins", () => {});
    await scanCode(phone, "7K4-M2Q");
    await phone.waitFor("Pin");
    await phone.capture("pin loading");
    await phone.goOffline();
    await phone.waitFor("Retry");
    await phone.capture("pin not on this phone");
  },

  async "a notice for a restricted pin"(phone) {
    await phone.signIn("newOperative");
    await phone.tap("Scan tag");
    await scanCode(phone, "7K4-M2Q");
    await phone.waitFor("No access to this pin");
    await phone.capture("restricted tag");
  },

  async "a notice for a failed lookup"(phone) {
    await phone.signIn("operative");
    await phone.tap("Scan tag");
    await interceptDocumentReads(phone, "tags", (route) => route.fulfill(SERVER_ERROR_RESPONSE));
    await scanCode(phone, "7K4-M2Q");
    await phone.waitFor("That did not work");
    await phone.capture("lookup error");
  },

  async "a notice for a pin that is done in this round"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Floor 4", "Start a round");
    await phone.tapEach(/^All \d+$/, "Scan each tag", /^Start with/);
    await scanCode(phone, "NG-1044");
    await phone.tapEach("No access", "No answer");
    await phone.waitFor(/^1 of \d+ done/);
    await scanCode(phone, "NG-1044");
    await phone.waitFor("Already done");
    await phone.capture("already done");
  },

  async "a scanned pin whose location is denied"(phone) {
    await phone.signIn("operative");
    await phone.tap("Scan tag");
    await stallReads(phone, "drawings");
    await interceptDocumentReads(phone, "floors", (route) => route.fulfill(DENIED_RESPONSE));
    let isDrawingDenied = true;
    await interceptDocumentReads(phone, "drawings", (route) =>
      isDrawingDenied ? route.fulfill(DENIED_RESPONSE) : route.fallback(),
    );
    await scanCode(phone, "7K4-M2Q");
    await phone.waitFor("Pin not available");
    await phone.capture("pin not available");
    isDrawingDenied = false;
    await phone.tapEach("Retry", "More options", "Show on the plan");
    await phone.waitFor("Drawing not available");
    await phone.capture("drawing not available");
  },
};
