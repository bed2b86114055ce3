import { screen } from "@testing-library/react-native";
import { listDocuments, writeDocument } from "../../support/emulatorClient.js";
import { createCompany, createMember } from "../../support/fixtures.js";
import { BATT_RATE, buildRateCsv, COLLAR_RATE, createRate } from "../../support/rateFixtures.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";

async function openRates(rates = [BATT_RATE, COLLAR_RATE]) {
  const company = await createCompany();
  const admin = await createMember(company, { role: "company_admin" });
  await Promise.all(rates.map((rate) => createRate(company, rate)));
  const phone = await renderAppAs(admin);
  await pressButton("Settings");
  await pressText("Schedule of rates");
  return { phone, company };
}

async function uploadFile(phone, content) {
  await pressButton("Upload file");
  phone.controls.queuePickedFile({ name: "rates.csv", content });
  await pressButton("Choose file");
}

async function chooseColumn(label, columnName) {
  await pressButton(label);
  await pressText(columnName);
}

test("an added rate shows in the schedule", async () => {
  await openRates([]);
  await pressButton("Add rate");
  await typeInto("Code", "FD-300");
  await typeInto("Description", "Replace doorset");
  await typeInto("Price", "1245,5");
  await pressButton("Save");
  expect(await screen.findByText("£1,245.50")).toBeVisible();
});

test("a changed rate shows its new price", async () => {
  await openRates();
  await pressText(BATT_RATE.description);
  await typeInto("Price", "48");
  await pressButton("Save");
  expect(await screen.findByText("£48.00")).toBeVisible();
  expect(screen.queryByText("£45.50")).toBeNull();
});

test("a retired rate leaves the schedule", async () => {
  await openRates();
  await pressText(BATT_RATE.description);
  await pressButton("Retire this rate");
  await pressButton("Retire");
  expect(await screen.findByText("1 rate, before VAT")).toBeVisible();
});

test("a typed price survives a cancelled retirement", async () => {
  await openRates();
  await pressText(BATT_RATE.description);
  await typeInto("Price", "48");
  await pressButton("Retire this rate");
  await pressButton("Cancel");
  expect(await screen.findByLabelText("Price")).toHaveDisplayValue("48");
});

test("an upload names each refused row, and changes nothing until it is confirmed", async () => {
  const { phone, company } = await openRates([]);
  await uploadFile(phone, buildRateCsv(["A1,Collar,each,12.25", "A2,Glazing,each,POA"]));
  expect(await screen.findByText("Row 3")).toBeVisible();
  expect(screen.getByText("The price is not an amount in pounds.")).toBeVisible();
  expect(await listDocuments("rates", { company_id: company.id })).toEqual([]);
});

test("a confirmed upload can replace the whole schedule", async () => {
  const { phone } = await openRates();
  await uploadFile(phone, buildRateCsv(["FS-001,Batt and mastic,each,£48.00"]));
  await pressText("Retire the 1 rate not in this file");
  await pressButton("Import 2 changes");
  expect(await screen.findByText("1 rate, before VAT")).toBeVisible();
  expect(screen.getByText("£48.00")).toBeVisible();
});

test("the choice to retire rates is disabled during the import", async () => {
  const { phone } = await openRates();
  await uploadFile(phone, buildRateCsv(["FS-001,Batt and mastic,each,£48.00"]));
  await screen.findByText("1 rate found");
  jest.spyOn(phone.device.files, "upload").mockReturnValue(new Promise(() => {}));
  await pressButton("Import 1 change");
  await screen.findByText("Importing");
  expect(screen.getByRole("switch", { name: /^Retire/ })).toBeDisabled();
});

test("a file with no header is imported by the chosen columns", async () => {
  const { phone } = await openRates([]);
  await uploadFile(phone, "24,00;001;Door survey\n86,00;002;Closer");
  await chooseColumn("Price column", "Column A");
  await chooseColumn("Code column", "Column B");
  await chooseColumn("Description column", "Column C");
  await pressButton("Import 2 changes");
  expect(await screen.findByText("2 rates, before VAT")).toBeVisible();
});

test("a file that is not a schedule is refused with the cause", async () => {
  const { phone } = await openRates();
  await uploadFile(phone, "%PDF-1.7");
  expect(await screen.findByText(/This is not a CSV or XLSX file/)).toBeVisible();
});

test("rates that an import has staged appear only when it commits", async () => {
  const stagedRate = { ...COLLAR_RATE, added_in_version: 1 };
  const { company } = await openRates([BATT_RATE, stagedRate]);
  expect(await screen.findByText("1 rate, before VAT")).toBeVisible();
  await writeDocument("companies", { id: company.id, rates_version: 1 });
  expect(await screen.findByText("2 rates, before VAT")).toBeVisible();
});
