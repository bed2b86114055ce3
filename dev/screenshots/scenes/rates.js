import { captureListStates } from "../captureListStates.js";

const UPDATED_SCHEDULE = [
  "Fire protection rates 2027,,,",
  "Item code,Description,UOM,Rate (£)",
  'FS-200,"Batt and mastic, up to 0.25 m²",each,£48.00',
  'FD-300,"Replace flat entrance doorset, FD30S",each,"£1,310.00"',
  "FS-400,Intumescent coating to steel,m²,£41.00",
  "FS-410,Specialist glazing,each,POA",
  "GE-400,Out-of-hours uplift,item,25%",
].join("\r\n");

const HIERARCHICAL_SCHEDULE = [
  "Code,Description,Unit,Rate",
  '4.7,"Seal a cable tray through a masonry wall with two layers of coated batt and intumescent mastic, including making good, labelling and photographs, complete as required:",,',
  "4.7.1,up to 600 mm,each,96.00",
  '4.7.2,over 600 mm,per linear metre,"12,480.00"',
].join("\r\n");

async function openRepairedDoor(phone) {
  await phone.signIn("operative");
  await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Floor 4");
  await phone.tapEach("General arrangement", "Show list", "Locate FD-406", "Open");
}

async function uploadFile(phone, name, text) {
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tap("Choose file");
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}

export default {
  async "the schedule and an upload"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Schedule of rates");
    await phone.waitFor("DA-100");
    await phone.capture("schedule");
    await phone.type("Search rates", "scaffold");
    await phone.waitFor("No rates match");
    await phone.capture("no matching rates");
    await phone.tap("Clear search");
    await phone.tap("DA-100");
    await phone.capture("change rate");
    await phone.tapEach("Cancel", "Upload file");
    await phone.capture("upload");
    await uploadFile(phone, "Rates 2027.csv", UPDATED_SCHEDULE);
    await phone.waitFor("3 rates found");
    await phone.capture("upload refused rows");
    await phone.tap("Changed 2");
    await phone.scrollTo("Was £45.50 each");
    await phone.capture("upload changed rates");
  },

  async "an import in progress"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Schedule of rates", "Upload file");
    await phone.page.route(/previewRateFile/, () => {}, { times: 1 });
    await uploadFile(phone, "Rates 2027.csv", UPDATED_SCHEDULE);
    await phone.waitFor("Rates 2027.csv");
    await phone.capture("upload checking");
    await phone.tapEach("Back", "Upload file");
    await uploadFile(phone, "Rates 2027.csv", UPDATED_SCHEDULE);
    await phone.page.route(/importRateFile/, () => {});
    await phone.tap(/^Import \d+ change/);
    await phone.capture("upload importing");
  },

  async "a first upload with no header"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.tapEach("Settings", "Schedule of rates");
    await phone.waitFor("No rates yet");
    await phone.capture("no rates");
    await phone.tap("Upload file");
    await uploadFile(phone, "rates.csv", "001;Door survey;each;24,00\n002;Closer;each;86,00");
    await phone.tap("Price column");
    await phone.capture("upload column choice");
  },

  async "pricing a repair"(phone) {
    await openRepairedDoor(phone);
    await phone.tap("Door repair record");
    await phone.captureAround("Ease and adjust", "price of a history");
    await phone.tapEach("Back", "Add history");
    await phone.tap("Add rate");
    await phone.type("Search rates", "seal");
    await phone.capture("rate picker");
    await phone.tap("Replace intumescent and smoke seals");
    await phone.type("Quantity of FD-210", "5.1");
    await phone.captureAround("Quantity of FD-100", "price section");
  },

  async "the schedule before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Settings");
    await captureListStates(phone, "Schedule of rates", "schedule");
  },

  async "mistakes in a rate and a file"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Schedule of rates", "Add rate", "Save");
    await phone.capture("add rate errors");
    await phone.tapEach("Cancel", "DA-100", "Retire this rate");
    await phone.capture("retire rate");
    await phone.tapEach("Cancel", "Cancel", "Upload file");
    await uploadFile(phone, "Framework agreement 2027 schedule of rates (signed).pdf", "%PDF-1.7");
    await phone.waitFor("Nothing was imported");
    await phone.capture("upload unsupported file");
  },

  async "a schedule with headings"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Schedule of rates", "Upload file");
    await uploadFile(phone, "Framework rates.csv", HIERARCHICAL_SCHEDULE);
    await phone.waitFor("2 rates found");
    await phone.scrollTo("4.7.2");
    await phone.capture("upload long descriptions");
  },

  async "pricing offline with no rates on the phone"(phone) {
    await openRepairedDoor(phone);
    await phone.waitFor("Door repair record");
    await phone.goOffline();
    await phone.tap("Add history");
    await phone.captureAround("Quantity of FD-100", "price without rates");
    await phone.tap("Add rate");
    await phone.waitFor("The rates are not on this phone");
    await phone.capture("rate picker offline");
  },
};
