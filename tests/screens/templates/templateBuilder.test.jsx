import { screen } from "@testing-library/react-native";
import { buildTemplate } from "../../support/documentBuilders.js";
import { listDocuments, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { COLLAR_RATE, createRate } from "../../support/rateFixtures.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";

const FIELDS = [
  { key: "closes", label: "Closes fully", type: "check", required: true },
  { key: "collars", label: "Collars fitted", type: "number", required: false },
];

let scenario;
let phone;

beforeEach(async () => {
  scenario = await createScenario({ template: { fields: FIELDS } });
  await createRate(scenario.company, COLLAR_RATE);
  phone = await renderAppAs(scenario.admin);
  await openTemplates();
});

async function openTemplates() {
  await pressButton("Settings");
  await pressText("Templates");
}

async function openEditor() {
  await pressText("Routine door check");
  await pressButton("Edit template");
}

/** Publishes the open draft, and returns the stored template. */
async function publishDraft({ version, name = "Routine door check" }) {
  await pressButton("Publish");
  await pressButton("Publish now");
  await screen.findByText(`Version ${version} published`);
  const [template] = await listDocuments("templates", {
    company_id: scenario.company.id,
    name,
    version,
  });
  return template;
}

async function publishAsOtherAdmin() {
  const { company, template } = scenario;
  await writeDocument("templates", { id: template.id, is_current: false });
  await writeDocument(
    "templates",
    buildTemplate(company, {
      template_family_id: template.template_family_id,
      version: 2,
      published_by_name: "Daniel Adeyemi",
    }),
  );
}

test("a template is built from nothing and published", async () => {
  await pressButton("New template");
  await pressText("Blank template");
  await typeInto("Name", "Outlet temperature");
  await pressButton("Discipline");
  await pressText("Water management");
  await pressText("Monthly");
  await pressText("Fields");
  await pressButton("Add field");
  await pressText("Number");
  await typeInto("Label", "Hot water");
  await typeInto("Unit", "°C");
  await typeInto("Lower limit", "50,5");
  await pressButton("Done");
  expect(await publishDraft({ version: 1, name: "Outlet temperature" })).toMatchObject({
    discipline: "water_management",
    frequency_days: 28,
    fields: [{ type: "number", label: "Hot water", unit: "°C", min: "50.5", max: null }],
  });
});

test("Publish shows what a template lacks", async () => {
  await pressButton("New template");
  await pressText("Blank template");
  await pressButton("Publish");
  expect(await screen.findByText("Choose a discipline")).toBeVisible();
});

test("reordered fields are published in their new order", async () => {
  await openEditor();
  await pressButton("Reorder");
  await pressButton("Move Collars fitted up");
  const { fields } = await publishDraft({ version: 2 });
  expect(fields.map((field) => field.key)).toEqual(["collars", "closes"]);
});

test("a removed field is still in the earlier version", async () => {
  await openEditor();
  await pressText("Collars fitted");
  await pressButton("Remove");
  await pressButton("Remove field");
  expect((await publishDraft({ version: 2 })).fields).toHaveLength(1);
  await pressButton("Version");
  await pressText("Version 1");
  expect(await screen.findByLabelText("Collars fitted")).toBeVisible();
});

test("the preview shows a conditional field only for its answer", async () => {
  await openEditor();
  await pressText("Collars fitted");
  await pressButton("Show");
  await pressText('Only when "Closes fully" is…');
  await pressText("Fail");
  await pressButton("Done");
  await pressButton("Preview");
  await screen.findByText("Preview. Nothing here is saved.");
  expect(screen.queryByLabelText("Collars fitted")).toBeNull();
  await pressText("Fail");
  expect(await screen.findByLabelText("Collars fitted")).toBeVisible();
});

test("a rate is linked to a number field", async () => {
  await openEditor();
  await pressText("Pricing");
  await pressButton("Link a rate");
  await pressText(COLLAR_RATE.description);
  await pressText('The answer to "Collars fitted"');
  await pressButton("Save");
  await screen.findByText('Quantity from "Collars fitted"');
  expect((await publishDraft({ version: 2 })).rate_links).toEqual([
    { rate_code: "FS-002", quantity: null, field_key: "collars" },
  ]);
});

test("unpublished edits survive a restart", async () => {
  await openEditor();
  await pressText("Closes fully");
  await typeInto("Label", "Closes from 15°");
  await phone.restart();
  await openTemplates();
  await pressText("Changes to version 1");
  expect(await screen.findByText("Closes from 15°")).toBeVisible();
});

test("an admin is warned before publishing over another's version", async () => {
  await openEditor();
  await publishAsOtherAdmin();
  await screen.findByText("Daniel Adeyemi has published version 2 since you began.");
  await pressButton("Publish");
  expect(await screen.findByText(/Yours does not have their changes/)).toBeVisible();
});

test("a version that arrives while confirming needs a second confirmation", async () => {
  await openEditor();
  await pressButton("Publish");
  await publishAsOtherAdmin();
  await pressButton("Publish now");
  await screen.findByText(/^Daniel Adeyemi published version 2 while you were editing/);
  await pressButton("Publish anyway");
  expect(await screen.findByText("Version 3 published")).toBeOnTheScreen();
});

test("a listed template opens offline", async () => {
  await screen.findByText("Routine door check");
  phone.goOffline();
  await pressText("Routine door check");
  expect(await screen.findByText(/^Closes fully/)).toBeOnTheScreen();
});

test("a duplicate starts a family of its own", async () => {
  await pressText("Routine door check");
  await pressButton("More options");
  await pressText("Duplicate");
  const copy = await publishDraft({ version: 1, name: "Routine door check (copy)" });
  expect(copy.template_family_id).not.toBe(scenario.template.template_family_id);
});

test("an archived template can be restored", async () => {
  await pressText("Routine door check");
  await pressButton("More options");
  await pressText("Archive");
  await pressButton("Archive");
  await screen.findByText("Template archived");
  await pressButton("Restore template");
  expect(await screen.findByRole("button", { name: "Edit template" })).toBeVisible();
});
