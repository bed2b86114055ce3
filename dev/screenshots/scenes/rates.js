const UPDATED_SCHEDULE = [
  "Fire protection rates 2027,,,",
  "Item code,Description,UOM,Rate (£)",
  'FS-200,"Batt and mastic, up to 0.25 m²",each,£48.00',
  'FD-300,"Replace flat entrance doorset, FD30S",each,"£1,310.00"',
  "FS-400,Intumescent coating to steel,m²,£41.00",
  "FS-410,Specialist glazing,each,POA",
  "GE-400,Out-of-hours uplift,item,25%",
].join("\r\n");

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
    await phone.signIn("operative");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Floor 4");
    await phone.tapEach(
      "General arrangement",
      "Show list",
      "Locate FD-406",
      "Open",
      "Door repair record",
    );
    await phone.scrollTo("Ease and adjust");
    await phone.capture("price of a history");
    await phone.tapEach("Back", "Add history");
    await phone.tap("Add rate");
    await phone.type("Search by code or description", "seal");
    await phone.capture("rate picker");
    await phone.tap("Replace intumescent and smoke seals");
    await phone.type("Quantity of FD-210", "5.1");
    await phone.scrollTo("Quantity of FD-100");
    await phone.capture("price section");
  },
};
